import { createUuid } from './factories';

export const CLASS_ID = createUuid();
export const STARTED_AT = '2027-01-12T18:30:00.000Z';
export const HEARTBEAT = { type: 'heartbeat', serverTime: STARTED_AT };

const BOOKING_ID = createUuid();
const MEMBER_ID = createUuid();

/** Returns the ISO time `seconds` after the class's start. */
export function getClassTime(seconds) {
  return new Date(Date.parse(STARTED_AT) + seconds * 1000).toISOString();
}

/** An UpcomingBooking of a 45-minute class that starts at STARTED_AT. */
export function createRideBooking({ status = 'checkedIn', state = 'live', ...classFields } = {}) {
  const classId = classFields.id ?? CLASS_ID;
  const instructor = { id: createUuid(), studioId: createUuid(), name: 'Maya Chen', photoUrl: null };
  const booking = {
    id: classId === CLASS_ID ? BOOKING_ID : createUuid(),
    classId,
    memberId: MEMBER_ID,
    bikeNumber: 12,
    status,
    waitlistPos: null,
    waitlistExpiresAt: null,
    createdAt: getClassTime(-86_400),
    checkedInAt: status === 'checkedIn' ? getClassTime(-900) : null,
  };
  const classSession = {
    id: classId,
    studioId: instructor.studioId,
    instructorId: instructor.id,
    instructor,
    name: 'Power Climb',
    description: null,
    classType: 'Climb',
    room: 'Studio 1',
    startAt: STARTED_AT,
    endAt: getClassTime(2700),
    durationMin: 45,
    capacity: 30,
    bookedCount: 24,
    waitlistCapacity: null,
    waitlistCount: 0,
    bookingOpensAt: null,
    checkInOpensAt: getClassTime(-1800),
    checkInClosesAt: getClassTime(600),
    state,
    startedAt: state === 'scheduled' ? null : STARTED_AT,
    booking,
    ...classFields,
  };
  return { ...booking, classSession };
}

export function createSampleMessage(overrides) {
  const readings = { hr: 158, powerW: 247, cadenceRpm: 78, speedKmh: 33.4, distanceKm: 13.8 };
  const sample = { classId: CLASS_ID, memberId: MEMBER_ID, t: 1, ...readings, calories: 290, energy: 301 };
  return { type: 'sample', sample: { ...sample, ...overrides } };
}

export function createClassStateMessage(state, serverTime = STARTED_AT) {
  return { type: 'classState', state, startedAt: state === 'scheduled' ? null : STARTED_AT, serverTime };
}

export function createLiveEntry(rank, energy, overrides) {
  const identity = { entryId: rank, label: `Rider ${rank}`, photoUrl: null, hidden: false, isSelf: false };
  return { ...identity, rank, energy, ...overrides };
}

export function createProgress(overrides) {
  return {
    lastT: null,
    power: { sum: 0, count: 0 },
    cadence: { sum: 0, count: 0 },
    maxPowerW: null,
    recentPower: [],
    personalBest: null,
    resultId: null,
    ...overrides,
  };
}

/** A ride at constant power. */
export function createBestRide(energy) {
  return {
    resultId: createUuid(),
    className: 'Power Climb',
    localDate: '2027-01-05',
    durationMin: 45,
    energy,
    energyCurve: Array.from({ length: 101 }, (value, percent) => (energy * percent) / 100),
  };
}

export function createPrivacySettings(overrides) {
  return {
    memberId: MEMBER_ID,
    incognito: false,
    showOnLeaderboard: true,
    showRealName: false,
    showPhoto: false,
    showMetricsOnScreen: false,
    updatedAt: STARTED_AT,
    ...overrides,
  };
}
