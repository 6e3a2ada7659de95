import { RIDER_STATUSES } from '../../models/Booking.js';
import { Booking, PublishedTotals, SessionResult, Studio } from '../../models/index.js';
import { getCalendarDate } from '../../utils/calendarDates.js';
import { getEffectiveMaxHr } from '../../utils/heartRateZones.js';
import { lockMembers } from '../lockMembers.js';
import { assignRanks } from './assignRanks.js';
import { EMPTY_SERIES, findRideSeries, mergeSampleRows, saveRideSeries } from './rideSeries.js';
import { computeRideTotals } from './rideTotals.js';
import { extractSampleRows, findMemberIdsWithSampleRows } from './sampleRows.js';
import { updateMilestones } from './updateMilestones.js';

/** Bounds the memory that the sample rows of a large class take at once. */
export const RIDERS_PER_CHUNK = 50;

async function lockRiders(classId, transaction) {
  const bookings = await Booking.findAll({ where: { classId, status: RIDER_STATUSES }, transaction });
  const memberIds = bookings.map(({ memberId }) => memberId);
  return lockMembers(memberIds, transaction);
}

/** Returns one SessionResult per rider: the stored one, or an unsaved one without totals. */
async function findOrBuildResults(classSession, riders, transaction) {
  const storedResults = await SessionResult.findAll({ where: { classId: classSession.id }, transaction });
  const { timezone } = await Studio.findByPk(classSession.studioId, { transaction });
  const classAttributes = {
    classId: classSession.id,
    studioId: classSession.studioId,
    instructorId: classSession.instructorId,
    classType: classSession.classType,
    date: classSession.startAt,
    localDate: getCalendarDate(classSession.startAt, timezone),
  };
  return riders.map(
    (member) =>
      storedResults.find(({ memberId }) => memberId === member.id) ??
      SessionResult.build({
        ...classAttributes,
        memberId: member.id,
        zoneMaxHr: getEffectiveMaxHr(member, classSession.startAt),
        rank: null,
        riders: 0,
      }),
  );
}

async function selectStaleResults(results, { classId, correctedMemberIds }, transaction) {
  const computedMemberIds = results.filter((result) => !result.isNewRecord).map(({ memberId }) => memberId);
  const uploadedMemberIds = await findMemberIdsWithSampleRows(classId, computedMemberIds, transaction);
  const changedMemberIds = new Set([...correctedMemberIds, ...uploadedMemberIds]);
  return results.filter((result) => result.isNewRecord || changedMemberIds.has(result.memberId));
}

/** Folds the riders' sample rows into their series, saves those, and sets the totals that follow from them. */
async function recomputeRides(results, classSession, transaction) {
  const classId = classSession.id;
  const memberIds = results.map(({ memberId }) => memberId);
  const classTotals = await PublishedTotals.findAll({ where: { classId, memberId: memberIds }, transaction });
  const sampleRowsByMemberId = await extractSampleRows(classId, memberIds, transaction);
  for (const result of results) {
    const storedSeries = result.isNewRecord ? EMPTY_SERIES : await findRideSeries(result.id, { transaction });
    const series = mergeSampleRows(storedSeries, sampleRowsByMemberId.get(result.memberId));
    await saveRideSeries(result.id, series, transaction);
    result.set(
      computeRideTotals({
        series,
        publishedTotals: classTotals.find(({ memberId }) => memberId === result.memberId),
        plannedDurationMin: classSession.durationMin,
        zoneMaxHr: result.zoneMaxHr,
      }),
    );
  }
}

async function saveResults(results, transaction) {
  const newRows = results.filter((result) => result.isNewRecord).map((result) => result.get());
  await SessionResult.bulkCreate(newRows, { returning: false, transaction });
  for (const result of results.filter(({ isNewRecord }) => !isNewRecord)) await result.save({ transaction });
}

/**
 * Brings the results of a finished class up to date, with their ranks, personal bests and milestones. Idempotent.
 * It reads the series only of riders who are new, have sample rows, or are among `correctedMemberIds`.
 * The caller holds the class's exclusive lock.
 */
export async function computeResults(classSession, transaction, { correctedMemberIds = [] } = {}) {
  const classId = classSession.id;
  const riders = await lockRiders(classId, transaction);
  const results = await findOrBuildResults(classSession, riders, transaction);
  const staleResults = await selectStaleResults(results, { classId, correctedMemberIds }, transaction);
  if (staleResults.length === 0) return;

  for (let index = 0; index < staleResults.length; index += RIDERS_PER_CHUNK) {
    await recomputeRides(staleResults.slice(index, index + RIDERS_PER_CHUNK), classSession, transaction);
  }
  assignRanks(results, classSession);
  await saveResults(results, transaction);
  await Booking.update({ status: 'attended' }, { where: { classId, status: 'checkedIn' }, transaction });
  const recomputedMemberIds = staleResults.map(({ memberId }) => memberId);
  await updateMilestones(recomputedMemberIds, transaction);
}
