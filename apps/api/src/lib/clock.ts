export type Cancel = () => void;

/** The server's one source of time, so that tests can move it. */
export interface Clock {
  now(): number;
  /** Calls back once, at `time` or soon after. */
  at(time: number, callback: () => void): Cancel;
}

// Node fires a longer timeout at once.
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  now: () => Date.now(),
  at(time, callback) {
    const timer = setTimeout(
      callback,
      Math.min(Math.max(0, time - Date.now()), LONGEST_TIMEOUT_MS)
    );
    return () => clearTimeout(timer);
  },
};
