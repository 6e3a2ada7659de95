import { serializeHeartbeatMessage, serializeSampleAckMessage } from '../serializers/liveMessages.js';
import { CLOSE_REASONS } from './closeReasons.js';
import { encodeTextFrames } from './encodeTextFrames.js';
import { parseClientMessage } from './messageSchemas.js';

const HEARTBEAT_IDLE_MS = 3000;
// Longer than the feed's period, so that acknowledgements need a write of their own only when the feed pauses.
const ACK_IDLE_MS = 1200;
const PING_IDLE_MS = 15_000;
const PONG_TIMEOUT_MS = 10_000;
const MAX_BUFFERED_BYTES = 256 * 1024;
// The burst admits the samples that a stalled network, or Android with the screen off, delivers at once.
const MAX_BURST_FRAME_COUNT = 60;
const MAX_FRAMES_PER_SECOND = 5;

/** One rider's socket, with its limits and timeouts. */
export class RiderConnection {
  #webSocket;
  #tcpSocket;
  #pendingAcks = [];
  #lastSentAt = performance.now();
  #lastReceivedAt = performance.now();
  #pingSentAt = null;
  #frameAllowance = MAX_BURST_FRAME_COUNT;

  /**
   * @param rider `{ classId, memberId, sessionId }`
   * @param onStrapSample Receives `{ connection, classId, memberId, recordedAt, hr }`.
   */
  constructor({ webSocket, tcpSocket, rider, onStrapSample }) {
    this.#webSocket = webSocket;
    this.#tcpSocket = tcpSocket;
    this.classId = rider.classId;
    this.memberId = rider.memberId;
    this.sessionId = rider.sessionId;

    webSocket.on('ping', (data) => this.#admitFrame() && webSocket.pong(data));
    webSocket.on('pong', () => this.#admitFrame());
    webSocket.on('message', (data, isBinary) => {
      if (!this.#admitFrame()) return;
      const message = isBinary ? null : parseClientMessage(data.toString());
      if (!message) return this.close(CLOSE_REASONS.malformedMessage);
      const { classId, memberId } = this;
      onStrapSample({ connection: this, classId, memberId, recordedAt: message.recordedAt, hr: message.hr });
    });
  }

  get isOpen() {
    return this.#webSocket.readyState === this.#webSocket.OPEN;
  }

  /**
   * Sends the JSON texts `messages` and the pending acknowledgements in one write. `ws` would write two chunks per
   * message, and it queues nothing of its own while compression is off, so the frames stay in order.
   */
  send(messages) {
    if (!this.isOpen) return;
    if (this.#webSocket.bufferedAmount > MAX_BUFFERED_BYTES) return this.#webSocket.terminate();

    const now = performance.now();
    this.#tcpSocket.write(encodeTextFrames([...messages, ...this.#pendingAcks]));
    if (this.#pingSentAt === null && now - this.#lastReceivedAt >= PING_IDLE_MS) {
      this.#webSocket.ping();
      this.#pingSentAt = now;
    }
    this.#pendingAcks.length = 0;
    this.#lastSentAt = now;
  }

  /** Queues the acknowledgement for the next write. */
  acknowledgeSample(recordedAt) {
    this.#pendingAcks.push(JSON.stringify(serializeSampleAckMessage(recordedAt)));
  }

  /** Must be called at least once per second. */
  checkTimeouts(now) {
    const idleMs = now - this.#lastSentAt;
    if (this.#pingSentAt !== null && now - this.#pingSentAt >= PONG_TIMEOUT_MS) this.#webSocket.terminate();
    else if (this.#pendingAcks.length > 0 && idleMs >= ACK_IDLE_MS) this.send([]);
    else if (idleMs >= HEARTBEAT_IDLE_MS) this.send([JSON.stringify(serializeHeartbeatMessage())]);
  }

  /** @param reason One of CLOSE_REASONS. */
  close(reason) {
    if (this.#pendingAcks.length > 0) this.send([]);
    this.#webSocket.close(reason.code, reason.text);
  }

  /** Counts a received frame as a sign of life and against a token bucket. Returns whether to process it. */
  #admitFrame() {
    const now = performance.now();
    const refillCount = ((now - this.#lastReceivedAt) / 1000) * MAX_FRAMES_PER_SECOND;
    this.#frameAllowance = Math.min(this.#frameAllowance + refillCount, MAX_BURST_FRAME_COUNT) - 1;
    this.#lastReceivedAt = now;
    this.#pingSentAt = null;
    if (this.#frameAllowance < 0) this.close(CLOSE_REASONS.rateLimitExceeded);
    return this.isOpen;
  }
}
