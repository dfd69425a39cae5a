import { phrase } from "@nurse-call/models";
import { Mutex } from "async-mutex";
import { once } from "node:events";
import { mapInSlices } from "../../lib/pacing";
import { startWorker } from "../../lib/worker";
import { Refusal } from "../../rules/refusal";
import type { Table, TableAnswer } from "./table-answer";

const MAX_HEAP_MEGABYTES = 768;
const GIVE_UP_AFTER_MS = 40_000;

// One file at a time, so that uploads cannot take every core or all the memory.
const turn = new Mutex();

async function askWorker(
  source: URL,
  workerData: object
): Promise<TableAnswer> {
  const worker = startWorker(source, {
    workerData,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  try {
    const signal = AbortSignal.timeout(GIVE_UP_AFTER_MS);
    return ((await once(worker, "message", { signal })) as [TableAnswer])[0];
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== "ABORT_ERR" && code !== "ERR_WORKER_OUT_OF_MEMORY")
      throw error;
    throw new Refusal(413, "too_large", phrase("file.too_large_to_read"));
  } finally {
    await worker.terminate();
  }
}

/** Has a worker read a CSV or xlsx file, so that no alert waits for it. */
export async function readOnThread<Row, Summary>(
  source: URL,
  job: object
): Promise<Table<Row, Summary>> {
  const answer = await turn.runExclusive(() => askWorker(source, job));
  if (!("pieces" in answer))
    throw new Refusal(answer.status, answer.code, answer.phrase);
  const pieces = await mapInSlices(
    answer.pieces,
    (piece) => JSON.parse(piece) as Row[]
  );
  return { rows: pieces.flat(), summary: answer.summary as Summary };
}
