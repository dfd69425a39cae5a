import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

export type Cancel = () => void;

export interface Clock {
  now(): number;
  /** Calls back once, at `time` or soon after. */
  at(time: number, callback: () => void): Cancel;
}

/** The server's one source of time, so that tests can move it. Its own time can be set, and so can step. */
export interface MachineClock extends Clock {
  /** Counts from the machine's boot, and never steps. */
  steady: Clock;
  /** Processes with the same one read the same steady clock. */
  bootId: string;
}

// Node fires a longer timeout at once.
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

function clockReading(now: () => number): Clock {
  return {
    now,
    at(time, callback) {
      const timer = setTimeout(
        callback,
        Math.min(Math.max(0, time - now()), LONGEST_TIMEOUT_MS)
      );
      return () => clearTimeout(timer);
    },
  };
}

/** Only Linux says. Elsewhere each process counts as a new boot. */
function readBootId(): string {
  try {
    return readFileSync("/proc/sys/kernel/random/boot_id", "utf8").trim();
  } catch {
    return randomUUID();
  }
}

export const systemClock: MachineClock = {
  ...clockReading(() => Date.now()),
  steady: clockReading(() => Number(process.hrtime.bigint() / 1_000_000n)),
  bootId: readBootId(),
};
