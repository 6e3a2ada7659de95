export function createResultJobs() {
  return { tasks: {}, cronItems: [] };
}
