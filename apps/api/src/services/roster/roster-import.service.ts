import {
  firstNotes,
  phrase,
  siteClock,
  siteDate,
  type DateOrder,
  type rosterImportResultSchema,
  type RowNotes,
} from "@nurse-call/models";
import type { z } from "zod";
import { mapInSlices } from "../../lib/pacing";
import type { Directory } from "../../rules/engine/directory";
import { invalid } from "../../rules/refusal";
import {
  ROSTER_COLUMNS,
  rosterRowReader,
  type RosterLine,
} from "../../rules/roster/roster-rows.rules";
import { provenOrder, readDate } from "../../rules/roster/typed-dates";
import { union } from "../../rules/sets";
import { read, type Context } from "../engine/context";
import { readTable } from "../table/table.service";
import { judgeEntries, rosterAll, type Judged } from "./roster-entry.service";

function describe(
  judged: Judged<RosterLine>[],
  directory: Directory
): RowNotes {
  const { timeZone } = directory.site;
  const inFileOrder = judged
    .map(({ entry, fate }) => ({ row: entry.row, entry, fate }))
    .sort((a, b) => a.row - b.row);
  return firstNotes(
    inFileOrder,
    ({ entry: { userId, assignmentId, startsAt, endsAt }, fate }) =>
      phrase(`roster_row.${fate === "unchanged" ? "added" : fate}`, {
        name: directory.person(userId).displayName,
        assignment: directory.get("assignments", assignmentId)?.label ?? "",
        date: siteDate(startsAt, timeZone),
        start: siteClock(startsAt, timeZone),
        end: siteClock(endsAt, timeZone),
      })
  );
}

/** Checks a whole file, and with `save` and no problem in it, rosters what is new. */
export async function importRoster(
  context: Context,
  file: Uint8Array,
  { save, dateOrder }: { save: boolean; dateOrder?: DateOrder }
): Promise<z.input<typeof rosterImportResultSchema>> {
  const rows = await readTable(file, ROSTER_COLUMNS);
  if (rows.length === 0) throw invalid("file", "file.no_rows");
  const scope = await read(context);
  const { directory } = scope.world;
  const dates = union(rows.map(({ cells }) => cells.date));
  const order = dateOrder ?? provenOrder(await mapInSlices(dates, readDate));

  const lines = await mapInSlices(rows, rosterRowReader(directory, order));
  const problems = lines.filter((line) => "phrase" in line);
  const judged = await judgeEntries(
    scope,
    lines.filter((line) => "userId" in line)
  );
  const added = judged.filter(({ fate }) => fate === "added");
  const skipped = judged.filter(
    ({ fate }) => fate !== "added" && fate !== "unchanged"
  );

  const saved = save && problems.length === 0;
  if (saved)
    await rosterAll(
      context,
      added.map(({ entry }) => entry),
      {
        action: "imported",
        details: { rows: rows.length, added: added.length },
      }
    );
  return {
    saved,
    added: added.length,
    unchanged: judged.length - added.length - skipped.length,
    problems: firstNotes(problems, (problem) => problem.phrase),
    skipped: describe(skipped, directory),
    sample: describe(added, directory),
    needsDateOrder: problems.some(
      (problem) => problem.phrase.code === "roster_row.date.ambiguous"
    ),
  };
}
