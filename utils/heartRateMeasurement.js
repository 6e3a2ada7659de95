const UINT16_FORMAT_FLAG = 0x01;
const MIN_BPM = 25;
const MAX_BPM = 250;

/**
 * Decodes a Bluetooth Heart Rate Measurement (characteristic 0x2A37): flags, then the heart rate as
 * uint8 or little-endian uint16. The sensor-contact flags are ignored because real straps misreport them.
 *
 * @param {Uint8Array} bytes
 * @returns {number | null} bpm, or null for a truncated packet or an implausible value (straps send 0 for "none")
 */
export function parseHeartRateMeasurement(bytes) {
  const isUint16 = (bytes[0] & UINT16_FORMAT_FLAG) !== 0;
  if (bytes.length < (isUint16 ? 3 : 2)) return null;
  const bpm = isUint16 ? bytes[1] | (bytes[2] << 8) : bytes[1];
  return bpm >= MIN_BPM && bpm <= MAX_BPM ? bpm : null;
}
