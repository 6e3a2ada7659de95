import { parse } from 'csv-parse/sync';

const COLUMN_NAMES = ['t', 'powerW', 'hr', 'cadenceRpm', 'speedKmh', 'distanceKm'];
const MAX_VALID_POWER_W = 2500;
// Only these columns reach 1,000.
const THOUSANDS_COLUMN_NAMES = ['t', 'powerW'];
const AMBIGUOUS_NUMBER = /^[1-9][.,]\d{3}$/;

function parseCell(text, columnName, lineNumber) {
  if (text === '' && columnName !== 't') return null;
  if (THOUSANDS_COLUMN_NAMES.includes(columnName) && AMBIGUOUS_NUMBER.test(text)) {
    throw new Error(`Line ${lineNumber}: ${columnName} must have no thousands separator, but is "${text}"`);
  }
  const value = text === '' ? NaN : Number(text.replace(',', '.'));
  if (!Number.isFinite(value))
    throw new Error(`Line ${lineNumber}: ${columnName} must be a number, but is "${text}"`);
  return value;
}

function parseHeader(header) {
  const names = header.map((text) => COLUMN_NAMES.find((name) => name.toLowerCase() === text.toLowerCase()));
  const missingNames = COLUMN_NAMES.filter((name) => !names.includes(name));
  if (missingNames.length > 0)
    throw new Error(`The first row must name the columns ${missingNames.join(', ')}`);
  return names;
}

/**
 * Converts a ride CSV to the samples that a studio would send. Repeated seconds and impossible readings are passed
 * on for the server to handle, but only a second's first valid power adds to `energy`.
 */
export function parseRecordedRide(csvText, memberId) {
  const readings = parse(csvText, {
    columns: parseHeader,
    // Beside semicolons or tabs, a comma is a decimal separator.
    delimiter: csvText.match(/[;\t]/)?.[0] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (row, { lines }) =>
      Object.fromEntries(COLUMN_NAMES.map((name) => [name, parseCell(row[name], name, lines)])),
  });
  if (readings.length === 0) throw new Error('The ride CSV has no data rows');

  let energy = 0;
  readings.sort((first, second) => first.t - second.t);
  return readings.map((reading, index) => {
    const isRepeated = readings[index - 1]?.t === reading.t;
    if (!isRepeated && reading.powerW > 0 && reading.powerW <= MAX_VALID_POWER_W)
      energy += reading.powerW / 1000;
    return { ...reading, memberId, energy };
  });
}
