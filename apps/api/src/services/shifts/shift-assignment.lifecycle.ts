import { toIso, type shiftAssignmentSchema } from "@nurse-call/models";
import type { z } from "zod";
import { shiftStore } from "../../repositories/shift-assignment.repository";
import { found } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import {
  decideShift,
  shiftDeadlines,
  type ShiftEvent,
  type ShiftRecord,
} from "../../rules/shifts/shift-assignment.rules";
import { endRounds, notify } from "../engine/alerting";
import { address } from "../engine/ports";
import type { Scope, Tx } from "../engine/transaction";

export function presentShift(
  shift: ShiftRecord,
  { directory }: World
): z.input<typeof shiftAssignmentSchema> {
  return {
    ...shift,
    userName: directory.person(shift.userId).displayName,
    confirmed: shift.sessionId !== null,
    coverName: directory.nameOf(shift.coverUserId),
  };
}

export async function requireShift(
  { db, siteId }: Scope,
  id: string
): Promise<ShiftRecord> {
  return found(await shiftStore.find(db, siteId, id), "shift");
}

/** The one function that applies a shift's decisions. Open work is routed again before the commit. */
export async function applyToShift(
  tx: Tx,
  before: ShiftRecord,
  event: ShiftEvent,
  { tellsHolder = true } = {}
): Promise<ShiftRecord> {
  const { world } = tx;
  const { record: after, audit, rounds } = decideShift(before, event, world);
  const isNew = event.type === "create";

  await (isNew
    ? shiftStore.insert(tx.db, after)
    : shiftStore.update(tx.db, before, after));
  tx.noteShift(after);
  tx.moveDeadlines(
    after.id,
    isNew ? {} : shiftDeadlines(before),
    shiftDeadlines(after)
  );
  for (const { action, details } of audit)
    tx.audit("shift_assignment", after.id, action, details);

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
  await applyToShift(tx, await requireShift(tx, id), { type: "due" });
}
