import { uploadStrapSamples } from '../api/live';

/** A sample that the socket has not acknowledged within this time is uploaded over HTTP. */
export const UPLOAD_DELAY_MS = 5000;

// With these the server refuses the batch for good, so keeping it would block the batches behind it.
const FINAL_REFUSAL_STATUSES = [400, 404, 409];

// A proxy can answer 404 while the server is being replaced, but not in the API's error format.
function isFinalRefusal({ status, code }) {
  return FINAL_REFUSAL_STATUSES.includes(status) && code !== 'unexpected_status';
}

export function serializeSample({ recordedAtMs, hr }) {
  return { recordedAt: new Date(recordedAtMs).toISOString(), hr };
}

/** Empties `queue` over HTTP, and retries until it succeeds. `onUpload(classId)` follows each stored batch. */
export function createSampleUploader({ queue, apiClient, serverClock, onUpload }) {
  let activeUpload = null;
  let timeoutId = null;
  let isStopped = false;

  /** Resolves with whether the batch has left the queue. */
  async function uploadBatch({ classId, samples }) {
    try {
      await uploadStrapSamples(apiClient, { classId, samples: samples.map(serializeSample) });
      onUpload(classId);
    } catch (error) {
      if (!isFinalRefusal(error)) return false;
    }
    if (isStopped) return false;
    samples.forEach(({ recordedAtMs }) => queue.remove(classId, recordedAtMs));
    return true;
  }

  async function uploadAllBatches() {
    await queue.waitUntilIdle();
    // After `stop` the API client holds another member's token.
    while (!isStopped && queue.getSampleCount() > 0) {
      if (!(await uploadBatch(queue.getOldestBatch()))) break;
    }
    activeUpload = null;
    scheduleUpload();
  }

  function uploadNow() {
    activeUpload ??= uploadAllBatches();
    return activeUpload;
  }

  function uploadIfOverdue() {
    timeoutId = null;
    const oldestSample = queue.getOldestBatch()?.samples[0];
    if (oldestSample && serverClock.getTime() - oldestSample.recordedAtMs >= UPLOAD_DELAY_MS) uploadNow();
    else scheduleUpload();
  }

  function scheduleUpload() {
    if (!isStopped && queue.getSampleCount() > 0) timeoutId ??= setTimeout(uploadIfOverdue, UPLOAD_DELAY_MS);
  }

  return {
    /** Resolves when the queue is empty or a request has failed. It never rejects. */
    uploadNow,
    scheduleUpload,
    stop() {
      isStopped = true;
      clearTimeout(timeoutId);
    },
  };
}
