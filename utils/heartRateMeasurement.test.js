import { parseHeartRateMeasurement } from './heartRateMeasurement';

describe('parseHeartRateMeasurement', () => {
  it.each([
    ['a uint8 value', [0x00, 147], 147],
    ['a uint16 value', [0x01, 147, 0x00], 147],
    ['a value followed by energy and an RR interval', [0x18, 98, 0x10, 0x01, 0x72, 0x02], 98],
    ['a value flagged as without skin contact', [0x04, 121], 121],
    ['the lowest plausible value', [0x00, 25], 25],
    ['the highest plausible value', [0x00, 250], 250],
  ])('reads %s', (_description, bytes, expectedBpm) => {
    expect(parseHeartRateMeasurement(Uint8Array.from(bytes))).toBe(expectedBpm);
  });

  it.each([
    ['an empty packet', []],
    ['flags without a value', [0x00]],
    ['a truncated uint16 value', [0x01, 147]],
    ['0 bpm', [0x00, 0]],
    ['24 bpm', [0x00, 24]],
    ['251 bpm', [0x00, 251]],
    ['a uint16 value with only a plausible low byte', [0x01, 147, 0x01]],
  ])('returns null for %s', (_description, bytes) => {
    expect(parseHeartRateMeasurement(Uint8Array.from(bytes))).toBeNull();
  });
});
