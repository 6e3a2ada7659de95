export function createPushSender() {
  return { close: async () => {} };
}
