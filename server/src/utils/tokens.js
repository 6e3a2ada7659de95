import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits. The base64url alphabet is valid in a WebSocket subprotocol and in a URL. */
export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** A fast hash suffices because a token, unlike a password, cannot be guessed. */
export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}
