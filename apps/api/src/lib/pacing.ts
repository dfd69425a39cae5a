import { Mutex } from "async-mutex";
import { performance } from "node:perf_hooks";
import {
  setImmediate as yieldToAlerts,
  setTimeout as wait,
} from "node:timers/promises";

const SLICE_MS = 4;
const LONGEST_WAIT_MS = 100;
const CALM_UTILISATION = 0.5;

/** `map` for a long list. It stops every few milliseconds, so that no alert waits for it. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndsAt = performance.now() + SLICE_MS;
  for (const item of items) {
    results.push(convert(item));
    if (performance.now() < sliceEndsAt) continue;
    await yieldToAlerts();
    sliceEndsAt = performance.now() + SLICE_MS;
  }
  return results;
}

/**
 * Runs jobs one at a time, each once the event loop has caught up. Node accepts one new connection
 * for each turn of its loop, so steady work would keep a caller queueing outside for seconds.
 */
export class PoliteQueue {
  readonly #turn = new Mutex();
  #since = performance.eventLoopUtilization();

  run<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.#turn.runExclusive(async () => {
      const giveUpAt = performance.now() + LONGEST_WAIT_MS;
      await yieldToAlerts();
      while (this.#wasBusy() && performance.now() < giveUpAt) await wait(1);
      return job();
    });
  }

  /** Since it was last asked. */
  #wasBusy(): boolean {
    const earlier = this.#since;
    this.#since = performance.eventLoopUtilization();
    return (
      performance.eventLoopUtilization(this.#since, earlier).utilization >
      CALM_UTILISATION
    );
  }
}

/** Runs `work`, which must not reject, with a rest before each run. What it returns stops it. */
export function repeat(
  restMs: number,
  work: () => Promise<void>
): () => Promise<void> {
  let running = Promise.resolve();
  let isStopped = false;
  const timer = setTimeout(() => {
    running = work().then(() => void (isStopped || timer.refresh()));
  }, restMs);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    return running;
  };
}
