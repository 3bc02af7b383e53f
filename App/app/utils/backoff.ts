const INITIAL_DELAY_MS = 500;

/** Exponential backoff. The jitter spreads clients' retries after a server restart. */
export function calculateBackoffMs(
  failureCount: number,
  maxDelayMs: number,
): number {
  const delayMs = Math.min(maxDelayMs, INITIAL_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + Math.random())) / 2;
}
