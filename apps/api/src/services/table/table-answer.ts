import { MAX_IMPORT_ROWS, phrase, type Phrase } from "@nurse-call/models";
import { parentPort } from "node:worker_threads";
import { Refusal, type RefusalStatus } from "../../rules/refusal";
import { chunked } from "../../rules/sets";

export interface Table<Row, Summary> {
  rows: Row[];
  summary: Summary;
}

/** Rows cross as pieces of JSON, which the main thread can take in one at a time. */
export type TableAnswer =
  | { pieces: string[]; summary: unknown }
  | { status: RefusalStatus; code: string; phrase: Phrase };

type Reading = Promise<Table<unknown, unknown>>;

async function answerOf(reading: Reading): Promise<TableAnswer> {
  try {
    const { rows, summary } = await reading;
    if (rows.length > MAX_IMPORT_ROWS)
      throw new Refusal(
        413,
        "too_large",
        phrase("file.too_many_rows", { count: MAX_IMPORT_ROWS })
      );
    const pieces = chunked(rows, 1000).map((some) => JSON.stringify(some));
    return { pieces, summary };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, code: error.code, phrase: error.phrase };
  }
}

/** In a worker: sends what was read, or the refusal, to `readOnThread`. */
export function answerWith(reading: Reading): void {
  void answerOf(reading).then((answer) => parentPort?.postMessage(answer));
}
