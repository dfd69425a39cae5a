import { isTooEarlyFor, type Assignment } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { entriesOf } from "../../repositories/roster.repository";
import type {
  NewRosterEntry,
  RosterEntryRecord,
  RosterRevision,
} from "../../rules/roster/roster-entry-record";
import {
  hasSameHours,
  isSameShift,
  placer,
  withHours,
} from "../../rules/roster/roster-entry.rules";
import type { ShiftAssignmentRecord } from "../../rules/shifts/shift-assignment-record";
import {
  checkPeriod,
  isTooLong,
} from "../../rules/shifts/shift-assignment.rules";
import type { Tx } from "../engine/transaction";
import {
  applyToShiftAssignment,
  awaitEntry,
  createShiftAssignment,
  holdingOf,
  liveFor,
} from "../shifts/shift-assignment.lifecycle";
import { findEntry, saveEntry } from "./roster-entry.lifecycle";

/** It is not stored yet. */
export function draftEntry(
  tx: Tx,
  line: NewRosterEntry,
  { label, roomIds, roleIds, wardId }: Assignment,
  place = placer(tx.world.directory),
  id: string = randomUUID()
): RosterEntryRecord {
  const { userId, assignmentId, shiftId, startsAt, endsAt } = line;
  const { date, ownHours } = place(line);
  return {
    id,
    userId,
    assignmentId,
    shiftId,
    startsAt,
    endsAt,
    date,
    ownHours,
    label,
    roomIds: line.handedRoomIds ?? roomIds,
    roleIds,
    wardId,
    siteId: tx.siteId,
    active: true,
    createdAt: tx.now,
  };
}

/** The shift that someone has begun unrostered, if it is the one that is now planned for them. */
export function begunAlready(tx: Tx, entry: NewRosterEntry) {
  if (isTooEarlyFor(entry, tx.now)) return undefined;
  return tx.world.staffing
    .shiftsOf(entry.userId)
    .find(
      (shift) =>
        shift.entryId !== shift.id &&
        shift.assignmentId === entry.assignmentId &&
        isSameShift(shift, entry)
    );
}

/** Stores an entry, with the shift that starts by itself for it. */
export async function addEntry(
  tx: Tx,
  entry: RosterEntryRecord,
  startsAt = Math.max(entry.startsAt, tx.now)
): Promise<ShiftAssignmentRecord> {
  checkPeriod({ ...entry, startsAt }, tx.now);
  const begun = begunAlready(tx, entry);
  await saveEntry(tx, null, { ...entry, ...holdingOf(begun ?? entry) });
  const entryId = entry.id;
  return begun
    ? applyToShiftAssignment(tx, begun, {
        type: "confirm",
        period: entry,
        sessionId: null,
        entryId,
      })
    : createShiftAssignment(tx, { ...entry, startsAt, entryId }, entryId);
}

/** Takes it off the roster, and ends whatever is worked on its rooms for it. */
export async function removeEntry(tx: Tx, entry: RosterEntryRecord) {
  await saveEntry(tx, entry, { ...entry, active: false });
  for (const shift of await liveFor(tx, entry.id))
    if (shift.assignmentId === entry.assignmentId)
      await applyToShiftAssignment(tx, shift, {
        type: "end",
        why: "unrostered",
      });
}

async function retimeEntry(
  tx: Tx,
  before: RosterEntryRecord,
  hours: NonNullable<RosterRevision["to"]>,
  { undoesShortening = false } = {}
): Promise<void> {
  const entry = withHours(before, hours, tx.world.directory);
  await saveEntry(tx, before, entry);
  const live = await liveFor(tx, entry.id);
  for (const shift of live) {
    // When someone really started, or chose to stay until, is not the plan's to undo.
    const hasBegun =
      shift.startsAt <= tx.now &&
      (shift.sessionId !== null || entry.startsAt <= tx.now);
    const startsAt = hasBegun
      ? shift.startsAt
      : Math.max(entry.startsAt, tx.now);
    const isShortened = shift.endsAt < before.endsAt && !undoesShortening;
    const ownEnd = isShortened ? Math.min : Math.max;
    const endsAt =
      isShortened || shift.endsAt > before.endsAt
        ? ownEnd(shift.endsAt, entry.endsAt)
        : entry.endsAt;
    await applyToShiftAssignment(
      tx,
      shift,
      endsAt <= Math.max(startsAt, tx.now)
        ? { type: "end", why: "ended" }
        : {
            type: "retime",
            hours: { startsAt, endsAt, shiftId: entry.shiftId },
          }
    );
  }
  // New hours bring back a shift that was over, but not one that was given up ahead.
  const isPutOff = before.startsAt <= tx.now && entry.startsAt > tx.now;
  if (live.length === 0 && isPutOff) await awaitEntry(tx, entry);
}

export async function reviseEntry(
  tx: Tx,
  { entryId, was, to }: RosterRevision
): Promise<void> {
  const entry = await findEntry(tx, entryId);
  if (!entry || !hasSameHours(entry, was)) return;
  if (!to) await removeEntry(tx, entry);
  else if (to.startsAt < to.endsAt && !isTooLong(to))
    await retimeEntry(tx, entry, to);
}

/** The entry that already puts this person on this assignment for this shift. */
export async function plannedAlready(tx: Tx, wanted: NewRosterEntry) {
  return (await entriesOf(tx.db, wanted.userId, wanted)).find(
    (entry) =>
      entry.assignmentId === wanted.assignmentId &&
      entry.endsAt > tx.now &&
      isSameShift(entry, wanted)
  );
}

/** Rosters someone again: the entry grows to hold the hours asked for, and is worked if they had left. */
export async function planAgain(
  tx: Tx,
  entry: RosterEntryRecord,
  wanted: NewRosterEntry
): Promise<ShiftAssignmentRecord> {
  const hours = {
    shiftId: entry.shiftId,
    startsAt:
      entry.startsAt > tx.now
        ? Math.min(entry.startsAt, wanted.startsAt)
        : entry.startsAt,
    endsAt: Math.max(entry.endsAt, wanted.endsAt),
  };
  if (!hasSameHours(entry, hours))
    await retimeEntry(tx, entry, hours, { undoesShortening: true });
  const live = await liveFor(tx, entry.id);
  return (
    live.find(({ assignmentId }) => assignmentId === entry.assignmentId) ??
    awaitEntry(tx, { ...entry, ...hours })
  );
}
