import { getRideDeadline, isFinalState } from '../utils/activeBooking';
import { CLOSE_CODES, openLiveSocket } from './liveSocket';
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
  let lastRecordedSecond = null;

  function handleMessage(message) {
    if (message.type === 'sampleAck') return queue.remove(ride.classId, Date.parse(message.recordedAt));
    if (message.serverTime) serverClock.synchronize(message.serverTime);
    if (message.type === 'classState') {
      ride.isWaitingForStart = message.state === 'scheduled';
      if (isFinalState(message.state)) leaveClass();
    }
    onMessage(message);
  }

  function handleConnectionChange(isConnected) {
    // The class can start while the phone is offline. The server skips samples from before the start.
    if (!isConnected && ride) ride.isWaitingForStart = false;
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
      leaveClass();
      const socket = openLiveSocket({
        WebSocket,
        url: `${apiUrl.replace(/^http/, 'ws')}/live?classId=${classId}`,
        getToken,
        onMessage: handleMessage,
        onConnectionChange: handleConnectionChange,
        onRefusal: handleRefusal,
      });
      ride = { classId, socket, isWaitingForStart: false, recordingEndMs: getRideDeadline(classSession) };
    },

    leaveClass,

    /** Queues at most one sample per second of the server's clock, and none outside a class. */
    recordHeartRate(hr) {
      const recordedAtMs = serverClock.getTime();
      const second = Math.floor(recordedAtMs / 1000);
      if (!ride || ride.isWaitingForStart || recordedAtMs > ride.recordingEndMs) return;
      if (second === lastRecordedSecond) return;
      lastRecordedSecond = second;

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
