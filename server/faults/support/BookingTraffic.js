import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  createClassFixture,
  createMemberFixtures,
  createStudioFixture,
} from '../../bench/support/fixtures.js';
import { waitUntil } from './waitUntil.js';

// With three members per spot, most bookings start on the waitlist and many cancellations promote one.
const MEMBER_COUNT = 18;
const CAPACITY = 6;
const MAX_BOOKING_LIFETIME_MS = 3000;
const MAIL_INTERVAL_MS = 1000;
// An account gets only 5 reset mails per hour, so each request is for a new one.
const MAIL_ACCOUNT_COUNT = 300;

/** Members who keep booking and cancelling one oversubscribed class, and others who ask for a reset mail. */
export class BookingTraffic {
  /** One `{ id, isCancelled }` per acknowledged booking request. */
  acknowledgedBookings = [];
  acknowledgedMailRecipients = [];
  #api;
  #isRunning = true;
  #runningLoopCount = 0;

  async start(api) {
    this.#api = api;
    this.studio = await createStudioFixture();
    this.members = await createMemberFixtures(this.studio, MEMBER_COUNT);
    this.classId = (await createClassFixture(this.studio, { capacity: CAPACITY })).id;
    for (const [index, member] of this.members.entries()) {
      const device = { platform: index % 2 === 0 ? 'ios' : 'android', token: randomUUID() };
      await api.sendUntilAcknowledged(member, 'PUT', '/me/device', device);
    }
    const mailAccounts = await createMemberFixtures(this.studio, MAIL_ACCOUNT_COUNT);
    this.#trackLoop(this.#requestMails(mailAccounts));
    this.members.forEach((member) => this.#trackLoop(this.#bookAndCancel(member)));
  }

  /** Resolves when every request is acknowledged. Each member is then left with one active booking. */
  async drain() {
    this.stop();
    await waitUntil('every booking and mail request is acknowledged', () => this.#runningLoopCount === 0);
  }

  stop() {
    this.#isRunning = false;
  }

  #trackLoop(loopPromise) {
    this.#runningLoopCount += 1;
    // A loop rejects only when a scenario that has already failed is removed.
    loopPromise.then(
      () => (this.#runningLoopCount -= 1),
      () => {},
    );
  }

  async #bookAndCancel(member) {
    const { classId } = this;
    while (true) {
      const { id } = await this.#api.sendUntilAcknowledged(member, 'POST', '/bookings', { classId });
      const booking = { id, isCancelled: false };
      this.acknowledgedBookings.push(booking);
      await sleep(randomInt(MAX_BOOKING_LIFETIME_MS));
      if (!this.#isRunning) return;
      await this.#api.sendUntilAcknowledged(member, 'DELETE', `/bookings/${id}`);
      booking.isCancelled = true;
    }
  }

  async #requestMails(accounts) {
    for (const account of accounts) {
      if (!this.#isRunning) return;
      const response = await this.#api.send(account, 'POST', '/auth/forgot', { email: account.email });
      if (response) this.acknowledgedMailRecipients.push(account.email);
      await sleep(MAIL_INTERVAL_MS);
    }
  }
}
