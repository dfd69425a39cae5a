import {
  compareNaturally,
  type DuressPlace,
  type LocationKind,
  type Room,
  type Sighting,
} from "@nurse-call/models";
import type { Directory } from "../engine/directory";
import type { World } from "../engine/roster";
import { groupBy, union } from "../sets";
import type { DuressLocation } from "./duress-record";

const MOST_ROOMS_LISTED = 12;

const SURENESS: Record<LocationKind, number> = {
  chosen: 4,
  checked_in: 3,
  attending_call: 3,
  assigned_room: 2,
  assigned_area: 1,
  unknown: 0,
};

/** A vaguer guess must never replace the place that responders are running to. */
export function isAsSure(place: DuressLocation, as: DuressLocation): boolean {
  return SURENESS[place.locationKind] >= SURENESS[as.locationKind];
}

export function describeRooms(rooms: Room[], directory: Directory): string {
  const wards = [...groupBy(rooms, (room) => room.wardId)].map(
    ([wardId, wardRooms]) => {
      const wardName = directory.get("wards", wardId)?.name ?? "";
      const codes = wardRooms.map((room) => room.code).sort(compareNaturally);
      if (codes.length > MOST_ROOMS_LISTED) return wardName;
      return `${wardName}, ${codes.length === 1 ? "room" : "rooms"} ${codes.join(", ")}`;
    }
  );
  return wards.join("; ");
}

function inRoom(
  room: Room,
  locationKind: LocationKind,
  directory: Directory
): DuressLocation {
  return {
    roomId: room.id,
    wardId: room.wardId,
    locationKind,
    locationText: describeRooms([room], directory),
  };
}

function onlyWardOf(userId: string, world: World): string | null {
  const [wardId = null, ...others] = world.staffing.wardsOf(userId);
  return others.length === 0 ? wardId : null;
}

/** The place that the raiser named, if it is one that we know. */
export function chosenLocation(
  userId: string,
  place: DuressPlace,
  world: World
): DuressLocation | null {
  const room = world.directory.get("rooms", place.roomId);
  if (room) {
    const location = inRoom(room, "chosen", world.directory);
    return place.locationText
      ? {
          ...location,
          locationText: `${location.locationText}, ${place.locationText}`,
        }
      : location;
  }
  if (!place.locationText) return null;
  return {
    roomId: null,
    wardId: onlyWardOf(userId, world),
    locationKind: "chosen",
    locationText: place.locationText,
  };
}

/** The best guess at where someone is, when they had no time to say. */
export function likelyLocation(
  userId: string,
  latest: Sighting | null,
  world: World
): DuressLocation {
  const { directory, staffing } = world;
  const seenIn = directory.get("rooms", latest?.roomId);
  if (latest && seenIn) return inRoom(seenIn, latest.kind, directory);

  const shifts = staffing.shiftsOf(userId);
  const rooms = union(...shifts.map((shift) => shift.roomIds)).flatMap(
    (id) => directory.getActive("rooms", id) ?? []
  );
  if (rooms[0] && rooms.length === 1)
    return inRoom(rooms[0], "assigned_room", directory);

  const wardId = onlyWardOf(userId, world);
  if (shifts.length === 0)
    return {
      roomId: null,
      wardId,
      locationKind: "unknown",
      locationText: "Location unknown",
    };
  const ward = directory.get("wards", wardId);
  const labels = union(
    ward ? [ward.name] : [],
    shifts.map((shift) => shift.label)
  );
  const locationText =
    rooms.length > 0 ? describeRooms(rooms, directory) : labels.join(", ");
  return { roomId: null, wardId, locationKind: "assigned_area", locationText };
}
