const HEADING_PREFIX = '## ';
const BULLET_PREFIX = '- ';

/**
 * Parses the Markdown subset of PRIVACY_POLICY.md: a title, "##" headings, and one-line paragraphs and bullets.
 * Returns `[{ heading, blocks: [{ text, isBullet }] }]`, where the introduction's `heading` is null.
 */
export function parsePolicySections(markdown) {
  const sections = [{ heading: null, blocks: [] }];
  const [, ...lines] = markdown.split(/\r?\n/).filter(Boolean);
  for (const line of lines) {
    if (line.startsWith(HEADING_PREFIX)) {
      sections.push({ heading: line.slice(HEADING_PREFIX.length), blocks: [] });
    } else {
      const isBullet = line.startsWith(BULLET_PREFIX);
      sections.at(-1).blocks.push({ text: isBullet ? line.slice(BULLET_PREFIX.length) : line, isBullet });
    }
  }
  return sections;
}
