import { serializeHeartbeatMessage, serializeSampleAckMessage } from '../serializers/liveMessages.js';
import { CLOSE_REASONS } from './closeReasons.js';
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
const TEXT_FRAME = { binary: false };

export function encodeMessage(message) {
  return Buffer.from(JSON.stringify(message));
}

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
   * Sends encoded `messages`, the pending acknowledgements and a due ping in one system call. Those calls are most
   * of a live class's CPU time.
   */
  send(messages) {
    if (!this.isOpen) return;
    if (this.#webSocket.bufferedAmount > MAX_BUFFERED_BYTES) return this.#webSocket.terminate();

    const now = performance.now();
    this.#tcpSocket.cork();
    for (const message of messages) this.#webSocket.send(message, TEXT_FRAME);
    for (const message of this.#pendingAcks) this.#webSocket.send(message, TEXT_FRAME);
    if (this.#pingSentAt === null && now - this.#lastReceivedAt >= PING_IDLE_MS) {
      this.#webSocket.ping();
      this.#pingSentAt = now;
    }
    this.#tcpSocket.uncork();
    this.#pendingAcks.length = 0;
    this.#lastSentAt = now;
  }

  /** Queues the acknowledgement for the next write. */
  acknowledgeSample(recordedAt) {
    this.#pendingAcks.push(encodeMessage(serializeSampleAckMessage(recordedAt)));
  }

  /** Must be called at least once per second. */
  checkTimeouts(now) {
    const idleMs = now - this.#lastSentAt;
    if (this.#pingSentAt !== null && now - this.#pingSentAt >= PONG_TIMEOUT_MS) this.#webSocket.terminate();
    else if (this.#pendingAcks.length > 0 && idleMs >= ACK_IDLE_MS) this.send([]);
    else if (idleMs >= HEARTBEAT_IDLE_MS) this.send([encodeMessage(serializeHeartbeatMessage())]);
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
