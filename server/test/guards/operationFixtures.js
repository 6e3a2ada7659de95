import { randomUUID } from 'node:crypto';
import { addDays, addHours, addMinutes, subMinutes } from 'date-fns';
import { PasswordReset } from '../../src/models/index.js';
import { setPhoto } from '../../src/services/accounts/photos.js';
import { generateToken, hashToken } from '../../src/utils/tokens.js';
import {
  buildRegistration,
  createTestImage,
  registerTestMember,
  TEST_PASSWORD,
} from '../support/accountFactories.js';
import { createTestBooking, createTestClass } from '../support/factories.js';
import { createTestResult } from '../support/resultFactories.js';

function createJpeg() {
  return createTestImage({ width: 8, height: 8 }).jpeg().toBuffer();
}

async function createResetToken({ member }) {
  const token = generateToken();
  await PasswordReset.create({
    memberId: member.id,
    tokenHash: hashToken(token),
    expiresAt: addHours(new Date(), 1),
  });
  return token;
}

/** The class is inside its check-in window. */
async function createBooking({ studio, member }, attributes = { status: 'booked' }) {
  const classSession = await createTestClass({ studio, startAt: addMinutes(new Date(), 20) });
  return createTestBooking({ classSession, member, ...attributes });
}

async function createLiveClassId({ studio, member }) {
  const startAt = subMinutes(new Date(), 5);
  const classSession = await createTestClass({ studio, state: 'live', startAt, startedAt: startAt });
  await createTestBooking({ classSession, member });
  return classSession.id;
}

const buildBookingRequest = async (owners) => ({ id: (await createBooking(owners)).id });
const buildLiveClassRequest = async (owners) => ({ id: await createLiveClassId(owners) });
const buildResultRequest = async (owners) => ({ id: (await createTestResult(owners)).id });
const buildPageRequest = () => ({
  query: {
    limit: 10,
    cursor: Buffer.from(`${new Date().toISOString()} ${randomUUID()}`).toString('base64url'),
  },
});

/**
 * By operationId, a function of `{ studio, member }` that creates the records for one valid request and returns its
 * `{ id?, query?, body?, caller? }`, with every optional field filled. An operation without input needs no entry.
 */
export const REQUEST_BUILDERS = {
  register: () => ({ body: buildRegistration() }),
  login: async () => ({ body: { email: (await registerTestMember()).email, password: TEST_PASSWORD } }),
  requestPasswordReset: ({ member }) => ({ body: { email: member.email } }),
  getPasswordResetPage: async (owners) => ({ query: { token: await createResetToken(owners) } }),
  resetPassword: async (owners) => ({
    body: { token: await createResetToken(owners), password: TEST_PASSWORD },
  }),
  updateMember: () => ({
    body: {
      fullName: 'Sam',
      displayName: 'Sam',
      weightKg: 70,
      birthYear: 1990,
      maxHr: 190,
      units: 'metric',
      remindersEnabled: true,
    },
  }),
  changePassword: async () => ({
    caller: await registerTestMember(),
    body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
  }),
  setPhoto: async () => ({ body: await createJpeg() }),
  getPhoto: async ({ member }) => ({ id: (await setPhoto(member.id, await createJpeg())).photoKey }),
  updatePrivacy: () => ({ body: { incognito: true } }),
  listStudios: () => ({ query: { q: 'north' } }),
  joinStudio: ({ studio }) => ({ body: { joinCode: studio.joinCode, studioId: studio.id } }),

  listClasses: ({ studio }) => ({
    query: { studioId: studio.id, from: new Date().toISOString(), to: addDays(new Date(), 7).toISOString() },
  }),
  getClass: async ({ studio }) => ({ id: (await createTestClass({ studio })).id }),
  bookClass: async ({ studio }) => ({ body: { classId: (await createTestClass({ studio })).id } }),
  cancelBooking: buildBookingRequest,
  checkIn: buildBookingRequest,
  pickBike: async (owners) => ({ ...(await buildBookingRequest(owners)), body: { bikeNumber: 1 } }),
  setWaitlistDeadline: async (owners) => ({
    id: (await createBooking(owners, { status: 'waitlisted', waitlistPos: 1 })).id,
    body: { waitlistExpiresAt: addMinutes(new Date(), 10).toISOString() },
  }),
  listNotifications: buildPageRequest,
  markNotificationsRead: () => ({ body: { notificationIds: [randomUUID()] } }),
  registerDevice: () => ({ body: { platform: 'ios', token: randomUUID() } }),

  getRideProgress: buildLiveClassRequest,
  uploadStrapSamples: async (owners) => ({
    id: await createLiveClassId(owners),
    body: { samples: [{ recordedAt: new Date().toISOString(), hr: 140 }] },
  }),
  getFinalLeaderboard: async (owners) => ({ id: (await createTestResult(owners)).classId }),
  listResults: buildPageRequest,
  getResult: buildResultRequest,
  updateResult: async (owners) => ({
    ...(await buildResultRequest(owners)),
    body: { isExcludedFromBests: true },
  }),
  exportResultFit: buildResultRequest,

  putInstructor: async ({ studio }) => ({
    id: (await createTestClass({ studio })).instructorId,
    body: { name: 'Maya Chen', photoUrl: 'https://studio.example/maya.jpg' },
  }),
  putClass: async ({ studio }) => {
    const { id, instructorId, name, classType, room, startAt } = await createTestClass({ studio });
    const times = {
      startAt: startAt.toISOString(),
      bookingOpensAt: new Date().toISOString(),
      durationMin: 45,
    };
    const bikeLayout = { bikeCount: 30, columnCount: 6, unavailableBikeNumbers: [3] };
    const spots = { capacity: 20, waitlistCapacity: 5, bikeLayout };
    return { id, body: { instructorId, name, classType, room, description: 'Hills', ...times, ...spots } };
  },
  setClassState: async (owners) => ({
    id: (await createBooking(owners)).classId,
    body: { state: 'live', elapsedSeconds: 5 },
  }),
  listClassBookings: buildLiveClassRequest,
  checkInAtStudio: buildBookingRequest,
  ingestSamples: async (owners) => {
    const readings = { powerW: 200, hr: 140, cadenceRpm: 90, speedKmh: 30, distanceKm: 0.1, calories: 1 };
    return {
      id: await createLiveClassId(owners),
      body: { samples: [{ memberId: owners.member.id, t: 1, energy: 1, ...readings }] },
    };
  },
  getClassDisplay: buildLiveClassRequest,
  publishResults: async (owners) => ({
    id: (await createTestResult(owners)).classId,
    body: {
      results: [{ memberId: owners.member.id, energy: 400, distanceKm: 20, calories: 400, avgPowerW: 150 }],
    },
  }),
  eraseMember: async ({ member }) => ({ id: (await member.update({ deletionRequestedAt: new Date() })).id }),
};
