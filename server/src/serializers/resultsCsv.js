import { stringify } from 'csv-stringify/sync';

const DISTANCE_UNITS = {
  metric: { symbol: 'km', kilometres: 1 },
  imperial: { symbol: 'mi', kilometres: 1.609344 },
};
const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // Some spreadsheets also split at a semicolon or tab, which could start a formula in the middle of a name.
  quoted_match: /[;\t\r\n]/,
};

const NUMBER_LIKE_PATTERN = /^[\d(.$€£][\d\s.,:/%()eE+-]*$/;

/** A spreadsheet reads a name such as "3-2-1" or "007" as a date or a number, even in quotes. */
function formatName(name) {
  return NUMBER_LIKE_PATTERN.test(name) ? `'${name}` : name;
}

// Creating a formatter costs far more than using one, and a history has thousands of rides.
const timeFormattersByZone = new Map();

function formatTime(date, timeZone) {
  if (!timeFormattersByZone.has(timeZone)) {
    timeFormattersByZone.set(timeZone, new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone }));
  }
  return timeFormattersByZone.get(timeZone).format(date);
}

function formatDistance(distanceKm, unit) {
  return distanceKm === null ? null : Number((distanceKm / unit.kilometres).toFixed(2));
}

/** Returns `[header, getValue]` for each column. */
function listColumns(distanceUnit) {
  return [
    ['Date', (result) => result.localDate],
    ['Start time', (result) => formatTime(result.date, result.studio.timezone)],
    ['Class', (result) => formatName(result.classSession.name)],
    ['Class type', (result) => formatName(result.classType)],
    ['Instructor', (result) => formatName(result.instructor.name)],
    ['Studio', (result) => formatName(result.studio.name)],
    ['Duration (min)', (result) => result.durationMin],
    ['Energy (kJ)', (result) => result.energy],
    ['Calories (kcal)', (result) => result.calories],
    [`Distance (${distanceUnit.symbol})`, (result) => formatDistance(result.distanceKm, distanceUnit)],
    ['Average power (W)', (result) => result.avgPowerW],
    ['Max power (W)', (result) => result.maxPowerW],
    ['Average cadence (rpm)', (result) => result.avgCadenceRpm],
    ['Average heart rate (bpm)', (result) => result.avgHr],
    ['Max heart rate (bpm)', (result) => result.maxHr],
    ...[1, 2, 3, 4, 5].map((zone) => [`Zone ${zone} (s)`, (result) => result.zoneSeconds[zone - 1]]),
    ['Rank', (result) => result.rank],
    ['Riders', (result) => result.riders],
    ['Personal best', (result) => (result.isPersonalBest ? 'Yes' : 'No')],
    ['Excluded from bests', (result) => (result.isExcludedFromBests ? 'Yes' : 'No')],
  ];
}

/** @param resultPages An async iterable of arrays of results. */
export async function serializeResultsCsv(resultPages, { units }) {
  const columns = listColumns(DISTANCE_UNITS[units]);
  // Without the byte order mark Excel does not decode the file as UTF-8.
  let csv = stringify([columns.map(([header]) => header)], { ...CSV_OPTIONS, bom: true });
  for await (const results of resultPages) {
    const rows = results.map((result) => columns.map(([, getValue]) => getValue(result)));
    csv += stringify(rows, CSV_OPTIONS);
  }
  return csv;
}
