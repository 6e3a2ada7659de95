import { listAbandonedClasses } from '../services/classes/listAbandonedClasses.js';
import { setClassState } from '../services/classes/setClassState.js';
import { deleteExpiredSamples } from '../services/samples/deleteExpiredSamples.js';

async function finishAbandonedClasses(logger) {
  for (const { studioId, classId } of await listAbandonedClasses()) {
    try {
      await setClassState({ studioId, classId, state: 'finished' });
    } catch (error) {
      // One failing class must not hold up the others, and the next run retries it.
      logger.error({ err: error, classId }, 'Automatic finish failed');
    }
  }
}

export function createResultJobs({ logger }) {
  return {
    tasks: {
      finishAbandonedClasses: () => finishAbandonedClasses(logger),
      deleteExpiredSamples,
    },
    cronItems: [
      { task: 'finishAbandonedClasses', match: '* * * * *' },
      { task: 'deleteExpiredSamples', match: '41 * * * *' },
    ],
  };
}
