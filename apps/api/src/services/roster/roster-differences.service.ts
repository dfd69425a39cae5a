import {
  addSiteDays,
  inEnglish,
  MAX_LISTED_DIFFERENCES,
  phrase,
  siteClock,
  type Period,
  type RosterDifference,
} from "@nurse-call/models";
import { createHash } from "node:crypto";
import { mapInSlices } from "../../lib/pacing";
import type { Directory } from "../../rules/engine/directory";
import {
  rosterComparer,
  type Difference,
} from "../../rules/roster/roster-differences.rules";
import type { NewRosterEntry } from "../../rules/roster/roster-entry-record";
import type { RosterFile } from "../../rules/roster/roster-file";
import { union } from "../../rules/sets";
import type { Scope } from "../engine/transaction";
import { listEntries, revisionOf } from "./roster-entry.service";

/** Where the plan has something else than the file, soonest first. It changes nothing. */
export async function findDifferences(
  scope: Scope,
  file: RosterFile
): Promise<Difference[]> {
  const dates = union(
    ...file.scope.assignments.map((one) => one.dates),
    file.scope.daysOff.map(({ date }) => date)
  ).sort();
  const [first] = dates;
  // Someone whose name was not understood would seem to have been taken out.
  if (!first || file.problems.length > 0) return [];
  const planned = await listEntries(
    scope,
    addSiteDays(first, -1),
    addSiteDays(dates.at(-1) ?? first, 1)
  );
  if (planned.length === 0) return [];
  const { note, add, differenceOf } = rosterComparer(file.scope, scope.now);
  await mapInSlices(planned, note);
  await mapInSlices(file.entries, add);
  const found = await mapInSlices(planned, differenceOf);
  return found.filter((one) => one !== undefined);
}

/** A shift that the file splits in two keeps its longer part, and the other is added. */
export function changesFor({ kind, entry, lines }: Difference) {
  const [line = null, ...rest] = kind === "hours" ? lines : [];
  return [revisionOf(entry, line), ...rest];
}

export async function fingerprintOf(
  added: NewRosterEntry[],
  differences: Difference[]
): Promise<string> {
  const hash = createHash("sha256");
  const add = (one: NewRosterEntry) =>
    hash.update(
      `${one.userId} ${one.assignmentId} ${one.startsAt} ${one.endsAt}\n`
    );
  await mapInSlices(added, add);
  await mapInSlices(differences, ({ kind, entry, lines }) => {
    hash.update(`${kind} ${entry.id} ${entry.roomIds.join()}\n`);
    [entry, ...lines].forEach(add);
  });
  return hash.digest("base64url");
}

export function describeDifferences(
  differences: Difference[],
  directory: Directory
): RosterDifference[] {
  const { timeZone } = directory.site;
  const hoursOf = ({ startsAt, endsAt }: Period) =>
    `${siteClock(startsAt, timeZone)}–${siteClock(endsAt, timeZone)}`;
  const nameOf = ({ userId }: NewRosterEntry) =>
    directory.person(userId).displayName;
  const placeOf = ({ assignmentId }: NewRosterEntry) =>
    directory.get("assignments", assignmentId)?.label ?? "";

  return differences
    .slice(0, MAX_LISTED_DIFFERENCES)
    .map(({ kind, entry, lines }) => {
      const instead = lines.map((line) => {
        if (kind === "swapped") return nameOf(line);
        return kind === "moved"
          ? `${placeOf(line)} ${hoursOf(line)}`
          : hoursOf(line);
      });
      const said = phrase(`roster_difference.${kind}`, {
        name: nameOf(entry),
        assignment: entry.label,
        date: entry.date,
        hours: hoursOf(entry),
        instead: instead.join(", "),
      });
      return {
        entryId: entry.id,
        kind,
        message: inEnglish(said),
        phrase: said,
      };
    });
}
