const fs = require('node:fs');
const path = require('node:path');

const findFile = (fileName) => (fs.existsSync(path.join(__dirname, fileName)) ? `./${fileName}` : undefined);

const androidConfigFile = findFile('google-services.json');
const iosConfigFile = findFile('GoogleService-Info.plist');

// Firebase's config plugins fail the prebuild of a platform whose file is missing.
module.exports = {
  androidConfigFile,
  iosConfigFile,
  isCrashlyticsEnabled: Boolean(androidConfigFile && iosConfigFile),
};
