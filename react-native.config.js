const { isCrashlyticsEnabled } = require('./firebase.config');

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: isCrashlyticsEnabled
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
