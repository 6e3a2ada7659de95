export function createAccountJobs() {
  return { tasks: {}, cronItems: [] };
}
