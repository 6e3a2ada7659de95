import { Instructor } from '../../models/index.js';
import { getWaitlistCount } from '../booking/waitlist.js';

/** Returns `{ classSession, waitlistCount }`, with the class's `instructor` loaded. */
export async function createStudioClassEntry(classSession) {
  await classSession.reload({ include: { model: Instructor, as: 'instructor' } });
  return { classSession, waitlistCount: await getWaitlistCount(classSession) };
}
