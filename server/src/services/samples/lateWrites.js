import { subHours } from 'date-fns';

const LATE_WRITE_HOURS = 7 * 24;

/** Returns the time before which a class must have ended for its late writes to be refused. */
export function getLateWriteCutoff() {
  return subHours(new Date(), LATE_WRITE_HOURS);
}

/** Whether the class has finished, and recently enough to accept samples. Published totals have no time limit. */
export function isAcceptingLateWrites(classSession) {
  return classSession.state === 'finished' && classSession.finishedAt > getLateWriteCutoff();
}
