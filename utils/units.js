// The server stores metric values. `units` is the member's 'metric' or 'imperial'.
const KM_PER_MILE = 1.609344;
const KG_PER_POUND = 0.45359237;

export const UNIT_LABELS = {
  metric: { speed: 'km/h', distance: 'km', weight: 'kg' },
  imperial: { speed: 'mph', distance: 'mi', weight: 'lb' },
};

const getKgPerUnit = (units) => (units === 'imperial' ? KG_PER_POUND : 1);

/** Returns kilometres or miles, and null for a missing distance. */
export function convertDistance(distanceKm, units) {
  if (distanceKm == null) return null;
  return units === 'imperial' ? distanceKm / KM_PER_MILE : distanceKm;
}

/** Returns km/h or mph, and null for a missing speed. */
export function convertSpeed(speedKmh, units) {
  return convertDistance(speedKmh, units);
}

/** Returns kilograms or pounds to one decimal, and null for a missing weight. */
export function convertWeight(weightKg, units) {
  if (weightKg == null) return null;
  return Math.round((weightKg / getKgPerUnit(units)) * 10) / 10;
}

/**
 * Returns the kilograms to store for a typed `weight`. A value that equals the displayed
 * `storedWeightKg` keeps it, so that saving an unedited form never changes the weight.
 */
export function convertWeightToKg(weight, units, storedWeightKg = null) {
  if (weight == null) return null;
  if (weight === convertWeight(storedWeightKg, units)) return storedWeightKg;
  // Two decimals resolve 0.022 lb, so every pound value with one decimal converts back unchanged.
  return Math.round(weight * getKgPerUnit(units) * 100) / 100;
}

/** Converts a range in kilograms, rounded inwards to one decimal so that both bounds are valid input. */
export function convertWeightRange({ minKg, maxKg }, units) {
  const kgPerUnit = getKgPerUnit(units);
  return { min: Math.ceil((minKg / kgPerUnit) * 10) / 10, max: Math.floor((maxKg / kgPerUnit) * 10) / 10 };
}
