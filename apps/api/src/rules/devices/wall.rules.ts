import {
  compareNaturally,
  type Room,
  type Wall,
  type WallDuress,
} from "@nurse-call/models";
import type { Directory } from "../engine/directory";
import type { DuressLocation } from "../duress/duress-record";
import { describePlace } from "../duress/location.rules";
import { groupBy } from "../sets";

/** What the raiser typed stays off the wall, since it may name someone. */
export function publicPlaceOf(
  location: DuressLocation,
  directory: Directory
): Pick<WallDuress, "place" | "placeParts"> {
  const room = directory.get("rooms", location.roomId);
  if (!room && location.locationKind !== "assigned_area")
    return { place: null, placeParts: null };
  const shown = room ? describePlace([room], null, directory) : location;
  return { place: shown.locationText, placeParts: shown.locationParts };
}

export function roomCodesByWard(
  rooms: Room[],
  directory: Directory
): Wall["uncovered"] {
  return [...groupBy(rooms, (room) => room.wardId)]
    .map(([wardId, wardRooms]) => ({
      wardName: directory.get("wards", wardId)?.name ?? "",
      roomCodes: wardRooms.map((room) => room.code).sort(compareNaturally),
    }))
    .sort((a, b) => compareNaturally(a.wardName, b.wardName));
}
