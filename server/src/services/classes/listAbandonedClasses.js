import { subMinutes } from 'date-fns';
import { selectRows } from '../../database/connection.js';

const IDLE_TIMEOUT_MINUTES = 30;

/**
 * Returns `{ studioId, classId }` for each live class that has had no studio sample for 30 minutes past its planned
 * end. A late start postpones that end.
 */
export function listAbandonedClasses() {
  return selectRows(
    `SELECT studio_id AS "studioId", id AS "classId"
     FROM class_sessions
     WHERE state = 'live'
       AND greatest(start_at, started_at) + make_interval(mins => duration_min) <= $cutoff
       AND NOT EXISTS (SELECT FROM live_rides WHERE class_id = class_sessions.id AND received_at > $cutoff)`,
    { cutoff: subMinutes(new Date(), IDLE_TIMEOUT_MINUTES) },
  );
}
