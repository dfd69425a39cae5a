import type { StaffChoices } from "@nurse-call/models";
import { workerData } from "node:worker_threads";
import {
  countStaffTitles,
  staffTable,
} from "../../rules/accounts/staff-columns.rules";
import { readGrids } from "../table/grids";
import { answerWith } from "../table/table-answer";

export interface StaffListJob {
  bytes: Uint8Array;
  chosen: StaffChoices["columns"];
  roleNames: string[];
}

async function read({ bytes, chosen, roleNames }: StaffListJob) {
  const grids = await readGrids(bytes, countStaffTitles);
  const { rows, ...summary } = staffTable(grids, chosen, roleNames);
  return { rows, summary };
}

answerWith(read(workerData as StaffListJob));
