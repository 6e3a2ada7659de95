export function createFakeHaptics() {
  const signals = [];
  const createSignal = (name) => () => {
    signals.push(name);
  };
  return {
    signalSelection: createSignal('selection'),
    signalConfirmation: createSignal('confirmation'),
    signalSuccess: createSignal('success'),
    signalFailure: createSignal('failure'),

    signals,
  };
}
