import {
  addSiteDays,
  DAY_MS,
  isOfWard,
  OWN_ROSTER_DAYS,
  siteInstant,
  type MoveRooms,
  type RosterQuery,
} from "@nurse-call/models";
import { setImmediate as yieldToAlerts } from "node:timers/promises";
import { mapInSlices } from "../../lib/pacing";
import {
  entriesOn,
  placesDuring,
  rosterEntryStore,
  shiftsStartingIn,
  workedFor,
} from "../../repositories/roster.repository";
import { shiftsDuring } from "../../repositories/shift-assignment.repository";
import type { RosterEntryRecord } from "../../rules/roster/roster-entry-record";
import { isOnRoster, placer } from "../../rules/roster/roster-entry.rules";
import { conflict, found, invalid } from "../../rules/refusal";
import { groupBy, union, without } from "../../rules/sets";
import { wordRooms } from "../../rules/shifts/room-words";
import type { ShiftAssignmentRecord } from "../../rules/shifts/shift-assignment-record";
import { notify } from "../engine/alerting";
import { read, write, type Context } from "../engine/context";
import type { Scope, Tx } from "../engine/transaction";
import {
  applyToShiftAssignment,
  presentShiftAssignment,
  requireShiftAssignment,
  tellOfRosterChange,
} from "../shifts/shift-assignment.lifecycle";
import { removeEntry } from "./planning.service";

interface RosterLine {
  date: string;
  plan: RosterEntryRecord | null;
  /** The one that is running or to come, or else the last. */
  shift: ShiftAssignmentRecord;
  worked: ShiftAssignmentRecord[];
}

async function plannedLines(
  { db, now }: Scope,
  entries: RosterEntryRecord[]
): Promise<RosterLine[]> {
  const ids = entries.map(({ id }) => id);
  const byEntry = groupBy(await workedFor(db, ids), (one) => one.entryId ?? "");
  return entries.flatMap((plan) => {
    const worked = byEntry.get(plan.id) ?? [];
    const own = worked.filter((one) => one.assignmentId === plan.assignmentId);
    const shift =
      own.find(({ active, endsAt }) => active && endsAt > now) ?? own.at(-1);
    return shift ? { date: plan.date, plan, shift, worked } : [];
  });
}

/** A line for each entry, and one for each shift that was worked beside the plan. */
export async function rosterOf(
  scope: Scope,
  { from, days, wardId }: RosterQuery
): Promise<RosterLine[]> {
  const { db, siteId } = scope;
  const { directory } = scope.world;
  const { timeZone } = directory.site;
  if (wardId) found(directory.get("wards", wardId), "ward");
  const wardOfRoom = (id: string) => directory.get("rooms", id)?.wardId;
  const midnight = (day: number) =>
    siteInstant(addSiteDays(from, day), "00:00", timeZone);
  const until = addSiteDays(from, days);

  const isWanted = (place: Pick<ShiftAssignmentRecord, "wardId" | "roomIds">) =>
    !wardId || isOfWard(place, wardId, wardOfRoom);
  // A day either side, for those who joined their shift before or after midnight.
  const around = { startsAt: midnight(-1), endsAt: midnight(days + 1) };
  const places = wardId ? await placesDuring(db, siteId, around) : undefined;
  const assignmentIds =
    places && union(places.filter(isWanted).map((place) => place.assignmentId));

  const planned: RosterLine[] = [];
  const shifts: ShiftAssignmentRecord[] = [];
  for (let day = -1; day <= days; day++) {
    const date = addSiteDays(from, day);
    const period = { startsAt: midnight(day), endsAt: midnight(day + 1) };
    const entries = await entriesOn(db, siteId, date, assignmentIds);
    planned.push(...(await plannedLines(scope, entries.filter(isWanted))));
    await yieldToAlerts();
    shifts.push(...(await shiftsStartingIn(db, siteId, period, assignmentIds)));
    await yieldToAlerts();
  }

  const plans = new Map(planned.map(({ plan }) => [plan?.id, plan]));
  const isBesidePlan = ({ entryId, assignmentId }: ShiftAssignmentRecord) =>
    plans.get(entryId ?? "")?.assignmentId !== assignmentId;
  const place = placer(directory);
  const unplanned = await mapInSlices(
    shifts.filter(isOnRoster).filter(isWanted).filter(isBesidePlan),
    (shift) => ({ date: place(shift).date, plan: null, shift, worked: [shift] })
  );
  return [...planned, ...unplanned]
    .filter(({ date }) => from <= date && date < until)
    .sort((a, b) => a.shift.startsAt - b.shift.startsAt);
}

