/** A gap between events that is longer than this is a break in play, not playing time. */
export const IDLE_TIMEOUT_MS = 30 * 60 * 1000;

/** Both arguments are Unix times in milliseconds. */
export function exceedsIdleTimeout(lastActivityAt: number, now: number): boolean {
  return now - lastActivityAt > IDLE_TIMEOUT_MS;
}
