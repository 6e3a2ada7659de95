import { z } from 'zod';

import { normalizeNumberText } from '../../utils/normalizeNumberText';
import { convertWeight, convertWeightRange, convertWeightToKg, UNIT_LABELS } from '../../utils/units';
import { birthYearSchema, maxHrSchema, weightKgSchema } from '../generated/schemas';
import { displayNameField, fullNameField } from './fields';

const INTEGER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^\d+(\.\d*)?$/;

const parseNumber = (text) => (text === '' ? null : Number(text));

/** Empty text is null. Other text, which may end in `unit`, must match `pattern` and lie within `min` and `max`. */
function createOptionalNumberField({ pattern, unit, min, max, message }) {
  const isInRange = (value) => value >= min && value <= max;
  return z
    .string()
    .transform((text) => normalizeNumberText(text, unit))
    .refine((text) => text === '' || (pattern.test(text) && isInRange(parseNumber(text))), message)
    .transform(parseNumber);
}

function createWeightField({ units, weightKg }) {
  const range = convertWeightRange({ minKg: weightKgSchema.minValue, maxKg: weightKgSchema.maxValue }, units);
  // The range is rounded inwards, and a stored 30 kg is displayed just outside it, as 66.1 lb.
  const storedWeight = convertWeight(weightKg, units);
  return createOptionalNumberField({
    pattern: DECIMAL_PATTERN,
    unit: UNIT_LABELS[units].weight,
    min: Math.min(range.min, storedWeight ?? range.min),
    max: Math.max(range.max, storedWeight ?? range.max),
    message: `Weight must be between ${range.min} and ${range.max} ${UNIT_LABELS[units].weight}.`,
  }).transform((weight) => convertWeightToKg(weight, units, weightKg));
}

function createBirthYearField({ latestBirthYear }) {
  return createOptionalNumberField({
    pattern: INTEGER_PATTERN,
    min: birthYearSchema.minValue,
    max: latestBirthYear,
    message: `Birth year must be between ${birthYearSchema.minValue} and ${latestBirthYear}.`,
  });
}

const maxHrField = createOptionalNumberField({
  pattern: INTEGER_PATTERN,
  unit: 'bpm',
  min: maxHrSchema.minValue,
  max: maxHrSchema.maxValue,
  message: `Max heart rate must be between ${maxHrSchema.minValue} and ${maxHrSchema.maxValue} bpm.`,
});

/** The `weightKg` field is typed in the member's units and parsed to kilograms. */
export function createProfileFormSchema(member) {
  return z.object({
    fullName: fullNameField,
    displayName: displayNameField,
    weightKg: createWeightField(member),
    birthYear: createBirthYearField(member),
    maxHr: maxHrField,
  });
}

export function createFirstRunFormSchema(member) {
  return z.object({ units: z.string(), birthYear: createBirthYearField(member) });
}

/** Returns the text that each profile field starts with. */
export function getProfileFormValues({ fullName, displayName, weightKg, units, birthYear, maxHr }) {
  return {
    fullName,
    displayName,
    weightKg: String(convertWeight(weightKg, units) ?? ''),
    birthYear: String(birthYear ?? ''),
    maxHr: String(maxHr ?? ''),
  };
}

/** Returns the parsed `values` that differ from `member`, so that a save overwrites no other field. */
export function getProfileChanges(values, member) {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== member[name]));
}
