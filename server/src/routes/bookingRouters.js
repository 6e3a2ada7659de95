export function createBookingRouters() {
  return [];
}
