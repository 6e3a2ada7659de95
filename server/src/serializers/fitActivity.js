import { FitWriter } from '@markw65/fit-file-writer';
import { formatInTimeZone } from 'date-fns-tz';
import { combineReadings } from '../services/results/rideSeries.js';

// FIT stores calories as a uint16 whose highest value means "invalid".
const MAX_FIT_CALORIES = 65_534;
const INDOOR_CYCLING = { sport: 'cycling', sub_sport: 'indoor_cycling' };

// The writer omits a field whose value is null.

function convertToMetres(distanceKm) {
  return distanceKm === null ? null : distanceKm * 1000;
}

function convertToMetresPerSecond(speedKmh) {
  return speedKmh === null ? null : speedKmh / 3.6;
}

// date-fns-tz's getTimezoneOffset reads its date as a local time, and so errs for hours around a clock change.
function getLocalTime(instant, timezone) {
  return new Date(formatInTimeZone(instant, timezone, "yyyy-MM-dd'T'HH:mm:ss.SSS'Z'"));
}

/** Returns the record fields of each second that has a sample. */
function listSampleRecords(series) {
  const { powerW, hr } = combineReadings(series);
  const records = [];
  let distanceKm = null;
  for (let t = 0; t < hr.length; t += 1) {
    if ((series.energy[t] ?? hr[t]) === null) continue;
    // Importers expect a distance that never falls, even when the bike's counter resets.
    const distanceReading = series.distanceKm[t] ?? null;
    if (distanceReading !== null) distanceKm = Math.max(distanceKm ?? 0, distanceReading);
    records.push({
      t,
      power: powerW[t],
      heart_rate: hr[t],
      cadence: series.cadenceRpm[t] ?? null,
      speed: convertToMetresPerSecond(series.speedKmh[t] ?? null),
      distance: convertToMetres(distanceKm),
    });
  }
  return records;
}

/** An activity must have records, so a ride without samples gets one for its first and its last second. */
function listRecords(result, series) {
  const records = listSampleRecords(series);
  if (records.length > 0) return records;
  return [
    { t: 0, distance: result.distanceKm === null ? null : 0 },
    { t: result.durationMin * 60 - 1, distance: convertToMetres(result.distanceKm) },
  ];
}

/** Returns the fields that the lap and the session share. */
function getSummaryFields(result, { startTime, endTime }) {
  return {
    ...INDOOR_CYCLING,
    message_index: { value: 0 },
    timestamp: endTime,
    start_time: startTime,
    event_type: 'stop',
    total_elapsed_time: endTime - startTime,
    total_timer_time: endTime - startTime,
    total_distance: convertToMetres(result.distanceKm),
    total_work: Math.round(result.energy * 1000),
    total_calories: Math.min(Math.round(result.calories), MAX_FIT_CALORIES),
    avg_power: result.avgPowerW,
    max_power: result.maxPowerW,
    avg_cadence: result.avgCadenceRpm,
    avg_heart_rate: result.avgHr,
    max_heart_rate: result.maxHr,
  };
}

/** Encodes what getRideForExport returns as a FIT activity file. */
export function encodeFitActivity({ result, series }) {
  const writer = new FitWriter({ noCompressedTimestamps: true });
  const { startedAt } = result.classSession;
  const records = listRecords(result, series);
  const classStartTime = writer.time(startedAt);
  const startTime = classStartTime + records[0].t;
  const endTime = classStartTime + records.at(-1).t + 1;
  const summaryFields = getSummaryFields(result, { startTime, endTime });

  writer.writeMessage('file_id', {
    type: 'activity',
    manufacturer: 'development',
    product: 0,
    // Importers detect a repeated upload by the file's id, so it is the same for each export of a ride.
    serial_number: Number.parseInt(result.id.slice(0, 7), 16) + 1,
    time_created: startTime,
  });
  writer.writeMessage('event', { timestamp: startTime, event: 'timer', event_type: 'start' });
  for (const { t, ...fields } of records) {
    writer.writeMessage('record', { timestamp: classStartTime + t, ...fields });
  }
  writer.writeMessage('event', { timestamp: endTime, event: 'timer', event_type: 'stop_all' });
  writer.writeMessage('lap', { ...summaryFields, event: 'lap' });
  writer.writeMessage('session', { ...summaryFields, event: 'session', first_lap_index: 0, num_laps: 1 });
  writer.writeMessage('activity', {
    timestamp: endTime,
    local_timestamp: endTime + (getLocalTime(startedAt, result.studio.timezone) - startedAt) / 1000,
    total_timer_time: endTime - startTime,
    num_sessions: 1,
    type: 'manual',
    event: 'activity',
    event_type: 'stop',
  });

  const view = writer.finish();
  return Buffer.from(view.buffer, view.byteOffset, view.byteLength);
}
