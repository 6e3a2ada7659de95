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

/** Folds the rider's sample rows into the ride's series, and saves the series and the totals that follow from it. */
async function recomputeRide(result, { classSession, publishedTotals }, transaction) {
  const storedSeries = result.isNewRecord ? EMPTY_SERIES : await findRideSeries(result.id, { transaction });
  const sampleRows = await extractSampleRows(result.classId, result.memberId, transaction);
  const series = mergeSampleRows(storedSeries, sampleRows);
  const totals = computeRideTotals({
    series,
    publishedTotals,
    plannedDurationMin: classSession.durationMin,
    zoneMaxHr: result.zoneMaxHr,
  });
  await result.set(totals).save({ transaction });
  await saveRideSeries(result.id, series, transaction);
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

  const classTotals = await PublishedTotals.findAll({ where: { classId }, transaction });
  // One rider at a time, so that memory stays flat and other requests run in between.
  for (const result of staleResults) {
    const publishedTotals = classTotals.find(({ memberId }) => memberId === result.memberId);
    await recomputeRide(result, { classSession, publishedTotals }, transaction);
  }

  assignRanks(results, classSession);
  for (const result of results) await result.save({ transaction });
  await Booking.update({ status: 'attended' }, { where: { classId, status: 'checkedIn' }, transaction });
  const recomputedMemberIds = staleResults.map(({ memberId }) => memberId);
  await updateMilestones(recomputedMemberIds, transaction);
}
