import type { Logger } from "pino";

const EVERY_MS = 3_600_000;

type Chore = (signal: AbortSignal) => void | Promise<void>;

/** Runs each chore once an hour. What it returns stops them. */
export function keepHouse(
  log: Logger,
  chores: Record<string, Chore>
): () => Promise<void> {
  const stopping = new AbortController();
  const runAll = async () => {
    for (const [chore, run] of Object.entries(chores)) {
      try {
        await run(stopping.signal);
      } catch (error) {
        log.error({ err: error, chore }, "A chore failed");
      }
    }
  };
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running.then(runAll);
  }, EVERY_MS);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return running;
  };
}
