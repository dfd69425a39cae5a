import {
  compareNaturally,
  type CoverageState,
  type Role,
  type Room,
  type Shortfall,
} from "@nurse-call/models";
import { missingRoles } from "./missing-roles.rules";
import { canBeReached, type Reach } from "./reach.rules";
import type { Directory } from "../engine/directory";
import type { World } from "../engine/roster";

export interface Situation {
  world: World;
  presence: Reach;
}

export interface RoomCoverage {
  room: Room;
  state: CoverageState;
  /** Those on a break and their covers included. */
  holderIds: string[];
  missing: Role[];
}

/** Every room in use, by the same answer to "who holds this" that routes its calls. */
export function roomCoverage({ world, presence }: Situation): RoomCoverage[] {
  const { directory, staffing } = world;
  const rolesMissing = missingRoles(world, presence);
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
      const missing = rolesMissing.fromRoom(room.wardId, holderIds);
      return { room, holderIds, missing, state: stateOf(holderIds) };
    });
}

/** The rooms with no reachable holder. */
export function uncoveredRooms(situation: Situation): Room[] {
  return roomCoverage(situation)
    .filter(({ state }) => state !== "covered")
    .map(({ room }) => room);
}

/** By ward and by what is lacking, worst first. A room with nobody is not listed again for each role. */
export function shortfallsOf(
  rooms: readonly RoomCoverage[],
  directory: Directory
): Shortfall[] {
  const alike = new Map<string, Shortfall>();
  for (const { room, state, missing } of rooms)
    for (const role of state === "covered" ? missing : [null]) {
      const { wardId } = room;
      const key = [wardId, role?.id].join();
      const shortfall = alike.get(key) ?? {
        wardId,
        wardName: directory.get("wards", wardId)?.name ?? "",
        roleName: role?.name ?? null,
        roomCodes: [],
      };
      shortfall.roomCodes.push(room.code);
      alike.set(key, shortfall);
    }
  for (const { roomCodes } of alike.values()) roomCodes.sort(compareNaturally);
  return [...alike.values()].sort(
    (a, b) =>
      Number(a.roleName !== null) - Number(b.roleName !== null) ||
      compareNaturally(a.wardName, b.wardName) ||
      compareNaturally(a.roleName ?? "", b.roleName ?? "")
  );
}
