import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from './redactError';

/** Import this module only in a build that links Firebase. */
export function createCrashlyticsReporter() {
  // The first call installs Crashlytics' handler for unhandled errors.
  const crashlytics = getCrashlytics();
  const reporter = {
    recordError: (error, attributes) => recordError(crashlytics, redactError(error, attributes)),
  };

  // Collection is off in debug builds, where the error overlay needs the original messages.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const { ErrorUtils, HermesInternal } = globalThis;
    const crashlyticsHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

    // Crashlytics tracks rejections of the `promise` polyfill only, which Hermes does not use.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => reporter.recordError(error, { source: 'unhandledRejection' }),
    });
  }
  return reporter;
}