export async function listRoster(context: Context, query: RosterQuery) {
  const scope = await read(context);
  const present = (shift: ShiftAssignmentRecord) =>
    presentShiftAssignment(shift, scope.world);
  const hasBegun = (shift: ShiftAssignmentRecord) =>
    shift.startsAt <= scope.now && isOnRoster(shift);
  return (await rosterOf(scope, query)).map(({ shift, worked, ...line }) => ({
    ...present(shift),
    ...line,
    worked: worked.filter(hasBegun).map(present),
  }));
}

/** Also one that has begun, or is over, so that it is not copied. */
export function takeOffRoster(context: Context, id: string) {
  const find = async ({ db, siteId }: Scope) =>
    found(await rosterEntryStore.find(db, siteId, id), "shift");
  const remove = async (tx: Tx) => {
    const entry = await find(tx);
    if (!entry.active) return id;
    await removeEntry(tx, entry);
    if (entry.startsAt > tx.now) await tellOfRosterChange(tx, [entry.userId]);
    return id;
  };
  return write(context, remove, find);
}

export async function listOwnRoster(context: Context) {
  const { db, now, world } = await read(context);
  const shifts = await shiftsDuring(
    db,
    { userId: context.caller.userId },
    { startsAt: now, endsAt: now + OWN_ROSTER_DAYS * DAY_MS }
  );
  return shifts
    .filter((shift) => shift.active)
    .map((shift) => presentShiftAssignment(shift, world));
}

async function tellOfMove(
  tx: Tx,
  reason: "rooms_given" | "rooms_taken",
  [own, other]: [ShiftAssignmentRecord, ShiftAssignmentRecord],
  roomIds: string[]
): Promise<void> {
  const { directory } = tx.world;
  if (own.userId === tx.actorId) return;
  if (own.startsAt > tx.now) return tellOfRosterChange(tx, [own.userId]);
  await notify(tx, own.id, {
    reason,
    audience: [own.userId],
    values: {
      rooms: wordRooms(directory, roomIds, own.roomIds.concat(other.roomIds)),
      name: directory.person(other.userId).displayName,
      by: directory.nameOf(tx.actorId) ?? "",
    },
  });
}

/** One transaction, so that there is no instant at which both or neither hold the rooms. */
export function moveRooms(
  context: Context,
  fromId: string,
  { roomIds, toId }: MoveRooms
) {
  const move = async (tx: Tx) => {
    const from = await requireShiftAssignment(tx, fromId);
    const to = await requireShiftAssignment(tx, toId);
    const nameOf = ({ userId }: ShiftAssignmentRecord) =>
      tx.world.directory.person(userId).displayName;
    if (from.userId === to.userId)
      throw invalid("toId", "roster.move_to_other");
    if (without(roomIds, from.roomIds).length > 0)
      throw conflict("not_held", "roster.rooms_not_held", {
        name: nameOf(from),
      });
    const movesAt = Math.max(tx.now, from.startsAt);
    if (!to.active || to.startsAt > movesAt || to.endsAt <= movesAt)
      throw conflict("not_on_shift", "roster.not_on_shift_then", {
        name: nameOf(to),
      });

    const setRooms = (shift: ShiftAssignmentRecord, ids: string[]) =>
      applyToShiftAssignment(
        tx,
        shift,
        { type: "adjust", changes: { roomIds: ids } },
        { tellsHolder: false }
      );
    await setRooms(from, without(from.roomIds, roomIds));
    await setRooms(to, union(to.roomIds, roomIds));
    await tellOfMove(tx, "rooms_taken", [from, to], roomIds);
    await tellOfMove(tx, "rooms_given", [to, from], roomIds);
    return from.id;
  };
  return write(context, move, async (scope, id) =>
    presentShiftAssignment(await requireShiftAssignment(scope, id), scope.world)
  );
}
