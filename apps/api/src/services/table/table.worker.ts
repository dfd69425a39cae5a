import { workerData } from "node:worker_threads";
import {
  countColumns,
  rowsUnderHeader,
  type Columns,
} from "../../rules/table/table.rules";
import { readGrids } from "./grids";
import { answerWith } from "./table-answer";

export interface TableJob {
  bytes: Uint8Array;
  columns: Columns;
}

async function read({ bytes, columns }: TableJob) {
  const grids = await readGrids(bytes, (row) => countColumns(row, columns));
  return { rows: rowsUnderHeader(grids, columns), summary: null };
}

answerWith(read(workerData as TableJob));
