import { Router } from 'express';
import { serializeStudioBooking } from '../../serializers/booking.js';
import { checkInAtStudio } from '../../services/booking/checkIn.js';
import { listClassBookings } from '../../services/booking/listBookings.js';

export function createStudioBookingsRouter() {
  const router = Router();

  router.get('/studio/classes/:id/bookings', async ({ studioId, params }, response) => {
    const bookings = await listClassBookings({ studioId, classId: params.id });
    response.json({ items: bookings.map(serializeStudioBooking) });
  });

  router.post('/studio/bookings/:id/checkin', async ({ studioId, params }, response) => {
    response.json(serializeStudioBooking(await checkInAtStudio({ studioId, bookingId: params.id })));
  });

  return router;
}
