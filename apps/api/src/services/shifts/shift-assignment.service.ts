import {
  DAY_MS,
  HOUR_MS,
  isLeadOrAdmin,
  shiftAround,
  type Assignment,
  type Period,
  type StartShift,
} from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { shiftsDuring } from "../../repositories/shift-assignment.repository";
import { conflict, forbidden, found } from "../../rules/refusal";
import { without } from "../../rules/sets";
import { canBeReached } from "../../rules/shifts/reach.rules";
import type { ShiftAssignmentEvent } from "../../rules/shifts/shift-assignment.rules";
import type { ShiftAssignmentRecord } from "../../rules/shifts/shift-assignment-record";
import { notify } from "../engine/alerting";
import { read, write, type Context, type Member } from "../engine/context";
import type { Scope, Tx } from "../engine/transaction";
import {
  applyToShiftAssignment,
  presentShiftAssignment,
  requireShiftAssignment,
} from "./shift-assignment.lifecycle";

interface NewRosterEntry extends Period {
  userId: string;
  assignment: Assignment;
  shiftId: string | null;
  sessionId: string | null;
}

/** A person on an assignment, with a copy of its label, rooms and roles. It is not stored yet. */
export function draftShiftAssignment(
  tx: Tx,
  { assignment, ...entry }: NewRosterEntry
): ShiftAssignmentRecord {
  const { id: assignmentId, label, roomIds, roleIds, wardId } = assignment;
  return {
    ...entry,
    assignmentId,
    label,
    roomIds,
    roleIds,
    wardId,
    id: randomUUID(),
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
  entry: NewRosterEntry
): Promise<ShiftAssignmentRecord> {
  return applyToShiftAssignment(tx, draftShiftAssignment(tx, entry), {
    type: "create",
  });
}

/** One notice each, however many of their coming shifts changed. */
export function tellOfRosterChange(tx: Tx, userIds: string[]): Promise<void> {
  return notify(tx, tx.siteId, {
    reason: "roster_changed",
    audience: without(userIds, [tx.actorId]),
    values: { by: tx.world.directory.nameOf(tx.actorId) ?? "" },
  });
}

function requireOwnOrSupervisor(caller: Member, userId: string): void {
  if (userId !== caller.userId && !isLeadOrAdmin(caller))
    throw forbidden("shift.only_lead_changes");
}

function periodOf(
  { startsAt, endsAt, shiftId }: StartShift,
  { now, world }: Scope
): Period {
  const start = startsAt ?? now;
  const pattern = shiftId
    ? found(world.directory.get("shifts", shiftId), "shift")
    : undefined;
  if (pattern?.active === false)
    throw conflict("inactive", "directory.no_longer_in_use", {
      name: pattern.name,
    });
  return {
    startsAt: start,
    endsAt:
      endsAt ??
      shiftAround(found(pattern, "shift"), start, world.directory.site.timeZone)
        .endsAt,
  };
}

/** The record that already puts this person on this assignment then, if there is one. */
async function findHeld(
  tx: Tx,
  { userId, assignment, ...period }: NewRosterEntry
): Promise<ShiftAssignmentRecord | undefined> {
  const overlapping = (await shiftsDuring(tx.db, { userId }, period)).filter(
    (shift) =>
      shift.active &&
      shift.assignmentId === assignment.id &&
      shift.endsAt > tx.now
  );
  if (period.startsAt > tx.now)
    return overlapping.find(
      (shift) =>
        shift.startsAt <= period.startsAt && shift.endsAt >= period.endsAt
    );
  return (
    overlapping.find((shift) => shift.endsAt === period.endsAt) ??
    overlapping[0]
  );
}

async function answerWithShift(scope: Scope, id: string) {
  return presentShiftAssignment(
    await requireShiftAssignment(scope, id),
    scope.world
  );
}

export function startShift(context: Context, input: StartShift) {
  const { caller } = context;
  const userId = input.userId ?? caller.userId;
  requireOwnOrSupervisor(caller, userId);

  return write(
    context,
    async (tx) => {
      const { directory } = tx.world;
      const user = found(directory.get("users", userId), "person");
      const assignment = found(
        directory.get("assignments", input.assignmentId),
        "assignment"
      );
      if (!user.active)
        throw conflict("inactive", "directory.deactivated", {
          name: user.displayName,
        });
      const period = periodOf(input, tx);
      const sessionId =
        userId === caller.userId && period.startsAt <= tx.now
          ? caller.sessionId
          : null;
      const entry = {
        ...period,
        userId,
        assignment,
        sessionId,
        shiftId: input.shiftId ?? null,
      };

      const held = await findHeld(tx, entry);
      if (!held && !assignment.active)
        throw conflict("inactive", "directory.no_longer_in_use", {
          name: assignment.label,
        });
      const shift = await (held
        ? applyToShiftAssignment(tx, held, {
            type: "confirm",
            period,
            sessionId,
          })
        : createShiftAssignment(tx, entry));

      if (input.replacesId && input.replacesId !== shift.id) {
        const replaced = await requireShiftAssignment(tx, input.replacesId);
        requireOwnOrSupervisor(caller, replaced.userId);
        await applyToShiftAssignment(tx, replaced, {
          type: "end",
          why: "changed_rooms",
        });
      }
      if (!held && shift.startsAt > tx.now)
        await tellOfRosterChange(tx, [userId]);
      return shift.id;
    },
    answerWithShift
  );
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
      if (shift.active && changed.startsAt > tx.now)
        await tellOfRosterChange(tx, [shift.userId]);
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
  const shifts =
    which === "mine"
      ? await shiftsDuring(db, { userId: context.caller.userId }, around)
      : world.staffing.running;
  return shifts.map((shift) => ({
    ...presentShiftAssignment(shift, world),
    endsWithLogOut: shift.sessionId === context.caller.sessionId,
    reachable: canBeReached(presence, shift.userId),
  }));
}
