import {
  firstNotes,
  phrase,
  siteClock,
  siteDate,
  type RosterImportChoices,
  type rosterImportResultSchema,
  type RowNote,
  type RowNotes,
} from "@nurse-call/models";
import type { z } from "zod";
import type { Directory } from "../../rules/engine/directory";
import { withSuccessors } from "../../rules/roster/roster-differences.rules";
import { conflict } from "../../rules/refusal";
import type { RosterLine } from "../../rules/roster/roster-file";
import { read, type Context } from "../engine/context";
import {
  changesFor,
  describeDifferences,
  findDifferences,
  fingerprintOf,
} from "./roster-differences.service";
import { readRosterFile, rememberAnswers } from "./roster-reading.service";
import { judgeEntries, rosterAll, type Judged } from "./roster-entry.service";

function describe(
  judged: Judged<RosterLine>[],
  directory: Directory,
  others: RowNote[] = []
): RowNotes {
  const { timeZone } = directory.site;
  const wordLine = ({ entry, fate }: Judged<RosterLine>) =>
    phrase(`roster_row.${fate === "unchanged" ? "added" : fate}`, {
      name: directory.person(entry.userId).displayName,
      assignment: directory.get("assignments", entry.assignmentId)?.label ?? "",
      date: siteDate(entry.startsAt, timeZone),
      start: siteClock(entry.startsAt, timeZone),
      end: siteClock(entry.endsAt, timeZone),
    });
  const inFileOrder = judged
    .map((one) => ({ row: one.entry.row, sheet: one.entry.sheet, one }))
    .sort((a, b) => a.row - b.row);
  return firstNotes([...inFileOrder, ...others], (note) =>
    "one" in note ? wordLine(note.one) : note.phrase
  );
}

/**
 * Checks a whole file, and with `save` and no problem in it, rosters what is new. It changes or
 * removes a shift only with `apply`, and then only as its preview said.
 */
export async function importRoster(
  context: Context,
  bytes: Uint8Array,
  { save, choices }: { save: boolean; choices: RosterImportChoices }
): Promise<z.input<typeof rosterImportResultSchema>> {
  const { apply } = choices;
  const file = await readRosterFile(context, bytes, choices);
  const { problems, reading } = file;
  const scope = await read(context);
  const { directory } = scope.world;
  const found = await findDifferences(scope, file);
  const retimed = new Set(
    found.flatMap(({ kind, lines }) => (kind === "hours" ? lines : []))
  );
  const added: Judged<RosterLine>[] = [];
  const skipped: Judged<RosterLine>[] = [];
  let unchanged = 0;
  for (const judged of await judgeEntries(scope, file.entries)) {
    const { entry, fate } = judged;
    if (retimed.has(entry)) {
      if (!apply) skipped.push({ entry, fate: "other_times" });
    } else if (fate === "unchanged") unchanged++;
    else (fate === "added" ? added : skipped).push(judged);
  }

  const additions = added.map(({ entry }) => entry);
  const differences = withSuccessors(found, additions, scope.now);
  const fingerprint = await fingerprintOf(additions, differences);
  const saved = save && problems.length === 0;
  const kept = new Set(apply?.keepIds);
  const applied = differences.filter(
    ({ entry }) => (apply ?? !saved) && !kept.has(entry.id)
  );
  const changed = applied.filter(({ kind }) => kind === "hours").length;
  const removed = applied.length - changed;
  if (saved) {
    const handed = new Map(
      applied.map(({ successor, entry }) => [successor, entry.roomIds])
    );
    const changes = [
      ...additions.map((line) =>
        handed.has(line) ? { ...line, handedRoomIds: handed.get(line) } : line
      ),
      ...applied.flatMap(changesFor),
    ];
    // A repeat after a lost answer has nothing left to do, and is not refused.
    if (apply && apply.fingerprint !== fingerprint && changes.length > 0)
      throw conflict("preview_outdated", "roster_difference.outdated");
    await rememberAnswers(context, file.answers);
    await rosterAll(context, changes, {
      action: "imported",
      details: { rows: file.rowCount, added: added.length, changed, removed },
    });
  }
  return {
    saved,
    added: added.length,
    unchanged,
    problems: firstNotes(problems, (problem) => problem.phrase),
    skipped: describe(skipped, directory, file.leftOut),
    sample: describe(added, directory),
    needsDateOrder: reading.dateOrder?.value === null,
    reading,
    differences: {
      changed,
      removed,
      fingerprint,
      items: describeDifferences(differences, directory),
    },
  };
}
