/**
 * Returns the studio's value when it sent one. Otherwise kcal = average W x seconds / 1000, since at about 24%
 * efficiency one kJ of work costs one kcal. `powerSum` is that product: the sum of the per-second power readings,
 * or null without any, in which case the studio's energy is the only measure of work.
 */
export function getCalories({ studioCalories, powerSum, energy }) {
  return studioCalories ?? (powerSum === null ? energy : powerSum / 1000);
}
