// A histogram is `{ [bucketSec]: count }`, where `bucketSec` is the whole-second value that stands for its bucket.
// Histograms merge by addition, which percentiles themselves do not.

const LINEAR_BUCKET_SEC = 5;
const LINEAR_LIMIT_SEC = 60;
const BUCKET_GROWTH_FACTOR = 1.08;

/** Rounds `waitSec` to its bucket: by at most 2 s up to LINEAR_LIMIT_SEC, and by less than 5% above it. */
export function getBucketSec(waitSec) {
  if (waitSec <= LINEAR_LIMIT_SEC) return Math.round(waitSec / LINEAR_BUCKET_SEC) * LINEAR_BUCKET_SEC;
  const exponent = Math.round(Math.log(waitSec / LINEAR_LIMIT_SEC) / Math.log(BUCKET_GROWTH_FACTOR));
  return Math.round(LINEAR_LIMIT_SEC * BUCKET_GROWTH_FACTOR ** exponent);
}

/** The nearest-rank `percentile` (1 to 100) in seconds, or null for an empty histogram. */
export function getPercentileSec(histogram, percentile) {
  // Integer keys enumerate in ascending order.
  const buckets = Object.entries(histogram);
  const totalCount = buckets.reduce((sum, [, count]) => sum + count, 0);
  const rank = Math.ceil((totalCount * percentile) / 100);
  let cumulativeCount = 0;
  for (const [bucketSec, count] of buckets) {
    cumulativeCount += count;
    if (cumulativeCount >= rank) return Number(bucketSec);
  }
  return null;
}
