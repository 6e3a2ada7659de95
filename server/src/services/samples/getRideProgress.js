import { selectRows } from '../../database/connection.js';
import { SessionResult } from '../../models/index.js';
import { findReferenceRide } from '../results/personalBests.js';
import { getRiderClass } from './getRiderClass.js';

const RECENT_POWER_SECONDS = 300;

const EMPTY_TOTALS = {
  lastT: null,
  powerSum: 0,
  powerCount: 0,
  cadenceSum: 0,
  cadenceCount: 0,
  maxPowerW: null,
  recentPower: [],
};

// One statement, so that the totals and the trace describe the same samples.
const SELECT_TOTALS = `
  SELECT t AS "lastT", power_sum AS "powerSum", power_count AS "powerCount", cadence_sum AS "cadenceSum",
    cadence_count AS "cadenceCount", max_power_w AS "maxPowerW",
    (SELECT coalesce(json_agg(json_build_object('t', sample.t, 'powerW', sample.power_w) ORDER BY sample.t), '[]')
     FROM live_samples AS sample
     WHERE sample.class_id = ride.class_id AND sample.member_id = ride.member_id
       AND sample.t > ride.t - ${RECENT_POWER_SECONDS} AND sample.power_w IS NOT NULL) AS "recentPower"
  FROM live_rides AS ride
  WHERE class_id = $classId AND member_id = $memberId`;

export async function getRideProgress({ memberId, classId }) {
  const classSession = await getRiderClass({ memberId, classId });
  const [[totals = EMPTY_TOTALS], referenceRide, result] = await Promise.all([
    selectRows(SELECT_TOTALS, { classId, memberId }),
    findReferenceRide({ memberId, classType: classSession.classType, before: classSession.startAt }),
    SessionResult.findOne({ where: { classId, memberId }, attributes: ['id'] }),
  ]);
  return { totals, referenceRide, resultId: result?.id ?? null };
}
