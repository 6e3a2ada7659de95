import { ClassSession } from '../models/index.js';
import { NotFoundError } from '../utils/errors.js';

/**
 * Reads the class that matches `where` under its exclusive row lock, which every change to a class, its bookings or
 * its results takes first. To avoid deadlocks, lock classes before members, and several of either in ascending id order.
 */
export async function lockClassSession(where, transaction) {
  const classSession = await ClassSession.findOne({
    where,
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  if (!classSession) throw new NotFoundError('Class');
  return classSession;
}
