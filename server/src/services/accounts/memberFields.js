import { InvalidInputError } from '../../utils/errors.js';

const MINIMUM_AGE = 13;
const NAME_LABELS = { fullName: 'Name', displayName: 'Display name' };

// Control characters, line separators, and the bidirectional controls that reorder the text around a name.
// Joiners stay allowed, since emoji sequences, Persian and Indic scripts need them.
const CONTROL_CHARACTER = /[\p{Cc}\p{Zl}\p{Zp}\u202A-\u202E\u2066-\u2069]/u;
// Hangul fillers are letters and the blank Braille pattern is a symbol, yet neither draws anything.
const VISIBLE_CHARACTER = /[^\p{Z}\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function normalizeEmail(email) {
  return email.trim().toLowerCase().normalize('NFC');
}

export function getLatestBirthYear(date) {
  return date.getUTCFullYear() - MINIMUM_AGE;
}

function getNameError(name, label) {
  if (CONTROL_CHARACTER.test(name)) return `${label} can't contain line breaks or control characters.`;
  if (!VISIBLE_CHARACTER.test(name)) return `${label} needs at least one visible character.`;
  return null;
}

/** Checks those rules for the given fields that openapi.yaml cannot express. */
export function validateMemberFields(fields) {
  const fieldErrors = {};
  for (const [fieldName, label] of Object.entries(NAME_LABELS)) {
    const nameError = fields[fieldName] !== undefined && getNameError(fields[fieldName], label);
    if (nameError) fieldErrors[fieldName] = nameError;
  }
  if (fields.email !== undefined && /[\p{Cc}\p{Cf}]/u.test(fields.email)) {
    fieldErrors.email = 'Enter a valid email address.';
  }
  const latestBirthYear = getLatestBirthYear(new Date());
  if (fields.birthYear > latestBirthYear) {
    fieldErrors.birthYear = `Birth year must be ${latestBirthYear} or earlier.`;
  }
  if (Object.keys(fieldErrors).length > 0) throw new InvalidInputError(fieldErrors);
}
