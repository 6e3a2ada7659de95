const BUCKET_SECONDS = 4;
// Keeps an easy warm-up from filling the whole height.
const MIN_SCALE_W = 100;

// The buckets are aligned to the class's clock, so the curve scrolls without changing shape.
function averageBuckets(readings) {
  const buckets = new Map();
  for (const { t, powerW } of readings) {
    const bucketIndex = Math.floor(t / BUCKET_SECONDS);
    const { sum = 0, count = 0 } = buckets.get(bucketIndex) ?? {};
    buckets.set(bucketIndex, { t, sum: sum + powerW, count: count + 1 });
  }
  return [...buckets.values()].map(({ t, sum, count }) => ({ t, powerW: sum / count }));
}

/**
 * Returns the SVG paths `{ line, area }` of `readings`, each `{ t, powerW }`, in a `width` by `height` box
 * whose right edge is the latest reading. Returns null while there are too few readings for a line.
 */
export function buildPowerTrace(readings, { width, height, topInset }) {
  const points = averageBuckets(readings);
  if (points.length < 2) return null;

  const lastT = points[points.length - 1].t;
  const spanSeconds = lastT - points[0].t;
  const scaleW = Math.max(MIN_SCALE_W, ...points.map(({ powerW }) => powerW));
  const coordinates = points.map(({ t, powerW }) => {
    const x = width * (1 - (lastT - t) / spanSeconds);
    const y = height - (height - topInset) * (powerW / scaleW);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const line = `M${coordinates.join('L')}`;
  return { line, area: `${line}V${height}H0Z` };
}
