import { addSeconds, differenceInSeconds } from 'date-fns';
import { RiderClient } from '../../bench/support/RiderClient.js';

// These repeat the app's values.
const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 3000;
const MESSAGE_TIMEOUT_MS = 10_000;
const UPLOAD_DELAY_MS = 5000;

/** Like the app, reconnects with jittered backoff and keeps each strap sample until the server acknowledges it. */
export class ReconnectingRider {
  /** Each `{ t, hr }` that the strap delivered. */
  recordedSamples = [];
  /** The unacknowledged samples, by `recordedAt`. */
  pendingSamples = new Map();
  /** Each `{ t, receivedAt }` that updated the tiles. */
  tileUpdates = [];
  closeCodes = [];
  #client;
  #api;
  #failureCount = 0;
  #isStopped = false;
  #reconnectTimeout;
  #messageTimeout;
  #strapInterval;
  #uploadInterval;

  constructor({ api, liveClass, member }) {
    this.liveClass = liveClass;
    this.member = member;
    this.#api = api;
    this.#client = new RiderClient({ classId: liveClass.id, member })
      .on('classState', () => this.#handleConnection())
      .on('sample', ({ sample }) => this.tileUpdates.push({ t: sample.t, receivedAt: performance.now() }))
      .on('sampleAck', ({ recordedAt }) => this.pendingSamples.delete(recordedAt))
      .on('close', (code) => this.#handleClose(code));
  }

  start() {
    let t = differenceInSeconds(new Date(), this.liveClass.startedAt);
    this.#strapInterval = setInterval(() => this.#recordSample((t += 1)), 1000);
    this.#uploadInterval = setInterval(() => this.#uploadOverdueBacklog(), UPLOAD_DELAY_MS);
    this.#connect();
  }

  stopStrap() {
    clearInterval(this.#strapInterval);
  }

  stop() {
    this.#isStopped = true;
    this.stopStrap();
    clearInterval(this.#uploadInterval);
    clearTimeout(this.#reconnectTimeout);
    this.#client.disconnect();
  }

  #connect() {
    this.#client.connect(this.#api.url);
    this.#messageTimeout = setTimeout(() => this.#client.disconnect(), MESSAGE_TIMEOUT_MS);
    this.#client.socket.on('message', () => this.#messageTimeout.refresh());
  }

  #handleConnection() {
    this.#failureCount = 0;
    this.#uploadBacklog();
  }

  #handleClose(code) {
    clearTimeout(this.#messageTimeout);
    if (this.#isStopped) return;
    this.closeCodes.push(code);
    const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** this.#failureCount, MAX_RECONNECT_DELAY_MS);
    this.#failureCount += 1;
    this.#reconnectTimeout = setTimeout(() => this.#connect(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  #recordSample(t) {
    const sample = this.#client.sendStrapSample(addSeconds(this.liveClass.startedAt, t));
    this.recordedSamples.push({ t, hr: sample.hr });
    this.pendingSamples.set(sample.recordedAt, sample);
  }

  #uploadOverdueBacklog() {
    const [oldestRecordedAt] = this.pendingSamples.keys();
    if (oldestRecordedAt && Date.now() - Date.parse(oldestRecordedAt) >= UPLOAD_DELAY_MS)
      this.#uploadBacklog();
  }

  async #uploadBacklog() {
    const samples = [...this.pendingSamples.values()];
    if (samples.length === 0) return;
    const response = await this.#api.send(this.member, 'POST', `/classes/${this.liveClass.id}/samples`, {
      samples,
    });
    if (response) samples.forEach(({ recordedAt }) => this.pendingSamples.delete(recordedAt));
  }
}
