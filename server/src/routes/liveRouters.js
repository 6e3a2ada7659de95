export function createLiveRouters() {
  return [];
}
