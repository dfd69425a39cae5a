import { toIso, type shiftAssignmentSchema } from "@nurse-call/models";
import type { z } from "zod";
import { shiftAssignmentStore } from "../../repositories/shift-assignment.repository";
import { found } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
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
  return after;
}

export async function passShiftTime(tx: Tx, id: string): Promise<void> {
  await applyToShiftAssignment(tx, await requireShiftAssignment(tx, id), {
    type: "due",
  });
}
