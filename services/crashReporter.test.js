import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const error = new RangeError('Mara Voss');
const crashlyticsHandler = jest.fn();

function createEnabledReporter({ isCrashlyticsCollectionEnabled = true } = {}) {
  getCrashlytics.mockImplementation(() => {
    globalThis.ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled };
  });
  return createCrashReporter({ isCrashlyticsEnabled: true });
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
});

it('does not use Firebase in a build without it', () => {
  createCrashReporter({ isCrashlyticsEnabled: false }).recordError(error);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('records a redacted non-fatal error', () => {
  createEnabledReporter().recordError(error, { status: 500 });

  expect(recordError.mock.lastCall[1].message).toBe('RangeError status=500');
});

it('redacts an unhandled error before Crashlytics receives it', () => {
  createEnabledReporter();

  globalThis.ErrorUtils.getGlobalHandler()(error, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});

it('records an unhandled promise rejection', () => {
  createEnabledReporter();

  globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

  expect(recordError.mock.lastCall[1].message).toBe('RangeError source=unhandledRejection');
});

it('leaves the error handler unchanged while collection is off', () => {
  createEnabledReporter({ isCrashlyticsCollectionEnabled: false });

  expect(globalThis.ErrorUtils.getGlobalHandler()).toBe(crashlyticsHandler);
});
