import { selectRows } from '../../database/connection.js';
import {
  Booking,
  ClassSession,
  MemberPhoto,
  Milestone,
  Notification,
  PublishedTotals,
  RideSeries,
  Session,
  SessionResult,
} from '../../models/index.js';
import { readPages } from '../pagination.js';
import { ACCOUNT_LIMITS, consumeAttempt } from './rateLimits.js';

const RIDE_PAGE_SIZE = 10;
const CLASS_SUMMARY = {
  model: ClassSession,
  as: 'classSession',
  attributes: ['name', 'classType', 'room', 'startAt', 'durationMin'],
};

/** Returns the rows of `table` that are not yet part of a result. */
function selectPendingSamples(table, columns, memberId) {
  return selectRows(
    `SELECT class_id AS "classId", t, ${columns} FROM ${table}
     WHERE member_id = $memberId AND class_id IN (SELECT class_id FROM bookings WHERE member_id = $memberId)
     ORDER BY class_id, t`,
    { memberId },
  );
}

async function* readRides(memberId) {
  const pages = readPages(SessionResult, {
    where: { memberId },
    include: CLASS_SUMMARY,
    dateAttribute: 'date',
    limit: RIDE_PAGE_SIZE,
  });
  for await (const results of pages) {
    for (const result of results) {
      yield { ...result.toJSON(), series: await RideSeries.findByPk(result.id, { raw: true }) };
    }
  }
}

/**
 * Returns `{ records, rides }`: the member's whole rows, so that a new column is exported too, but no hash or token.
 * `rides` is an async iterable, since years of per-second series are too large to hold in memory.
 */
export async function exportMemberData(member) {
  await consumeAttempt(ACCOUNT_LIMITS.dataExport, member.email);
  const where = { memberId: member.id };
  const photo = await MemberPhoto.findOne({ where });
  const records = {
    exportedAt: new Date(),
    member,
    homeStudio: await member.getHomeStudio({ attributes: ['id', 'name', 'city', 'timezone'] }),
    privacySettings: await member.getPrivacy(),
    photoJpegBase64: photo?.jpeg.toString('base64') ?? null,
    sessions: await Session.findAll({
      where,
      attributes: ['createdAt', 'devicePlatform'],
      order: ['createdAt'],
    }),
    bookings: await Booking.findAll({ where, include: CLASS_SUMMARY, order: ['createdAt'] }),
    notifications: await Notification.findAll({ where, order: ['createdAt'] }),
    milestones: await Milestone.findAll({ where, order: ['achievedAt'] }),
    publishedTotals: await PublishedTotals.findAll({ where }),
    pendingBikeSamples: await selectPendingSamples(
      'live_samples',
      `hr, power_w AS "powerW", cadence_rpm AS "cadenceRpm", speed_kmh AS "speedKmh",
       distance_km AS "distanceKm", calories, energy`,
      member.id,
    ),
    pendingStrapSamples: await selectPendingSamples('strap_samples', 'hr', member.id),
  };
  return { records, rides: readRides(member.id) };
}
