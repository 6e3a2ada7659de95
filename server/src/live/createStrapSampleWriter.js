import { storeLateStrapSamples, storeLiveStrapSamples } from '../services/samples/strapSamples.js';
import { createBatcher } from '../utils/createBatcher.js';
import { ConflictError } from '../utils/errors.js';
import { CLOSE_REASONS } from './closeReasons.js';

const BATCH_DELAY_MS = 100;

function acknowledgeSample({ connection, recordedAt }) {
  connection.acknowledgeSample(recordedAt);
}

/**
 * Commits the strap samples of all sockets in batches, then acknowledges them. A sample that the rules skip is
 * acknowledged too, since sending it again would change nothing.
 */
export function createStrapSampleWriter(logger) {
  // A phone keeps its unacknowledged samples and uploads them after it reconnects.
  function handleFailure(error, samples) {
    logger.error({ err: error, sampleCount: samples.length }, 'Storing strap samples failed');
    for (const { connection } of samples) connection.close(CLOSE_REASONS.unavailable);
  }

  async function writeLateBatch(samples) {
    for (const classId of new Set(samples.map((sample) => sample.classId))) {
      const classSamples = samples.filter((sample) => sample.classId === classId);
      try {
        await storeLateStrapSamples(classId, classSamples);
        classSamples.forEach(acknowledgeSample);
      } catch (error) {
        if (error instanceof ConflictError) classSamples.forEach(acknowledgeSample);
        else handleFailure(error, classSamples);
      }
    }
  }

  // A batcher of its own keeps a class that is finishing from delaying the others.
  const lateBatcher = createBatcher(writeLateBatch);

  async function writeLiveBatch(samples) {
    try {
      const statesByClassId = await storeLiveStrapSamples(samples);
      for (const sample of samples) {
        const state = statesByClassId.get(sample.classId);
        if (state === undefined || state === 'finished') lateBatcher.add(sample);
        else acknowledgeSample(sample);
      }
    } catch (error) {
      handleFailure(error, samples);
    }
  }

  const liveBatcher = createBatcher(writeLiveBatch, { delayMs: BATCH_DELAY_MS });

  return {
    write: liveBatcher.add,
    async waitUntilIdle() {
      await liveBatcher.waitUntilIdle();
      await lateBatcher.waitUntilIdle();
    },
  };
}
