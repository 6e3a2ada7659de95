import { Router } from 'express';
import { serializeBooking } from '../../serializers/booking.js';
import { serializeUpcomingBooking } from '../../serializers/classSession.js';
import { pickBike } from '../../services/booking/bikes.js';
import { bookClass } from '../../services/booking/bookClass.js';
import { cancelBooking } from '../../services/booking/cancelBooking.js';
import { checkIn } from '../../services/booking/checkIn.js';
import { listUpcomingBookings } from '../../services/booking/listBookings.js';
import { setWaitlistDeadline } from '../../services/booking/setWaitlistDeadline.js';

export function createBookingsRouter() {
  const router = Router();

  router.post('/bookings', async ({ member, body }, response) => {
    const { booking, isNew } = await bookClass({ memberId: member.id, classId: body.classId });
    response.status(isNew ? 201 : 200).json(serializeBooking(booking));
  });

  router.delete('/bookings/:id', async ({ member, params }, response) => {
    response.json(serializeBooking(await cancelBooking({ memberId: member.id, bookingId: params.id })));
  });

  router.post('/bookings/:id/checkin', async ({ member, params }, response) => {
    response.json(serializeBooking(await checkIn({ memberId: member.id, bookingId: params.id })));
  });

  router.put('/bookings/:id/bike', async ({ member, params, body }, response) => {
    const booking = await pickBike({
      memberId: member.id,
      bookingId: params.id,
      bikeNumber: body.bikeNumber,
    });
    response.json(serializeBooking(booking));
  });

  router.put('/bookings/:id/waitlist', async ({ member, params, body }, response) => {
    const waitlistExpiresAt = body.waitlistExpiresAt && new Date(body.waitlistExpiresAt);
    const booking = await setWaitlistDeadline({
      memberId: member.id,
      bookingId: params.id,
      waitlistExpiresAt,
    });
    response.json(serializeBooking(booking));
  });

  router.get('/me/bookings', async ({ member }, response) => {
    const entries = await listUpcomingBookings(member.id);
    response.json({ items: entries.map(serializeUpcomingBooking) });
  });

  return router;
}
