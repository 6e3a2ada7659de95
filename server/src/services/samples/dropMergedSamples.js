import { SessionResult } from '../../models/index.js';
import { findRideSeries } from '../results/rideSeries.js';

/** Omits the studio samples whose second is already in a result's series, where no primary key detects a duplicate. */
export async function dropMergedSamples(classId, samples, transaction) {
  const memberIds = [...new Set(samples.map(({ memberId }) => memberId))];
  const results = await SessionResult.findAll({
    attributes: ['id', 'memberId'],
    where: { classId, memberId: memberIds },
    transaction,
  });
  const energyByMemberId = new Map();
  for (const { id, memberId } of results) {
    const { energy } = await findRideSeries(id, { attributes: ['energy'], transaction });
    energyByMemberId.set(memberId, energy);
  }
  return samples.filter(({ memberId, t }) => typeof energyByMemberId.get(memberId)?.[t] !== 'number');
}
