import { randomInt } from 'node:crypto';
import { Studio } from '../../models/index.js';
import { generateToken, hashToken } from '../../utils/tokens.js';

// Omits 0, O, 1 and I, which members confuse when typing.
const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const JOIN_CODE_LENGTH = 6;

export function generateJoinCode() {
  return Array.from(
    { length: JOIN_CODE_LENGTH },
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join('');
}

/** Returns the studio and its API key, which is stored only as a hash. */
export async function createStudio({ name, city, timezone, hasNumberedBikes }) {
  const apiKey = generateToken();
  const studio = await Studio.create({
    name,
    city,
    timezone,
    hasNumberedBikes,
    joinCode: generateJoinCode(),
    apiKeyHash: hashToken(apiKey),
  });
  return { studio, apiKey };
}
