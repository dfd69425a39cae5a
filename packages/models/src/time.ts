export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const LATE_AFTER_MS = 5_000;

/** Whether an action waited on a phone for longer than sending takes. */
export function wasDelayed(
  tappedAt: number | undefined,
  arrivedAt: number
): tappedAt is number {
  return tappedAt !== undefined && arrivedAt - tappedAt > LATE_AFTER_MS;
}

/** A length of time as a clock would show it, and the largest unit that it fills. */
export function durationOf(ms: number) {
  const length = Math.max(0, ms);
  const hours = Math.floor(length / HOUR_MS);
  const minutes = Math.floor((length % HOUR_MS) / MINUTE_MS);
  const seconds = Math.floor((length % MINUTE_MS) / 1_000);
  const unit = hours > 0 ? "hours" : minutes > 0 ? "minutes" : "seconds";
  return { unit, hours, minutes, seconds } as const;
}
