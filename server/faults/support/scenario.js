import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll } from 'vitest';
import { BookingTraffic } from './BookingTraffic.js';
import { Deployment } from './Deployment.js';
import { LiveTraffic } from './LiveTraffic.js';
import { RetryingApi } from './RetryingApi.js';
import { waitUntil } from './waitUntil.js';

const TILE_TARGET_MS = 5000;
const JOB_TARGET_MS = 120_000;
const JOB_TIMEOUT_MS = 180_000;
const WARM_UP_MS = 3000;

// The times depend on the machine's load, so they are printed and only the timeouts fail a scenario.
function printRecoveryTime(label, elapsedMs, targetMs) {
  const verdict = elapsedMs <= targetMs ? 'met' : 'MISSED';
  console.log(`  ${label}: ${(elapsedMs / 1000).toFixed(1)} s (target ${targetMs / 1000} s, ${verdict})`);
}

class Scenario {
  deployment = new Deployment();
  api = new RetryingApi(this.deployment.url);
  liveTraffic = new LiveTraffic();
  bookingTraffic = new BookingTraffic();

  async start({ riderCount = 100, hasPushMocks = false }) {
    await this.deployment.start({ hasPushMocks });
    await this.bookingTraffic.start(this.api);
    await this.liveTraffic.start(this.api, riderCount);
    await this.liveTraffic.measureTileRecovery();
    await sleep(WARM_UP_MS);
  }

  /** Call it at the moment when the cause ends. */
  async waitForLiveTiles() {
    printRecoveryTime('tiles live', await this.liveTraffic.measureTileRecovery(), TILE_TARGET_MS);
  }

  /** Call it at the moment when the cause ends. Waits for the mails and pushes that are queued or running now. */
  async waitForQueuedJobs() {
    const startTime = performance.now();
    const jobIds = new Set((await this.deployment.listDeliveryJobs()).map(({ id }) => id));
    await waitUntil(
      'the queued jobs have succeeded',
      async () => !(await this.deployment.listDeliveryJobs()).some(({ id }) => jobIds.has(id)),
      JOB_TIMEOUT_MS,
    );
    printRecoveryTime(`${jobIds.size} queued jobs done`, performance.now() - startTime, JOB_TARGET_MS);
  }

  /** Ends the traffic, lets the servers finish their work, and stops them. */
  async drain() {
    await Promise.all([this.liveTraffic.drain(), this.bookingTraffic.drain()]);
    await waitUntil(
      'the job queue is empty',
      async () => (await this.deployment.listDeliveryJobs()).length === 0,
      JOB_TIMEOUT_MS,
    );
    this.liveTraffic.stop();
    this.exitCodes = await this.deployment.stopServers('SIGTERM');
  }

  async remove() {
    this.api.stop();
    this.bookingTraffic.stop();
    this.liveTraffic.stop();
    await this.deployment.remove();
  }
}

/**
 * Before the enclosing suite's tests, starts a deployment with traffic, runs `injectFault(scenario)` and drains the
 * traffic. The tests then inspect the returned scenario and the database.
 *
 * @param options `{ riderCount?, hasPushMocks? }`
 */
export function setUpScenario(injectFault, options = {}) {
  const scenario = new Scenario();
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern here.
  beforeAll(async ({}, suite) => {
    console.log(`\n${suite.name}`);
    await scenario.start(options);
    await injectFault(scenario);
    await scenario.drain();
  });
  afterAll(() => scenario.remove());
  return scenario;
}
