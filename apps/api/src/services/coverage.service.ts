import {
  compareNaturally,
  COVERAGE_HOURS_AHEAD,
  COVERAGE_STATES,
  formatRoomRange,
  type coverageSchema,
  type Room,
} from "@nurse-call/models";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import {
  allSiteIds,
  findLapses,
  saveLapses,
} from "../repositories/coverage.repository";
import { saveDeadlines } from "../repositories/deadline.repository";
import {
  gapsByRoom,
  reviewLapses,
  roomCoverage,
} from "../rules/coverage.rules";
import { groupBy, union } from "../rules/sets";
import { notify } from "./engine/alerting";
import { read, type Context } from "./engine/context";
import type { Engine } from "./engine/engine";
import { address } from "./engine/ports";
import type { Scope, Tx } from "./engine/transaction";

const REVIEW = "coverage.review";
const FIRST_REVIEW_AFTER_MS = 15_000;

type CoverageAnswer = z.input<typeof coverageSchema>;

/** Keeps count of how long each room has had no reachable holder, and tells the leads. */
export async function reviewCoverage(tx: Tx): Promise<void> {
  const { directory } = tx.world;
  const before = await findLapses(tx.db, tx.siteId);
  const { lapses, notices, nextDueAt } = reviewLapses(before, tx);
  if (!isDeepStrictEqual(lapses, before))
    await saveLapses(tx.db, tx.siteId, lapses);
  tx.setDeadline(REVIEW, tx.siteId, nextDueAt);

  for (const { wardId, audience, rooms } of notices) {
    const values = {
      ward: directory.get("wards", wardId)?.name ?? "",
      rooms: formatRoomRange(rooms.map((room) => room.code)),
    };
    await notify(tx, wardId, { reason: "rooms_uncovered", audience, values });
    tx.audit("ward", wardId, "rooms_uncovered", values, null);
  }
  tx.markStale("ward", [...directory.supervisorIds, address.walls(tx.siteId)]);
}

/** On the next whole second, so that the rush at a shift change shares one review. */
export function reviewCoverageSoon(tx: Tx): void {
  tx.setDeadline(REVIEW, tx.siteId, Math.ceil(tx.now / 1000) * 1000);
}

export async function reviewCoverageFor(
  engine: Engine,
  siteId: string,
  userIds: readonly string[]
): Promise<void> {
  const { staffing } = (await engine.read(siteId)).world;
  if (userIds.some((id) => staffing.isOnShift(id)))
    await engine.transact(siteId, reviewCoverage);
}

/** After a start, once the phones have had time to reconnect. Those that never do are news too. */
export async function planFirstCoverageReviews(engine: Engine): Promise<void> {
  const dueAt = engine.clock.now() + FIRST_REVIEW_AFTER_MS;
  const siteIds = await allSiteIds(engine.db);
  await saveDeadlines(
    engine.db,
    siteIds.map((siteId) => ({
      kind: REVIEW,
      subjectId: siteId,
      siteId,
      dueAt,
    }))
  );
}

function codesOf(items: { room: Room }[]): string[] {
  return items.map(({ room }) => room.code).sort(compareNaturally);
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

function describeWards(scope: Scope): CoverageAnswer["wards"] {
  const { now, presence, roster } = scope;
  const { directory, staffing } = scope.world;
  const window = {
    startsAt: now,
    endsAt: now + COVERAGE_HOURS_AHEAD * 3_600_000,
  };
  const coverage = roomCoverage(scope);
  const rostered = [...roster.parts.shifts.values()].filter(
    (shift) => shift.active && directory.getActive("users", shift.userId)
  );
  const rooms = coverage.map(({ room }) => room);
  const gaps = groupBy(
    gapsByRoom(rooms, rostered, window),
    ({ room }) => room.wardId
  );

  return [...groupBy(coverage, ({ room }) => room.wardId)]
    .map(([id, ofWard]) => ({
      id,
      name: directory.get("wards", id)?.name ?? "",
      groups: merged(ofWard, ({ holderIds }) => holderIds.join())
        .sort(
          (a, b) =>
            COVERAGE_STATES.indexOf(a.state) -
              COVERAGE_STATES.indexOf(b.state) ||
            compareNaturally(a.roomCodes.join(), b.roomCodes.join())
        )
        .map((group) => ({
          ...group,
          holders: group.holderIds.map((userId) => ({
            ...directory.person(userId),
            onBreak: staffing.isOnBreak(userId),
            reachable: presence.unreachableSince(userId) === null,
          })),
        })),
      gaps: merged(gaps.get(id) ?? [], (gap) => `${gap.startsAt} ${gap.endsAt}`)
        .sort((a, b) => a.startsAt - b.startsAt || a.endsAt - b.endsAt)
        .map((gap) => ({
          ...gap,
          endsAt: gap.endsAt === window.endsAt ? null : gap.endsAt,
        })),
    }))
    .sort((a, b) => compareNaturally(a.name, b.name));
}

export async function describeCoverage(
  context: Context
): Promise<CoverageAnswer> {
  const scope = await read(context);
  const { presence } = scope;
  const { directory, staffing } = scope.world;
  const notReady = staffing
    .everyone("throughBreaks")
    .map((userId) => ({
      ...directory.person(userId),
      labels: union(staffing.shiftsOf(userId).map((shift) => shift.label)),
      reachable: presence.unreachableSince(userId) === null,
      faults: [...presence.faultsOf(userId)],
    }))
    .filter(({ reachable, faults }) => !reachable || faults.length > 0)
    .sort((a, b) => compareNaturally(a.displayName, b.displayName));
  return { wards: describeWards(scope), notReady };
}
