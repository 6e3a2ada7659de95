const fs = require('node:fs');
const path = require('node:path');

// The dev entry only serves JavaScript: native settings come from the installed development build.
module.exports = {
  name: 'Pedalume',
  slug: 'pedalume',
  scheme: 'pedalume',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { privacyPolicy: fs.readFileSync(path.join(__dirname, '../PRIVACY_POLICY.md'), 'utf8') },
};
