import {
  DAY_MS,
  isLeadOrAdmin,
  isTooEarlyFor,
  shiftAround,
  standsInFor,
  type Assignment,
  type Period,
  type StartShift,
} from "@nurse-call/models";
import { entriesOf } from "../../repositories/roster.repository";
import { shiftsDuring } from "../../repositories/shift-assignment.repository";
import { conflict, found } from "../../rules/refusal";
import type { NewRosterEntry } from "../../rules/roster/roster-entry-record";
import {
  hasSameHours,
  isSameShift,
} from "../../rules/roster/roster-entry.rules";
import type { ShiftAssignmentRecord } from "../../rules/shifts/shift-assignment-record";
import { interruptedBefore, meantBy } from "../../rules/shifts/starting.rules";
import { write, type Context } from "../engine/context";
import type { Scope, Tx } from "../engine/transaction";
import {
  addEntry,
  draftEntry,
  planAgain,
  plannedAlready,
  removeEntry,
} from "../roster/planning.service";
import { findEntry } from "../roster/roster-entry.lifecycle";
import {
  applyToShiftAssignment,
  awaitEntry,
  createShiftAssignment,
  holdingOf,
  requireShiftAssignment,
  tellOfRosterChange,
} from "./shift-assignment.lifecycle";
import {
  answerWithShift,
  requireOwnOrSupervisor,
  tellLeadsOf,
} from "./shift-assignment.service";

interface Start extends NewRosterEntry {
  assignment: Assignment;
  /** The run of its pattern, if it names one. */
  run?: Period;
  /** It names a pattern and no end, so a rostered shift keeps its own. */
  isOpenEnded: boolean;
  sessionId: string | null;
}

function hoursOf(input: StartShift, { now, world: { directory } }: Scope) {
  const startsAt = input.startsAt ?? now;
  const pattern = input.shiftId
    ? found(directory.get("shifts", input.shiftId), "shift")
    : undefined;
  if (pattern?.active === false)
    throw conflict("inactive", "directory.no_longer_in_use", {
      name: pattern.name,
    });
  const run =
    pattern && shiftAround(pattern, startsAt, directory.site.timeZone);
  if (pattern && run && !input.endsAt && isTooEarlyFor(run, startsAt))
    throw conflict("not_under_way", "shift.not_under_way", {
      name: pattern.name,
      time: pattern.startTime,
    });
  return {
    run,
    startsAt,
    endsAt: input.endsAt ?? found(run, "shift").endsAt,
    shiftId: pattern?.id ?? null,
    isOpenEnded: !input.endsAt,
  };
}

function requireInUse({ active, label }: Assignment): void {
  if (!active)
    throw conflict("inactive", "directory.no_longer_in_use", { name: label });
}

/** A lead puts someone on the roster. */
async function plan(tx: Tx, start: Start, replaced?: ShiftAssignmentRecord) {
  const { run, assignment, sessionId } = start;
  // Someone who is added to a shift under way is planned for the whole of it.
  const isUnderWay = run && start.startsAt === tx.now && run.startsAt < tx.now;
  const wanted = isUnderWay ? { ...start, startsAt: run.startsAt } : start;
  const planned = await plannedAlready(tx, wanted);
  if (!planned) requireInUse(assignment);
  const shift = await (planned
    ? planAgain(tx, planned, wanted)
    : addEntry(tx, draftEntry(tx, wanted, assignment), start.startsAt));
  const isNews =
    !planned || shift.createdAt === tx.now || !hasSameHours(planned, wanted);
  if (shift.startsAt > tx.now && isNews)
    await tellOfRosterChange(tx, [shift.userId]);

  if (replaced && replaced.id !== shift.id) {
    await endReplaced(tx, replaced);
    const former = await findEntry(tx, replaced.entryId);
    if (former && former.id !== shift.entryId) await removeEntry(tx, former);
  }
  if (!sessionId) return shift;
  const confirm = { type: "confirm", period: shift, sessionId } as const;
  return applyToShiftAssignment(tx, shift, confirm);
}

