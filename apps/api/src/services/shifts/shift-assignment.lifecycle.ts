import { toIso, type shiftAssignmentSchema } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import type { z } from "zod";
import { workedFor } from "../../repositories/roster.repository";
import { shiftAssignmentStore } from "../../repositories/shift-assignment.repository";
import { found } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import type {
  NewRosterEntry,
  RosterEntryRecord,
} from "../../rules/roster/roster-entry-record";
import { afterAdjustment } from "../../rules/roster/roster-entry.rules";
import { without } from "../../rules/sets";
import {
  decideShiftAssignment,
  shiftAssignmentDeadlines,
  type ShiftAssignmentEvent,
} from "../../rules/shifts/shift-assignment.rules";
import type { ShiftAssignmentRecord } from "../../rules/shifts/shift-assignment-record";
import { endRounds, notify } from "../engine/alerting";
import { address } from "../engine/ports";
import { record, type Keeping } from "../engine/recording";
import type { Scope, Tx } from "../engine/transaction";
import { findEntry, saveEntry } from "../roster/roster-entry.lifecycle";

export const shiftAssignments: Keeping<ShiftAssignmentRecord> = {
  entityType: "shift_assignment",
  store: shiftAssignmentStore,
  deadlinesOf: shiftAssignmentDeadlines,
};

export function presentShiftAssignment(
  shift: ShiftAssignmentRecord,
  { directory }: World
): z.input<typeof shiftAssignmentSchema> {
  return {
    ...shift,
    userName: directory.person(shift.userId).displayName,
    confirmed: shift.sessionId !== null,
    coverName: directory.nameOf(shift.coverUserId),
  };
}

export async function requireShiftAssignment(
  { db, siteId }: Scope,
  id: string
): Promise<ShiftAssignmentRecord> {
  return found(await shiftAssignmentStore.find(db, siteId, id), "shift");
}

type Holding = Pick<
  RosterEntryRecord,
  "label" | "roomIds" | "roleIds" | "wardId"
>;

/** Only what is held, out of an assignment, an entry or an earlier shift. */
export function holdingOf({
  label,
  roomIds,
  roleIds,
  wardId,
}: Holding): Holding {
  return { label, roomIds, roleIds, wardId };
}

type NewShift = NewRosterEntry &
  Holding &
  Partial<Pick<ShiftAssignmentRecord, "entryId" | "sessionId">>;

/** It is not stored yet. */
export function draftShiftAssignment(
  tx: Tx,
  shift: NewShift,
  id: string = randomUUID()
): ShiftAssignmentRecord {
  // No spreads: an import drafts tens of thousands, and they would be a tenth of its time.
  return {
    id,
    userId: shift.userId,
    assignmentId: shift.assignmentId,
    shiftId: shift.shiftId,
    startsAt: shift.startsAt,
    endsAt: shift.endsAt,
    label: shift.label,
    roomIds: shift.roomIds,
    roleIds: shift.roleIds,
    wardId: shift.wardId,
    entryId: shift.entryId ?? null,
    sessionId: shift.sessionId ?? null,
    siteId: tx.siteId,
    active: true,
    breakEndsAt: null,
    coverUserId: null,
    phase: "upcoming",
    createdAt: tx.now,
  };
}

export function createShiftAssignment(
  tx: Tx,
  shift: NewShift,
  id?: string
): Promise<ShiftAssignmentRecord> {
  return applyToShiftAssignment(tx, draftShiftAssignment(tx, shift, id), {
    type: "create",
  });
}

/** An entry's shifts that are running or still to come. */
export async function liveFor({ db, now }: Scope, entryId: string) {
  const shifts = await workedFor(db, [entryId]);
  return shifts.filter(({ active, endsAt }) => active && endsAt > now);
}

/** Has what is left of an entry start by itself, at `from` or at its own start. */
export function awaitEntry(tx: Tx, entry: RosterEntryRecord, from = tx.now) {
  const startsAt = Math.max(entry.startsAt, from);
  return createShiftAssignment(tx, { ...entry, startsAt, entryId: entry.id });
}

/** One notice each, however many of their coming shifts changed. */
export function tellOfRosterChange(tx: Tx, userIds: string[]): Promise<void> {
  return notify(tx, tx.siteId, {
    reason: "roster_changed",
    audience: without(userIds, [tx.actorId]),
    values: { by: tx.world.directory.nameOf(tx.actorId) ?? "" },
  });
}

/** Only leads adjust and deactivate, so nothing else that happens to a shift reaches its plan. */
async function keepPlan(
  tx: Tx,
  before: ShiftAssignmentRecord,
  after: ShiftAssignmentRecord,
  event: ShiftAssignmentEvent
): Promise<void> {
  const hasEnded = after.phase === "over" && before.phase !== "over";
  if (!hasEnded && event.type !== "adjust") return;
  const entry = await findEntry(tx, after.entryId);
  if (!entry) return;
  const { directory } = tx.world;
  if (!hasEnded)
    return saveEntry(
      tx,
      entry,
      afterAdjustment(entry, before, after, directory)
    );

  if (entry.startsAt <= tx.now) return;
  if (event.type === "end" && event.why === "deactivated")
    return saveEntry(tx, entry, { ...entry, active: false });
  // Someone who came early and left again is still expected, unless a lead sent her home.
  const isSentHome =
    event.type === "end" &&
    event.why === "ended" &&
    ![null, after.userId].includes(tx.actorId);
  if (isSentHome) return;
  if (before.phase !== "upcoming" && (await liveFor(tx, entry.id)).length === 0)
    await awaitEntry(tx, entry);
}

/** The one function that applies a shift's decisions. Open work is routed again before the commit. */
export async function applyToShiftAssignment(
  tx: Tx,
  before: ShiftAssignmentRecord,
  event: ShiftAssignmentEvent,
  { tellsHolder = true } = {}
): Promise<ShiftAssignmentRecord> {
  const { world } = tx;
  const {
    record: after,
    audit,
    rounds,
  } = decideShiftAssignment(before, event, world);
  await record(tx, shiftAssignments, {
    before: event.type === "create" ? null : before,
    after,
    audit,
  });
  tx.noteShift(after);

  // What was said of the shift's end or its cover is no longer true.
  if (
    after.endsAt !== before.endsAt ||
    after.coverUserId !== before.coverUserId
  )
    await endRounds(tx, after.id);
  for (const round of rounds) await notify(tx, after.id, round);

  const isCurrent = after.startsAt <= tx.now || before.startsAt <= tx.now;
  if (
    tellsHolder &&
    tx.actorId !== null &&
    tx.actorId !== after.userId &&
    isCurrent &&
    audit.length > 0 &&
    after.phase !== "upcoming"
  ) {
    const values = {
      label: after.label,
      endsAt: toIso(after.endsAt),
      by: world.directory.person(tx.actorId).displayName,
    };
    const isStillOn = tx.world.staffing.isOnShift(after.userId);
    await notify(tx, after.id, {
      reason: isStillOn ? "shift_changed" : "shift_ended",
      audience: [after.userId],
      values,
    });
  }
  const covers = [before.coverUserId, after.coverUserId].filter(
    (id) => id !== null
  );
  tx.markStale("shifts", [
    after.userId,
    ...covers,
    ...world.directory.supervisorIds,
  ]);
  if (isCurrent) tx.markStale("ward", [address.walls(tx.siteId)]);
  await keepPlan(tx, before, after, event);
  return after;
}

export async function passShiftTime(tx: Tx, id: string): Promise<void> {
  await applyToShiftAssignment(tx, await requireShiftAssignment(tx, id), {
    type: "due",
  });
}
