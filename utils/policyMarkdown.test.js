import { readFileSync } from 'node:fs';

import { parsePolicySections } from './policyMarkdown';

it('groups paragraphs and bullets under their headings', () => {
  expect(parsePolicySections('# Title\n\nIntro.\n\n## Data\r\n\r\n- Rides\n')).toEqual([
    { heading: null, blocks: [{ text: 'Intro.', isBullet: false }] },
    { heading: 'Data', blocks: [{ text: 'Rides', isBullet: true }] },
  ]);
});

it('leaves no Markdown syntax in the text of PRIVACY_POLICY.md', () => {
  const sections = parsePolicySections(readFileSync(require.resolve('../PRIVACY_POLICY.md'), 'utf8'));

  const text = sections.flatMap(({ blocks }) => blocks.map((block) => block.text)).join('\n');

  expect(text).not.toMatch(/[#*_`|[\]<>]|^ /m);
});
