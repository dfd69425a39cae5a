import { HOUR_MS } from "@nurse-call/models";
import type { Logger } from "pino";

const EVERY_MS = HOUR_MS;

type Chore = (signal: AbortSignal) => void | Promise<void>;

type Chores = Record<string, Chore>;

/** Runs the chores in the background, one at a time. What it returns stops them. */
export function keepHouse(
  log: Logger,
  { atStart, hourly }: Record<"atStart" | "hourly", Chores>
): () => Promise<void> {
  const stopping = new AbortController();
  const runAll = async (chores: Chores) => {
    for (const [chore, run] of Object.entries(chores)) {
      try {
        await run(stopping.signal);
      } catch (error) {
        log.error({ err: error, chore }, "A chore failed");
      }
    }
  };
  let running = runAll(atStart);
  const timer = setInterval(() => {
    running = running.then(() => runAll(hourly));
  }, EVERY_MS);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return running;
  };
}
