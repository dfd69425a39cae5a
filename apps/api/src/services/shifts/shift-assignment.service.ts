import { DAY_MS, HOUR_MS, isLeadOrAdmin } from "@nurse-call/models";
import { entriesOf } from "../../repositories/roster.repository";
import { shiftsDuring } from "../../repositories/shift-assignment.repository";
import { forbidden, found } from "../../rules/refusal";
import { without } from "../../rules/sets";
import { canBeReached } from "../../rules/shifts/reach.rules";
import type { ShiftAssignmentEvent } from "../../rules/shifts/shift-assignment.rules";
import type { ShiftAssignmentRecord } from "../../rules/shifts/shift-assignment-record";
import { notify } from "../engine/alerting";
import { read, write, type Context, type Member } from "../engine/context";
import type { Scope, Tx } from "../engine/transaction";
import { removeEntry } from "../roster/planning.service";
import { findEntry } from "../roster/roster-entry.lifecycle";
import {
  applyToShiftAssignment,
  presentShiftAssignment,
  requireShiftAssignment,
  tellOfRosterChange,
} from "./shift-assignment.lifecycle";

export function requireOwnOrSupervisor(caller: Member, userId: string): void {
  if (userId !== caller.userId && !isLeadOrAdmin(caller))
    throw forbidden("shift.only_lead_changes");
}

export async function answerWithShift(scope: Scope, id: string) {
  return presentShiftAssignment(
    await requireShiftAssignment(scope, id),
    scope.world
  );
}

/** Tells a ward's leads that a rostered shift will not be worked as they planned it. */
export function tellLeadsOf(
  tx: Tx,
  shift: ShiftAssignmentRecord,
  reason: "shift_swapped" | "shift_dropped",
  values: Record<string, string> = {}
): Promise<void> {
  const { directory, staffing } = tx.world;
  const { userId, label, roomIds } = shift;
  const wardId =
    shift.wardId ?? directory.get("rooms", roomIds[0] ?? null)?.wardId ?? null;
  return notify(tx, shift.id, {
    reason,
    audience: without(staffing.leads(wardId, "skipBreaks"), [userId]),
    values: { name: directory.person(userId).displayName, label, ...values },
  });
}

/** A lead who ends a shift before it begins takes it off the roster. Its holder can only stay away. */
async function callOff(tx: Tx, shift: ShiftAssignmentRecord, caller: Member) {
  const entry = await findEntry(tx, shift.entryId);
  if (!entry) return;
  if (!isLeadOrAdmin(caller)) await tellLeadsOf(tx, shift, "shift_dropped");
  else if (entry.startsAt > tx.now) await removeEntry(tx, entry);
}

export function changeShiftAssignment(
  context: Context,
  id: string,
  event: ShiftAssignmentEvent
) {
  return write(
    context,
    async (tx) => {
      const { directory, staffing } = tx.world;
      const shift = await requireShiftAssignment(tx, id);
      requireOwnOrSupervisor(context.caller, shift.userId);
      if (event.type === "break" && event.coverUserId !== null)
        found(directory.get("users", event.coverUserId), "person");
      if (event.type === "adjust") {
        const { roomIds = [], addRoomIds = [] } = event.changes;
        for (const roomId of [...roomIds, ...addRoomIds])
          found(directory.get("rooms", roomId), "room");
        for (const roleId of event.changes.roleIds ?? [])
          found(directory.get("roles", roleId), "role");
      }
      // A break is the person's, whichever of their assignments it was taken from.
      if (event.type === "break" || event.type === "resume") {
        const others = staffing
          .shiftsOf(shift.userId)
          .filter((other) => other.id !== id && other.breakEndsAt !== null);
        for (const other of others)
          await applyToShiftAssignment(tx, other, { type: "resume" });
      }
      const changed = await applyToShiftAssignment(tx, shift, event);
      if (shift.active && changed.startsAt > tx.now) {
        await tellOfRosterChange(tx, [shift.userId]);
        if (!changed.active) await callOff(tx, shift, context.caller);
      }
      return id;
    },
    answerWithShift
  );
}

export async function listShiftAssignments(
  context: Context,
  which: "on_shift" | "mine"
) {
  const { db, now, world, presence } = await read(context);
  const around = { startsAt: now - 12 * HOUR_MS, endsAt: now + DAY_MS };
  const { userId } = context.caller;
  const [shifts, entries] =
    which === "mine"
      ? [
          await shiftsDuring(db, { userId }, around),
          await entriesOf(db, userId, around),
        ]
      : [world.staffing.running, []];
  return shifts.map((shift) => ({
    ...presentShiftAssignment(shift, world),
    plan: entries.find(({ id }) => id === shift.entryId),
    endsWithLogOut: shift.sessionId === context.caller.sessionId,
    reachable: canBeReached(presence, shift.userId),
  }));
}
