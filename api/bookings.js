import { bookingSchema, upcomingBookingListSchema } from './generated/schemas';

export async function listUpcomingBookings(apiClient) {
  const { items } = await apiClient.get('/me/bookings', { schema: upcomingBookingListSchema });
  return items;
}

/** Joins the waitlist when the class is full. */
export function bookClass(apiClient, { classId }) {
  return apiClient.post('/bookings', { json: { classId }, schema: bookingSchema });
}

export function cancelBooking(apiClient, { bookingId }) {
  return apiClient.delete(`/bookings/${bookingId}`, { schema: bookingSchema });
}

export function checkIn(apiClient, { bookingId }) {
  return apiClient.post(`/bookings/${bookingId}/checkin`, { schema: bookingSchema });
}

export function pickBike(apiClient, { bookingId, bikeNumber }) {
  return apiClient.put(`/bookings/${bookingId}/bike`, { json: { bikeNumber }, schema: bookingSchema });
}

export function setWaitlistDeadline(apiClient, { bookingId, waitlistExpiresAt }) {
  return apiClient.put(`/bookings/${bookingId}/waitlist`, {
    json: { waitlistExpiresAt },
    schema: bookingSchema,
  });
}
