import { runInTransaction } from '../../database/connection.js';
import { Milestone, SessionResult } from '../../models/index.js';
import { NotFoundError } from '../../utils/errors.js';
import { lockMembers } from '../lockMembers.js';
import { findPage, readPages } from '../pagination.js';
import { findReferenceRide } from './personalBests.js';
import { computeBestEfforts, computeEnergyCurve } from './rideCurves.js';
import { combineReadings, findRideSeries } from './rideSeries.js';
import { updateMilestones } from './updateMilestones.js';

const NAME_INCLUDES = [
  { association: 'classSession', attributes: ['name', 'startedAt'] },
  { association: 'instructor', attributes: ['name'] },
];
const EXPORT_PAGE_SIZE = 100;
const EXPORT_INCLUDES = [...NAME_INCLUDES, { association: 'studio', attributes: ['name', 'timezone'] }];

async function getOwnResult({ memberId, resultId }, findOptions) {
  const result = await SessionResult.findOne({ where: { id: resultId, memberId }, ...findOptions });
  if (!result) throw new NotFoundError('Session');
  return result;
}

export function listResults({ memberId, cursor, limit }) {
  return findPage(SessionResult, {
    dateAttribute: 'date',
    cursor,
    limit,
    where: { memberId },
    include: NAME_INCLUDES,
  });
}

function findComparison({ id, memberId, classType, date, isPersonalBest }) {
  const criteria = isPersonalBest ? { before: date } : { exceptResultId: id };
  return findReferenceRide({ memberId, classType, ...criteria });
}

export async function getResultDetail({ memberId, resultId }) {
  const result = await getOwnResult({ memberId, resultId }, { include: NAME_INCLUDES });
  const [series, comparison, milestones] = await Promise.all([
    findRideSeries(result.id, { attributes: ['energy', 'powerW', 'studioHr', 'strapHr'] }),
    findComparison(result),
    Milestone.findAll({ where: { resultId: result.id }, order: ['kind', 'threshold'] }),
  ]);
  return {
    result,
    readings: combineReadings(series),
    energyCurve: computeEnergyCurve(result, series.energy),
    bestEfforts: computeBestEfforts(series.powerW),
    comparison,
    milestones,
  };
}

export function setResultExclusion({ memberId, resultId, isExcludedFromBests }) {
  return runInTransaction(async (transaction) => {
    await lockMembers([memberId], transaction);
    const result = await getOwnResult({ memberId, resultId }, { transaction });
    await result.update({ isExcludedFromBests }, { transaction });
    await updateMilestones([memberId], transaction);
  });
}

/** Returns `{ result, series }` for encodeFitActivity. */
export async function getRideForExport({ memberId, resultId }) {
  const result = await getOwnResult({ memberId, resultId }, { include: EXPORT_INCLUDES });
  return { result, series: await findRideSeries(result.id) };
}

/** Yields all of the member's results as pages of plain objects, newest first. Other requests run between pages. */
export function readResultPages(memberId) {
  return readPages(SessionResult, {
    dateAttribute: 'date',
    limit: EXPORT_PAGE_SIZE,
    where: { memberId },
    include: EXPORT_INCLUDES,
    raw: true,
    nest: true,
  });
}
