import {
  firstNotes,
  phrase,
  siteClock,
  siteDate,
  type RosterChoices,
  type rosterImportResultSchema,
  type RowNotes,
} from "@nurse-call/models";
import type { z } from "zod";
import type { Directory } from "../../rules/engine/directory";
import type { RosterLine } from "../../rules/roster/roster-file";
import { read, type Context } from "../engine/context";
import { readRosterFile, rememberAnswers } from "./roster-reading.service";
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

const joined = (first: RowNotes, second: RowNotes): RowNotes => ({
  count: first.count + second.count,
  items: [...first.items, ...second.items],
});

/** Checks a whole file, and with `save` and no problem in it, rosters what is new. */
export async function importRoster(
  context: Context,
  file: Uint8Array,
  { save, choices }: { save: boolean; choices: RosterChoices }
): Promise<z.input<typeof rosterImportResultSchema>> {
  const { rowCount, entries, problems, leftOut, reading, answers } =
    await readRosterFile(context, file, choices);
  const scope = await read(context);
  const { directory } = scope.world;
  const judged = await judgeEntries(scope, entries);
  const added = judged.filter(({ fate }) => fate === "added");
  const skipped = judged.filter(
    ({ fate }) => fate !== "added" && fate !== "unchanged"
  );

  const saved = save && problems.length === 0;
  if (saved) await rememberAnswers(context, answers);
  if (saved)
    await rosterAll(
      context,
      added.map(({ entry }) => entry),
      {
        action: "imported",
        details: { rows: rowCount, added: added.length },
      }
    );
  return {
    saved,
    added: added.length,
    unchanged: judged.length - added.length - skipped.length,
    problems: firstNotes(problems, (problem) => problem.phrase),
    skipped: joined(
      describe(skipped, directory),
      firstNotes(leftOut, (note) => note.phrase)
    ),
    sample: describe(added, directory),
    needsDateOrder: reading.dateOrder?.value === null,
    reading,
  };
}
