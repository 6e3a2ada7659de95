/** Returns the AsyncStorage key for `name`. The version changes when a stored format does. */
export function createStorageKey(name) {
  return `pedalume:v1:${name}`;
}
