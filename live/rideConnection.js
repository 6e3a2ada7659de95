import { isFinalState } from '../utils/activeBooking';
import { getRideDeadline } from '../utils/classStatus';
import { CLOSE_CODES, MESSAGE_TIMEOUT_MS, openLiveSocket } from './liveSocket';
import { createSampleClock } from './sampleClock';
import { createSampleQueue } from './sampleQueue';
import { createSampleUploader, serializeSample } from './sampleUploader';

// A longer backlog goes over HTTP, so a stalled socket can neither buffer it nor exceed the server's rate limit.
const MAX_UNACKNOWLEDGED_SAMPLE_COUNT = 5;

/**
 * One member's link to the server during a class: the socket, and the queue that holds each strap sample until
 * the server has it. The queue outlives the class. `onRefusal` means that the member is not checked in.
 */
export function createRideConnection({
  services: { apiUrl, WebSocket, keyValueStorage },
  apiClient,
  serverClock,
  memberId,
  getToken,
  onMessage,
  onConnectionChange,
  onRefusal,
  onUnauthorized,
  onUpload,
  onError,
}) {
  const queue = createSampleQueue({ keyValueStorage, memberId, onError });
  const uploader = createSampleUploader({ queue, apiClient, serverClock, onUpload });
  let ride = null;

  function handleMessage(message) {
    if (message.type === 'sampleAck') return queue.remove(ride.classId, Date.parse(message.recordedAt));
    if (message.serverTime) serverClock.synchronize(message.serverTime);
    ride.lastMessageAtMs = serverClock.getTime();
    if (message.type === 'classState') applyClassState(message);
    onMessage(message);
  }

  function applyClassState({ state, startedAt }) {
    ride.isScheduled = state === 'scheduled';
    if (startedAt) ride.sampleClock = createSampleClock(startedAt);
    if (isFinalState(state)) leaveClass();
  }

  // The class can start while the phone is offline, and the server skips samples from before the start. The
  // socket's own timeout cannot be relied on here: Android runs no timers while the screen is off.
  function isKnownToBeScheduled(nowMs) {
    return ride.isScheduled && nowMs - ride.lastMessageAtMs < MESSAGE_TIMEOUT_MS;
  }

  function handleConnectionChange(isConnected) {
    if (!isConnected && ride) ride.isScheduled = false;
    if (isConnected) uploader.uploadNow();
    onConnectionChange(isConnected);
  }

  function handleRefusal(closeCode) {
    leaveClass();
    if (closeCode === CLOSE_CODES.unauthorized) onUnauthorized();
    else onRefusal();
  }

  function leaveClass() {
    const socket = ride?.socket;
    ride = null;
    socket?.close();
  }

  return {
    joinClass(classSession) {
      const classId = classSession.id;
      const nowMs = serverClock.getTime();
      leaveClass();
      const socket = openLiveSocket({
        WebSocket,
        url: `${apiUrl.replace(/^http/, 'ws')}/live?classId=${classId}`,
        getToken,
        onMessage: handleMessage,
        onConnectionChange: handleConnectionChange,
        onRefusal: handleRefusal,
      });
      ride = {
        classId,
        socket,
        sampleClock: createSampleClock(classSession.startedAt ?? classSession.startAt),
        isScheduled: classSession.state === 'scheduled' && nowMs < Date.parse(classSession.startAt),
        lastMessageAtMs: nowMs,
        recordingEndMs: getRideDeadline(classSession),
      };
    },

    leaveClass,

    /** Queues at most one sample per second of the class, and none outside a class. */
    recordHeartRate(hr) {
      const nowMs = serverClock.getTime();
      if (!ride || isKnownToBeScheduled(nowMs) || nowMs > ride.recordingEndMs) return;
      const recordedAtMs = ride.sampleClock.assignTime(nowMs);
      if (recordedAtMs === null) return;

      const sample = { recordedAtMs, hr };
      queue.add(ride.classId, sample);
      uploader.scheduleUpload();
      if (queue.getSampleCount() <= MAX_UNACKNOWLEDGED_SAMPLE_COUNT) {
        ride.socket.send({ type: 'sample', ...serializeSample(sample) });
      }
    },

    uploadBacklog: uploader.uploadNow,

    reconnectNow() {
      ride?.socket.reconnectNow();
      uploader.uploadNow();
    },

    /** Final. Resolves when the queue is written; it stays stored for this member. */
    stop() {
      leaveClass();
      uploader.stop();
      return queue.waitUntilIdle();
    },
  };
}
