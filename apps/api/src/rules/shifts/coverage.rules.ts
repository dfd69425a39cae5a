import {
  MINUTE_MS,
  UNCOVERED_NOTICE_MINUTES,
  type CoverageState,
  type Room,
} from "@nurse-call/models";
import { canBeReached, type Reach } from "./reach.rules";
import type { World } from "../engine/roster";
import { addTo } from "../sets";

const NOTICE_AFTER_MS = UNCOVERED_NOTICE_MINUTES * MINUTE_MS;

interface Situation {
  world: World;
  presence: Reach;
}

interface RoomCoverage {
  room: Room;
  state: CoverageState;
  /** Those on a break and their covers included. */
  holderIds: string[];
}

/** Every room in use, by the same answer to "who holds this" that routes its calls. */
export function roomCoverage({ world, presence }: Situation): RoomCoverage[] {
  const { directory, staffing } = world;
  const stateOf = (holderIds: string[]): CoverageState => {
    if (holderIds.length === 0) return "uncovered";
    const working = staffing.onShiftAmong(holderIds, "skipBreaks");
    if (working.length === 0) return "on_break";
    return working.some((id) => canBeReached(presence, id))
      ? "covered"
      : "unreachable";
  };
  return directory
    .all("rooms")
    .filter((room) => room.active)
    .map((room) => {
      const holderIds = staffing.holders({ roomId: room.id }, "throughBreaks");
      return { room, holderIds, state: stateOf(holderIds) };
    });
}

/** The rooms with no reachable holder. */
export function uncoveredRooms(situation: Situation): Room[] {
  return roomCoverage(situation)
    .filter(({ state }) => state !== "covered")
    .map(({ room }) => room);
}

/** For each room with no reachable holder: when the leads are to be told, or that they were. */
export type Lapses = Record<string, number | "told">;

export interface LapseRecord {
  siteId: string;
  lapses: Lapses;
}

interface LapseReview {
  lapses: Lapses;
  notices: { wardId: string; audience: string[]; rooms: Room[] }[];
  nextDueAt: number | null;
}

/** A lapse is told once. With no lead on shift it waits for the first who comes. */
export function reviewLapses(
  before: Lapses,
  situation: Situation
): LapseReview {
  const { now, staffing } = situation.world;
  const lapses: Lapses = {};
  const byWard = new Map<string, Room[]>();
  let nextDueAt: number | null = null;
  for (const room of uncoveredRooms(situation)) {
    const dueAt = (lapses[room.id] = before[room.id] ?? now + NOTICE_AFTER_MS);
    if (dueAt === "told" || dueAt <= now) addTo(byWard, room.wardId, room);
    else nextDueAt = Math.min(nextDueAt ?? Infinity, dueAt);
  }

  const notices = [...byWard]
    .filter(([, rooms]) => rooms.some(({ id }) => lapses[id] !== "told"))
    .map(([wardId, rooms]) => ({
      wardId,
      rooms,
      audience: staffing.leads(wardId, "skipBreaks"),
    }))
    .filter(({ audience }) => audience.length > 0);
  for (const { id } of notices.flatMap(({ rooms }) => rooms))
    lapses[id] = "told";
  return { lapses, notices, nextDueAt };
}
