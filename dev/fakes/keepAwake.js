export function createFakeKeepAwake() {
  const keepAwake = {
    activate() {
      keepAwake.isActive = true;
    },
    deactivate() {
      keepAwake.isActive = false;
    },

    isActive: false,
  };
  return keepAwake;
}