function endReplaced(tx: Tx, replaced: ShiftAssignmentRecord) {
  return applyToShiftAssignment(tx, replaced, {
    type: "end",
    why: "changed_rooms",
  });
}

/** Confirms the shift that is meant, takes up one that was interrupted, or begins a new one. */
async function takeUp(tx: Tx, start: Start, inPlaceOfId: string | null) {
  const { userId, assignment, sessionId } = start;
  const own = await shiftsDuring(
    tx.db,
    { userId },
    { startsAt: tx.now - DAY_MS, endsAt: start.endsAt }
  );
  const live = own.filter(({ endsAt }) => endsAt > tx.now);
  const endFor = (rostered: NewRosterEntry) =>
    start.isOpenEnded && isSameShift(rostered, start)
      ? rostered.endsAt
      : start.endsAt;

  const running = tx.world.staffing.shiftsOf(userId);
  const held =
    meantBy(start, live) ??
    (sessionId
      ? running.find(({ assignmentId }) => assignmentId === assignment.id)
      : undefined);
  if (held) {
    const endsAt = held.entryId ? endFor(held) : start.endsAt;
    return applyToShiftAssignment(tx, held, {
      type: "confirm",
      period: { startsAt: start.startsAt, endsAt },
      sessionId,
    });
  }

  const entry = meantBy(start, await entriesOf(tx.db, userId, start));
  if (entry)
    return createShiftAssignment(tx, {
      ...entry,
      startsAt: start.startsAt,
      endsAt: endFor(entry),
      entryId: entry.id,
      sessionId,
    });
  requireInUse(assignment);
  const earlier = interruptedBefore(start, own, start.run?.startsAt);
  return createShiftAssignment(tx, {
    ...start,
    ...holdingOf(earlier ?? assignment),
    entryId: inPlaceOfId ?? earlier?.entryId,
  });
}

/** Someone starts work. It changes what is worked, and never the plan. */
async function work(tx: Tx, start: Start, replaced?: ShiftAssignmentRecord) {
  const entry =
    replaced?.active && replaced.userId === start.userId
      ? await findEntry(tx, replaced.entryId)
      : undefined;
  const isSwap = replaced !== undefined && standsInFor(start, replaced);
  const shift = await takeUp(tx, start, entry && isSwap ? entry.id : null);
  if (!replaced || replaced.id === shift.id) return shift;
  // Working something else first does not cost her the shift that she is rostered for.
  if (entry && !isSwap && replaced.startsAt > tx.now) return shift;

  await endReplaced(tx, replaced);
  if (!entry || replaced.sessionId !== null) return shift;
  await tellLeadsOf(tx, replaced, "shift_swapped", { instead: shift.label });
  if (!isSwap && entry.startsAt <= tx.now && shift.endsAt < entry.endsAt)
    await awaitEntry(tx, entry, shift.endsAt);
  return shift;
}

/** A lead who names a person, or a later start, is rostering. Anything else is someone starting work. */
export function startShift(context: Context, input: StartShift) {
  const { caller } = context;
  const userId = input.userId ?? caller.userId;
  requireOwnOrSupervisor(caller, userId);

  return write(
    context,
    async (tx) => {
      const { directory } = tx.world;
      const user = found(directory.get("users", userId), "person");
      const { assignmentId, replacesId } = input;
      const assignment = found(
        directory.get("assignments", assignmentId),
        "assignment"
      );
      if (!user.active)
        throw conflict("inactive", "directory.deactivated", {
          name: user.displayName,
        });
      const hours = hoursOf(input, tx);
      const isAhead = hours.startsAt > tx.now;
      const sessionId =
        userId === caller.userId && !isAhead ? caller.sessionId : null;
      const start = { ...hours, userId, assignmentId, assignment, sessionId };

      const replaced = replacesId
        ? await requireShiftAssignment(tx, replacesId)
        : undefined;
      if (replaced) requireOwnOrSupervisor(caller, replaced.userId);
      const isPlanning =
        isLeadOrAdmin(caller) && (isAhead || Boolean(input.userId));
      return (await (isPlanning ? plan : work)(tx, start, replaced)).id;
    },
    answerWithShift
  );
}
