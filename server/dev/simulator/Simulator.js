import { randomUUID } from 'node:crypto';
import { addMinutes, addSeconds, differenceInSeconds, subDays } from 'date-fns';
import { createMemberClient, createStudioClient } from '../apiClients.js';
import { ALL_MEMBERS, SIMULATED_RIDERS } from '../seed/people.js';
import { MAIN_STUDIO } from '../seed/studios.js';
import { ClassFeed } from './ClassFeed.js';
import { createDropInFields, DEMO_START_DELAY_SECONDS, isDemoClass, keepDemoClassOpen } from './demoClass.js';
import { parseRecordedRide } from './recordedRide.js';
import { createScriptedRide } from './scriptedRide.js';

const DEFAULT_THRESHOLD_POWER_W = 185;

function isSimulated(booking) {
  return SIMULATED_RIDERS.some((rider) => rider.id === booking.memberId);
}

/**
 * Plays the main studio's in-class platform over the public API. It starts each class that a person has checked in
 * to, and resumes a class that an earlier run left live.
 */
export class Simulator {
  #apiUrl;
  #studioClient;
  #scheduleClient;
  #printLine;
  #feedsByClassId = new Map();
  #pausedUntil = 0;

  constructor({ apiUrl, printLine }) {
    this.#apiUrl = apiUrl;
    this.#printLine = printLine;
    this.#studioClient = createStudioClient(apiUrl, MAIN_STUDIO.apiKey);
    this.#scheduleClient = createMemberClient(apiUrl, SIMULATED_RIDERS[0].token);
  }

  /** Call once per second, and never concurrently with another method. */
  async runTick() {
    const classSessions = await this.#listCurrentClasses();
    for (const classSession of classSessions) {
      if (classSession.state === 'live') await this.#feedClass(classSession);
      const isStartable = classSession.state === 'scheduled' && new Date(classSession.endAt) > new Date();
      if (isStartable) await this.#startClassWhenDue(classSession);
    }
    await keepDemoClassOpen({ apiUrl: this.#apiUrl, studioClient: this.#studioClient }, classSessions);
  }

  /** The samples of the pause are sent late when it ends, as after a network outage. */
  pauseFeed(seconds = Infinity) {
    this.#pausedUntil = Date.now() + seconds * 1000;
  }

  resumeFeed() {
    this.#pausedUntil = 0;
  }

  /** Moves every live class to `state` and returns their names. */
  async endLiveClasses(state) {
    const liveClasses = (await this.#listCurrentClasses()).filter(
      (classSession) => classSession.state === 'live',
    );
    for (const classSession of liveClasses) await this.#endClass(classSession, state);
    return liveClasses.map(({ name }) => name);
  }

  /** Rides a recorded CSV as `member` in a class of its own. Returns the result if `isAtOnce`, otherwise null. */
  async replayRide({ csvText, member, isAtOnce }) {
    const samples = parseRecordedRide(csvText, member.id);
    const lastT = samples.at(-1).t;
    const memberClient = createMemberClient(this.#apiUrl, member.token);
    const classSession = await this.#studioClient.putClass(
      randomUUID(),
      createDropInFields({
        name: 'Replayed Ride',
        classType: 'Replay',
        description: null,
        durationMin: Math.floor(lastT / 60) + 1,
      }),
    );
    const booking = await memberClient.bookClass(classSession.id);
    await this.#studioClient.checkIn(booking.id);
    await this.#studioClient.setClassState(classSession.id, 'live', isAtOnce ? lastT : 0);
    const feed = this.#getFeed(classSession);
    feed.addRide(member.id, samples);
    if (!isAtOnce) return null;

    await feed.sendSamplesUntil(lastT);
    await this.#endClass(classSession, 'finished');
    const { resultId } = await memberClient.sendRequest('GET', `/classes/${classSession.id}`);
    return memberClient.sendRequest('GET', `/results/${resultId}`);
  }

  #listCurrentClasses() {
    return this.#scheduleClient.listClasses(subDays(new Date(), 1), addMinutes(new Date(), 30));
  }

  #getFeed({ id }) {
    if (!this.#feedsByClassId.has(id)) this.#feedsByClassId.set(id, new ClassFeed(this.#studioClient, id));
    return this.#feedsByClassId.get(id);
  }

  async #startClassWhenDue(classSession) {
    const bookings = await this.#studioClient.listBookings(classSession.id);
    const personBooking = bookings.find((booking) => booking.status === 'checkedIn' && !isSimulated(booking));
    if (!personBooking) return;
    const dueAt = isDemoClass(classSession)
      ? addSeconds(personBooking.checkedInAt, DEMO_START_DELAY_SECONDS)
      : new Date(classSession.startAt);
    if (dueAt > new Date()) return;

    for (const booking of bookings.filter(isSimulated)) {
      if (booking.status === 'booked') await this.#studioClient.checkIn(booking.id);
    }
    await this.#studioClient.setClassState(classSession.id, 'live');
    this.#printLine(`${classSession.name} is live`);
  }

  async #feedClass(classSession) {
    if (Date.now() < this.#pausedUntil) return;
    const feed = this.#getFeed(classSession);
    for (const { memberId, status } of await this.#studioClient.listBookings(classSession.id)) {
      if (status !== 'checkedIn' || feed.hasRide(memberId)) continue;
      const { thresholdPowerW = DEFAULT_THRESHOLD_POWER_W } =
        ALL_MEMBERS.find(({ id }) => id === memberId) ?? {};
      feed.addRide(memberId, createScriptedRide(classSession, { memberId, thresholdPowerW }));
    }
    const elapsedSeconds = differenceInSeconds(new Date(), classSession.startedAt);
    await feed.sendSamplesUntil(elapsedSeconds);
    if (elapsedSeconds >= classSession.durationMin * 60) await this.#endClass(classSession, 'finished');
  }

  async #endClass(classSession, state) {
    await this.#studioClient.setClassState(classSession.id, state);
    this.#feedsByClassId.delete(classSession.id);
    this.#printLine(`${classSession.name} is ${state}`);
  }
}
