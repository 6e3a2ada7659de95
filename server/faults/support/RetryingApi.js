import { setTimeout as sleep } from 'node:timers/promises';
import { requestJson } from '../../bench/support/sendRequest.js';

const RETRY_DELAY_MS = 500;

/** Sends the members' requests, and records every failure. */
export class RetryingApi {
  failureMessages = [];
  #isStopped = false;

  constructor(url) {
    this.url = url;
  }

  /** Resolves to `{ body }`, or to null if the request failed. */
  async send(caller, method, path, body) {
    try {
      return { body: await requestJson(this.url, caller, method, path, body) };
    } catch (error) {
      this.failureMessages.push(error.message);
      return null;
    }
  }

  /** Resolves to the body of the first 2xx response. Rejects after `stop`. */
  async sendUntilAcknowledged(caller, method, path, body) {
    while (!this.#isStopped) {
      const response = await this.send(caller, method, path, body);
      if (response) return response.body;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} was not acknowledged before the scenario ended`);
  }

  stop() {
    this.#isStopped = true;
  }
}
