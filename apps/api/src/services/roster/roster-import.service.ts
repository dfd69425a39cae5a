import {
  firstNotes,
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

const WHY_SKIPPED = {
  added: "",
  unchanged: "",
  past: ". This shift is already over.",
  other_times: ". They are on the roster for it with other times, which stay.",
  ended: ". They have already been on this shift, and it was ended.",
};

function describe(
  judged: Judged<RosterLine>[],
  directory: Directory
): RowNotes {
  const { timeZone } = directory.site;
  const inFileOrder = judged.toSorted((a, b) => a.entry.row - b.entry.row);
  const { count, items } = firstNotes(inFileOrder);
  return {
    count,
    items: items.map(({ entry, fate }) => {
      const { row, userId, assignmentId, startsAt, endsAt } = entry;
      const parts = [
        directory.nameOf(userId),
        directory.get("assignments", assignmentId)?.label,
        `${siteDate(startsAt, timeZone)} ${siteClock(startsAt, timeZone)}–${siteClock(endsAt, timeZone)}`,
      ];
      return { row, message: parts.join(" · ") + WHY_SKIPPED[fate] };
    }),
  };
}

/** Checks a whole file, and with `save` and no problem in it, rosters what is new. */
export async function importRoster(
  context: Context,
  file: Uint8Array,
  { save, dateOrder }: { save: boolean; dateOrder?: DateOrder }
): Promise<z.input<typeof rosterImportResultSchema>> {
  const rows = await readTable(file, ROSTER_COLUMNS);
  if (rows.length === 0)
    throw invalid("file", "That file has no rows under its header.");
  const scope = await read(context);
  const { directory } = scope.world;
  const dates = union(rows.map(({ cells }) => cells.date));
  const order = dateOrder ?? provenOrder(await mapInSlices(dates, readDate));

  const lines = await mapInSlices(rows, rosterRowReader(directory, order));
  const problems = lines.filter((line) => "message" in line);
  const judged = await judgeEntries(
    scope,
    lines.filter((line) => "userId" in line)
  );
  const added = judged.filter(({ fate }) => fate === "added");
  const skipped = judged.filter(({ fate }) => WHY_SKIPPED[fate] !== "");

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
    problems: firstNotes(problems),
    skipped: describe(skipped, directory),
    sample: describe(added, directory),
    needsDateOrder: problems.some((problem) => problem.needsDateOrder),
  };
}
