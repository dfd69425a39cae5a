import { overlapOf, type RosterDifference } from "@nurse-call/models";
import { addTo, groupBy } from "../sets";
import type { NewRosterEntry, RosterEntryRecord } from "./roster-entry-record";
import {
  hasSameHours,
  isSameShift,
  postKey,
  sharesMost,
} from "./roster-entry.rules";
import type { RosterFileScope, RosterLine } from "./roster-file";

export interface Difference {
  kind: RosterDifference["kind"];
  entry: RosterEntryRecord;
  /** Its new hours, who takes it over, or where the file has its person instead. */
  lines: RosterLine[];
}

const exactKey = (one: NewRosterEntry) =>
  `${postKey(one)} ${one.startsAt} ${one.endsAt}`;

/** Compares a file with the plan. Give `note` every entry, then `add` every line, then ask `differenceOf` each entry. */
export function rosterComparer(scope: RosterFileScope, now: number) {
  const planned = new Set<string>();
  const plannedByPost = new Map<string, RosterEntryRecord[]>();
  const confirmed = new Set<string>();
  const unplannedByPost = new Map<string, RosterLine[]>();
  const newByDay = new Map<string, RosterLine[]>();
  const shiftsInFile = new Set<string>();
  const paired = new Set<RosterLine>();
  const named = new Set(scope.userIds);
  const daysOff = new Set(
    scope.daysOff.map((one) => `${one.userId} ${one.date}`)
  );
  const datesOf = new Map(
    scope.assignments.map((one) => [one.assignmentId, new Set(one.dates)])
  );
  const linesByPlace = new Map<string, RosterLine[]>();

  function note(entry: RosterEntryRecord): void {
    planned.add(exactKey(entry));
    addTo(plannedByPost, postKey(entry), entry);
  }

  function add(line: RosterLine): void {
    shiftsInFile.add(`${line.assignmentId} ${line.shiftId}`);
    addTo(linesByPlace, `${line.assignmentId} ${line.date}`, line);
    const key = exactKey(line);
    const isRepeat = confirmed.has(key);
    confirmed.add(key);
    if (isRepeat || planned.has(key)) return;
    addTo(unplannedByPost, postKey(line), line);
    const own = plannedByPost.get(postKey(line));
    if (!own?.some((entry) => sharesMost(line, entry)))
      addTo(newByDay, line.date, line);
  }

  /** A file of nights says nothing of the day staff. */
  function speaksFor(entry: RosterEntryRecord): boolean {
    const { assignmentId, date, shiftId, userId } = entry;
    if (!datesOf.get(assignmentId)?.has(date)) return false;
    return (
      named.has(userId) ||
      (shiftId !== null && shiftsInFile.has(`${assignmentId} ${shiftId}`)) ||
      (linesByPlace.get(`${assignmentId} ${date}`) ?? []).some((line) =>
        sharesMost(line, entry)
      )
    );
  }

  function removalOf(entry: RosterEntryRecord): Difference | undefined {
    if (daysOff.has(`${entry.userId} ${entry.date}`))
      return { kind: "day_off", entry, lines: [] };
    if (!speaksFor(entry)) return undefined;
    const fresh = newByDay.get(entry.date) ?? [];
    const own = fresh.filter(({ userId }) => userId === entry.userId);
    if (own.length > 0) return { kind: "moved", entry, lines: own };
    const lines = fresh.filter(
      (line) =>
        line.assignmentId === entry.assignmentId && isSameShift(line, entry)
    );
    return { kind: lines.length > 0 ? "swapped" : "missing", entry, lines };
  }

  function differenceOf(entry: RosterEntryRecord): Difference | undefined {
    if (entry.endsAt <= now || confirmed.has(exactKey(entry))) return undefined;
    const lines = (unplannedByPost.get(postKey(entry)) ?? [])
      .filter((line) => !paired.has(line) && sharesMost(line, entry))
      .sort((a, b) => overlapOf(b, entry) - overlapOf(a, entry));
    const [line] = lines;
    if (!line) return removalOf(entry);
    for (const one of lines) paired.add(one);
    // Someone who was put on a shift part-way through it has the hours that are left.
    const left = ({ startsAt, endsAt }: NewRosterEntry) => ({
      startsAt: Math.max(startsAt, now),
      endsAt,
    });
    return hasSameHours(left(line), left(entry))
      ? undefined
      : { kind: "hours", entry, lines };
  }

  return { note, add, differenceOf };
}

/**
 * Pairs each removal with whoever the file adds in its place, who takes over its rooms as they stand.
 * A shift that is under way is never taken off with nobody in its place: a lead has put her there
 * since the file was written, or the file's own person has left.
 */
export function withSuccessors(
  differences: Difference[],
  added: RosterLine[],
  now: number
): (Difference & { successor?: RosterLine })[] {
  if (differences.length === 0) return [];
  const placeOf = (one: RosterLine | RosterEntryRecord) =>
    `${one.assignmentId} ${one.date}`;
  const arriving = groupBy(added, placeOf);
  const taken = new Set<RosterLine>();
  return differences.flatMap((difference) => {
    const { kind, entry } = difference;
    if (kind === "hours") return [difference];
    const successor = arriving
      .get(placeOf(entry))
      ?.find((line) => !taken.has(line) && isSameShift(line, entry));
    if (successor) taken.add(successor);
    return successor || entry.startsAt > now
      ? [{ ...difference, successor }]
      : [];
  });
}
