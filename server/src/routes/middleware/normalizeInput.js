import { UUID_PATTERN } from '../../utils/contract.js';
import { InvalidInputError } from '../../utils/errors.js';

const MAX_DEPTH = 5;
const PASSWORD_FIELDS = new Set(['password', 'currentPassword', 'newPassword']);

function normalizeString(value, fieldName) {
  // PostgreSQL's text type can store neither.
  if (value.includes('\0') || !value.isWellFormed()) {
    throw new InvalidInputError({
      [fieldName]: `${fieldName} must not contain NUL or an unpaired surrogate`,
    });
  }
  if (PASSWORD_FIELDS.has(fieldName)) return value;
  const isId = fieldName.endsWith('Id') && UUID_PATTERN.test(value);
  return isId ? value.toLowerCase() : value.trim();
}

function normalizeFields(container, depth) {
  if (depth > MAX_DEPTH)
    throw new InvalidInputError({ body: `body must not nest deeper than ${MAX_DEPTH} levels` });
  for (const fieldName of Object.keys(container)) {
    const value = container[fieldName];
    if (typeof value === 'string') container[fieldName] = normalizeString(value, fieldName);
    else if (typeof value === 'object' && value !== null) normalizeFields(value, depth + 1);
  }
}

/** Trims the body's strings, passwords excepted, and lowercases its ids, so that validation sees what is stored. */
export function normalizeInput(request, response, next) {
  if (request.url.includes('%00')) throw new InvalidInputError({ url: 'url must not contain NUL' });
  if (request.body && !Buffer.isBuffer(request.body)) normalizeFields(request.body, 0);
  next();
}

/** Runs after the OpenAPI validator, which converts "Infinity" or "1e999" to a number and then skips its range. */
export function refuseInfiniteQueryValues(request, response, next) {
  for (const [name, value] of Object.entries(request.query)) {
    if (value === Infinity || value === -Infinity)
      throw new InvalidInputError({ [name]: `${name} must be finite` });
  }
  next();
}
