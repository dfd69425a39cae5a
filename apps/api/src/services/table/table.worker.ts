import { MAX_IMPORT_ROWS, phrase, type Phrase } from "@nurse-call/models";
import { parentPort, workerData } from "node:worker_threads";
import { Refusal, type RefusalStatus } from "../../rules/refusal";
import { chunked } from "../../rules/sets";
import {
  countColumns,
  rowsUnderHeader,
  type Columns,
} from "../../rules/table/table.rules";
import { readGrids } from "./grids";

export interface TableJob {
  bytes: Uint8Array;
  columns: Columns;
}

/** Rows cross as pieces of JSON, which the main thread can take in one at a time. */
export type TableAnswer =
  | { pieces: string[] }
  | { status: RefusalStatus; code: string; phrase: Phrase };

async function answer({ bytes, columns }: TableJob): Promise<TableAnswer> {
  try {
    const grids = await readGrids(bytes, (row) => countColumns(row, columns));
    const rows = rowsUnderHeader(grids, columns);
    if (rows.length > MAX_IMPORT_ROWS)
      throw new Refusal(
        413,
        "too_large",
        phrase("file.too_many_rows", { count: MAX_IMPORT_ROWS })
      );
    return { pieces: chunked(rows, 1000).map((some) => JSON.stringify(some)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, code: error.code, phrase: error.phrase };
  }
}

void answer(workerData as TableJob).then((result) =>
  parentPort?.postMessage(result)
);
