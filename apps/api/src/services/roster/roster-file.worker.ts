import type { RosterChoices } from "@nurse-call/models";
import { workerData } from "node:worker_threads";
import type { ColumnChoices } from "../../rules/roster/reading/roster-columns";
import {
  countMeaningful,
  readRosterSheets,
} from "../../rules/roster/reading/roster-sheets";
import {
  siteWords,
  type SiteNames,
} from "../../rules/roster/reading/roster-words";
import { readSheets } from "../table/grids";
import { answerWith } from "../table/table-answer";

export interface RosterFileJob {
  bytes: Uint8Array;
  names: SiteNames;
  choices: RosterChoices;
  /** By the header that they were made for. */
  corrections: Map<string, ColumnChoices>;
}

async function read({ bytes, names, choices, corrections }: RosterFileJob) {
  const site = siteWords(names);
  const sheets = await readSheets(bytes, (row) => countMeaningful(row, site));
  return readRosterSheets(sheets, site, choices, corrections);
}

answerWith(read(workerData as RosterFileJob));
