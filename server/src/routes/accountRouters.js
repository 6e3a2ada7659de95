export function createAccountRouters() {
  return [];
}
