export async function startLiveServer() {
  return { stop: async () => {} };
}
