export function createFakeCrashReporter() {
  const recordedErrors = [];
  return {
    recordError(error, attributes = {}) {
      recordedErrors.push({ error, attributes });
    },

    recordedErrors,
  };
}
