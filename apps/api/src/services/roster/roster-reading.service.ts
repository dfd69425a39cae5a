import { firstNotes, type RosterChoices } from "@nurse-call/models";
import { mapInSlices } from "../../lib/pacing";
import { invalid } from "../../rules/refusal";
import type { RosterFile } from "../../rules/roster/roster-file";
import {
  ROSTER_COLUMNS,
  rosterRowReader,
} from "../../rules/roster/roster-rows.rules";
import { provenOrder, readDate } from "../../rules/roster/typed-dates";
import { groupBy, union } from "../../rules/sets";
import { read, type Context } from "../engine/context";
import { readTable } from "../table/table.service";

/** Reads a file as the lead's choices say. It changes nothing. */
export async function readRosterFile(
  context: Context,
  file: Uint8Array,
  choices: RosterChoices
): Promise<RosterFile> {
  const rows = await readTable(file, ROSTER_COLUMNS);
  if (rows.length === 0) throw invalid("file", "file.no_rows");
  const { directory } = (await read(context)).world;
  const dates = union(rows.map(({ cells }) => cells.date));
  const order =
    choices.dateOrder ?? provenOrder(await mapInSlices(dates, readDate));

  const lines = await mapInSlices(rows, rosterRowReader(directory, order));
  const problems = lines.filter((line) => "phrase" in line);
  const entries = lines.filter((line) => "userId" in line);
  const needsOrder = problems.some(
    ({ phrase }) => phrase.code === "roster_row.date.ambiguous"
  );
  return {
    rowCount: rows.length,
    entries,
    scope: {
      assignments: [...groupBy(entries, (one) => one.assignmentId)].map(
        ([assignmentId, own]) => ({
          assignmentId,
          dates: union(own.map(({ date }) => date)),
        })
      ),
      userIds: union(entries.map(({ userId }) => userId)),
      daysOff: [],
    },
    problems,
    leftOut: [],
    reading: {
      layout: "list",
      sheets: [],
      columns: [],
      dateOrder: needsOrder || order ? { value: order ?? null } : null,
      month: null,
      matches: [],
      faults: firstNotes(problems, ({ phrase }) => phrase),
      warnings: { count: 0, items: [] },
    },
    answers: [],
  };
}
