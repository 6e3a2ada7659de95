// RFC 6455, section 5.2: a final text frame, whose second byte is the length or announces a longer length field.
const FINAL_TEXT_FRAME = 0x81;
const LENGTH_16_BIT = 126;
const LENGTH_64_BIT = 127;

function getHeaderLength(payloadLength) {
  if (payloadLength < LENGTH_16_BIT) return 2;
  return payloadLength <= 0xffff ? 4 : 10;
}

/** Returns the offset after the header. */
function writeHeader(buffer, offset, payloadLength) {
  buffer[offset] = FINAL_TEXT_FRAME;
  if (payloadLength < LENGTH_16_BIT) return buffer.writeUInt8(payloadLength, offset + 1);
  if (payloadLength <= 0xffff)
    return buffer.writeUInt16BE(payloadLength, buffer.writeUInt8(LENGTH_16_BIT, offset + 1));
  return buffer.writeBigUInt64BE(BigInt(payloadLength), buffer.writeUInt8(LENGTH_64_BIT, offset + 1));
}

/** Returns one Buffer with an unmasked WebSocket frame for each of `texts`. */
export function encodeTextFrames(texts) {
  const lengths = texts.map((text) => Buffer.byteLength(text));
  const buffer = Buffer.allocUnsafe(
    lengths.reduce((sum, length) => sum + getHeaderLength(length) + length, 0),
  );
  let offset = 0;
  texts.forEach((text, index) => {
    offset = writeHeader(buffer, offset, lengths[index]);
    offset += buffer.write(text, offset);
  });
  return buffer;
}
