import {
  addSiteDays,
  DAY_MS,
  formatRoomRange,
  isOfWard,
  OWN_ROSTER_DAYS,
  siteDate,
  siteInstant,
  type CopyRoster,
  type MoveRooms,
  type RosterQuery,
} from "@nurse-call/models";
import { mapInSlices } from "../../lib/pacing";
import {
  placesDuring,
  shiftsStartingIn,
} from "../../repositories/roster.repository";
import { shiftsDuring } from "../../repositories/shift-assignment.repository";
import {
  daysBetween,
  daysLater,
  isOnRoster,
  plannedPeriod,
} from "../../rules/roster/roster-entry.rules";
import { conflict, found, invalid } from "../../rules/refusal";
import { union, without } from "../../rules/sets";
import type { ShiftAssignmentRecord } from "../../rules/shifts/shift-assignment-record";
import { notify } from "../engine/alerting";
import { read, write, type Context } from "../engine/context";
import type { Scope, Tx } from "../engine/transaction";
import { tellOfRosterChange } from "../shifts/shift-assignment.service";
import {
  applyToShiftAssignment,
  presentShiftAssignment,
  requireShiftAssignment,
} from "../shifts/shift-assignment.lifecycle";
import { judgeEntries, rosterAll } from "./roster-entry.service";

async function rosterOf(scope: Scope, { from, days, wardId }: RosterQuery) {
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

  const entries = [];
  for (let day = -1; day <= days; day++) {
    const period = { startsAt: midnight(day), endsAt: midnight(day + 1) };
    const shifts = await shiftsStartingIn(db, siteId, period, assignmentIds);
    const wanted = shifts.filter(isOnRoster).filter(isWanted);
    entries.push(
      await mapInSlices(wanted, (shift) => {
        const planned = plannedPeriod(shift, directory);
        return { shift, planned, date: siteDate(planned.startsAt, timeZone) };
      })
    );
  }
  return entries
    .flat()
    .filter(({ date }) => from <= date && date < until)
    .sort((a, b) => a.shift.startsAt - b.shift.startsAt);
}

export async function listRoster(context: Context, query: RosterQuery) {
  const scope = await read(context);
  return (await rosterOf(scope, query)).map(({ shift, date }) => ({
    ...presentShiftAssignment(shift, scope.world),
    date,
  }));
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

/** The same people on the same assignments, as those stand now, at the same times by the clock. */
export async function copyRoster(context: Context, copy: CopyRoster) {
  const days = daysBetween(copy.from, copy.to);
  if (days < copy.days) throw invalid("to", "roster.copy_to_later");
  const scope = await read(context);
  const { directory } = scope.world;
  const { timeZone } = directory.site;
  const entries = await rosterOf(scope, copy);

  const starts = new Set(
    entries.map(({ shift }) => `${shift.userId} ${shift.startsAt}`)
  );
  const changedRooms = ({ active, userId, endsAt }: ShiftAssignmentRecord) =>
    !active && starts.has(`${userId} ${endsAt}`);
  const wanted = entries.filter(
    ({ shift }) =>
      !changedRooms(shift) &&
      directory.getActive("users", shift.userId) &&
      directory.getActive("assignments", shift.assignmentId)
  );
  const copies = await mapInSlices(wanted, ({ shift, planned }) => ({
    ...shift,
    startsAt: daysLater(planned.startsAt, days, timeZone),
    endsAt: daysLater(planned.endsAt, days, timeZone),
  }));
  const judged = await judgeEntries(
    scope,
    copies.filter(({ startsAt, endsAt }) => startsAt < endsAt)
  );

  const added = judged.filter(({ fate }) => fate === "added");
  const unchanged = judged.filter(({ fate }) => fate === "unchanged").length;
  await rosterAll(
    context,
    added.map(({ entry }) => entry),
    { action: "copied", details: { ...copy, added: added.length } }
  );
  const skipped = entries.length - added.length - unchanged;
  return { added: added.length, unchanged, skipped };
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
  const codes = roomIds.map((id) => directory.get("rooms", id)?.code ?? "");
  await notify(tx, own.id, {
    reason,
    audience: [own.userId],
    values: {
      rooms: formatRoomRange(codes),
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
