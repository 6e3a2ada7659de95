export function createResultRouters() {
  return [];
}
