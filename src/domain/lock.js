export const RELOCK_DELAY_MS = 60000;

// The network can correct the tablet's clock by a little at any time.
const CLOCK_TOLERANCE_MS = 2000;

/**
 * Decides from two readings `{wallTime, monotonicTime}`. The user can set the wall clock, and the
 * monotonic clock stops while an Android tablet sleeps, so either one can lock the matter, and so
 * does a wall clock that was set back.
 */
export function isRelockDue(start, end) {
  const wallMs = end.wallTime - start.wallTime;
  const monotonicMs = end.monotonicTime - start.monotonicTime;
  return (
    Math.max(wallMs, monotonicMs) >= RELOCK_DELAY_MS ||
    wallMs < monotonicMs - CLOCK_TOLERANCE_MS
  );
}
