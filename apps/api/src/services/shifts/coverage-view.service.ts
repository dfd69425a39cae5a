import {
  compareNaturally,
  COVERAGE_HOURS_AHEAD,
  COVERAGE_STATES,
  gapsByRoom,
  HOUR_MS,
  MINUTE_MS,
  type coverageSchema,
  type Role,
  type Room,
} from "@nurse-call/models";
import type { z } from "zod";
import { roomCoverage, shortfallsOf } from "../../rules/shifts/coverage.rules";
import { missingRoles } from "../../rules/shifts/missing-roles.rules";
import { canBeReached } from "../../rules/shifts/reach.rules";
import { groupBy, union } from "../../rules/sets";
import { requireRecord } from "../directory/directory-records";
import { read, type Context } from "../engine/context";
import type { Scope } from "../engine/transaction";

type CoverageAnswer = z.input<typeof coverageSchema>;

const minuteOf = (at: number) => Math.floor(at / MINUTE_MS);

function codesOf(items: { room: Room }[]): string[] {
  return items.map(({ room }) => room.code).sort(compareNaturally);
}

function namesOf(roles: Role[]): string[] {
  return roles.map(({ name }) => name).sort(compareNaturally);
}

/** The first of each set of like items, with the room codes of them all. */
function merged<Item extends { room: Room }>(
  items: Item[],
  keyOf: (item: Item) => string
) {
  return [...groupBy(items, keyOf).values()].flatMap((alike) =>
    alike.slice(0, 1).map((item) => ({ ...item, roomCodes: codesOf(alike) }))
  );
}

function describeWards(scope: Scope, wardId?: string): CoverageAnswer["wards"] {
  const { now, presence, roster } = scope;
  const { directory, staffing } = scope.world;
  const window = {
    startsAt: now,
    endsAt: now + COVERAGE_HOURS_AHEAD * HOUR_MS,
  };
  const coverage = roomCoverage(scope).filter(
    ({ room }) => !wardId || room.wardId === wardId
  );
  const rostered = [...roster.parts.shifts.values()].filter(
    (shift) => shift.active && directory.getActive("users", shift.userId)
  );
  const rooms = coverage.map(({ room }) => room);
  const gaps = groupBy(
    gapsByRoom(rooms, rostered, window),
    ({ room }) => room.wardId
  );
  const { fromWard } = missingRoles(scope.world, presence);

  return [...groupBy(coverage, ({ room }) => room.wardId)]
    .map(([id, ofWard]) => ({
      id,
      name: directory.get("wards", id)?.name ?? "",
      absentRoles: ofWard.some(({ holderIds }) => holderIds.length > 0)
        ? namesOf(fromWard(id))
        : [],
      groups: merged(ofWard, ({ holderIds }) => holderIds.join())
        .sort(
          (a, b) =>
            COVERAGE_STATES.indexOf(a.state) -
              COVERAGE_STATES.indexOf(b.state) ||
            b.missing.length - a.missing.length ||
            compareNaturally(a.roomCodes.join(), b.roomCodes.join())
        )
        .map((group) => ({
          ...group,
          missingRoles: group.state === "covered" ? namesOf(group.missing) : [],
          holders: group.holderIds.map((userId) => ({
            ...directory.person(userId),
            onBreak: staffing.isOnBreak(userId),
            reachable: canBeReached(presence, userId),
          })),
        })),
      gaps: merged(gaps.get(id) ?? [], (gap) =>
        [gap.startsAt, gap.endsAt].map(minuteOf).join()
      )
        .sort((a, b) => a.startsAt - b.startsAt || a.endsAt - b.endsAt)
        .map((gap) => ({
          ...gap,
          endsAt: gap.endsAt === window.endsAt ? null : gap.endsAt,
        })),
    }))
    .sort((a, b) => compareNaturally(a.name, b.name));
}

export async function describeCoverage(
  context: Context,
  wardId?: string
): Promise<CoverageAnswer> {
  const scope = await read(context);
  if (wardId) requireRecord(scope, "wards", wardId);
  const { presence } = scope;
  const { directory, staffing } = scope.world;
  // Someone who floats belongs to every ward.
  const isHere = (wardIds: string[]) =>
    !wardId || wardIds.length === 0 || wardIds.includes(wardId);
  const notReady = staffing
    .everyone("throughBreaks")
    .filter((userId) => isHere(staffing.wardsOf(userId)))
    .map((userId) => ({
      ...directory.person(userId),
      labels: union(staffing.shiftsOf(userId).map((shift) => shift.label)),
      reachable: canBeReached(presence, userId),
      faults: [...presence.faultsOf(userId)],
    }))
    .filter(({ reachable, faults }) => !reachable || faults.length > 0)
    .sort((a, b) => compareNaturally(a.displayName, b.displayName));
  return { wards: describeWards(scope, wardId), notReady };
}

/** Kept small, since every lead's Home asks for it at each change. */
export async function listUncovered(context: Context) {
  const scope = await read(context);
  const shortfalls = shortfallsOf(roomCoverage(scope), scope.world.directory);
  const wards = shortfalls
    .filter(({ roleName }) => roleName === null)
    .map(({ wardId, wardName, roomCodes }) => ({
      id: wardId,
      name: wardName,
      roomCodes,
    }));
  return { wards, shortfalls };
}
