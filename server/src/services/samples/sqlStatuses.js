import { RIDER_STATUSES, SPOT_STATUSES } from '../../models/Booking.js';

// These are literals, not parameters, so that a prepared statement can use the partial index bookings_one_active.

function formatSqlList(statuses) {
  return `(${statuses.map((status) => `'${status}'`).join(', ')})`;
}

export const SQL_RIDER_STATUSES = formatSqlList(RIDER_STATUSES);
export const SQL_SPOT_STATUSES = formatSqlList(SPOT_STATUSES);
