export async function startJobRunner() {
  return { stop: async () => {} };
}
