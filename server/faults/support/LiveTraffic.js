import { createLiveClassFixtures } from '../../bench/support/fixtures.js';
import { StudioFeed } from '../../bench/support/StudioFeed.js';
import { ReconnectingRider } from './ReconnectingRider.js';
import { waitUntil } from './waitUntil.js';

const CLASS_SIZE = 50;

/** Live classes, each with a studio that retries and riders who all wear a strap. */
export class LiveTraffic {
  /** One `{ liveClass, feed, sentSeconds, acknowledgedSeconds }` per class. */
  studios = [];
  riders = [];

  async start(api, riderCount) {
    for (const liveClass of await createLiveClassFixtures({ riderCount, classSize: CLASS_SIZE })) {
      const feed = new StudioFeed({ liveClass, getServerUrl: () => api.url });
      const studio = { liveClass, feed, sentSeconds: [], acknowledgedSeconds: [] };
      feed.on('send', (t) => studio.sentSeconds.push(t));
      feed.on('acknowledge', (seconds) => studio.acknowledgedSeconds.push(...seconds));
      feed.on('failure', (error) => api.failureMessages.push(error.message));
      this.studios.push(studio);
      this.riders.push(
        ...liveClass.members.map((member) => new ReconnectingRider({ api, liveClass, member })),
      );
    }
    this.studios.forEach(({ feed }) => feed.start());
    this.riders.forEach((rider) => rider.start());
  }

  /** Resolves to the milliseconds until the last rider receives a sample that the studio sends after this call. */
  async measureTileRecovery() {
    const startTime = performance.now();
    const lastSecondsByClass = new Map(
      this.studios.map(({ liveClass, sentSeconds }) => [liveClass, sentSeconds.at(-1) ?? 0]),
    );
    const findNewUpdate = ({ tileUpdates, liveClass }) =>
      tileUpdates.find(({ t }) => t > lastSecondsByClass.get(liveClass));
    await waitUntil("every rider's tiles are live", () => this.riders.every(findNewUpdate));
    return Math.max(...this.riders.map((rider) => findNewUpdate(rider).receivedAt)) - startTime;
  }

  listCloseCodes() {
    return this.riders.flatMap(({ closeCodes }) => closeCodes);
  }

  /** Stops producing samples, and resolves when the server has acknowledged all of them. */
  async drain() {
    this.riders.forEach((rider) => rider.stopStrap());
    await waitUntil('every strap sample is acknowledged', () =>
      this.riders.every(({ pendingSamples }) => pendingSamples.size === 0),
    );
    for (const { feed, sentSeconds, acknowledgedSeconds } of this.studios) {
      await waitUntil('every studio sample is acknowledged', () => {
        return acknowledgedSeconds.length === sentSeconds.length;
      });
      feed.stop();
    }
  }

  stop() {
    this.studios.forEach(({ feed }) => feed.stop());
    this.riders.forEach((rider) => rider.stop());
  }
}
