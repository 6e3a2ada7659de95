const disabledCrashReporter = { recordError() {} };

export function createCrashReporter({ isCrashlyticsEnabled }) {
  if (!isCrashlyticsEnabled) return disabledCrashReporter;
  // Required here, because Firebase's modules look up native code that other builds do not link.
  return require('./crashlyticsReporter').createCrashlyticsReporter();
}
