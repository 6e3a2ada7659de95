/** Takes what findReferenceRide returns, null included. */
export function serializeReferenceRide(referenceRide) {
  if (referenceRide === null) return null;
  const { result, energyCurve } = referenceRide;
  return {
    resultId: result.id,
    className: result.classSession.name,
    localDate: result.localDate,
    durationMin: result.durationMin,
    energy: result.energy,
    energyCurve,
  };
}
