import {
  compareNaturally,
  inEnglish,
  wordLocation,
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
  chosen: 5,
  checked_in: 4,
  attending_call: 4,
  last_in_room: 3,
  assigned_room: 2,
  assigned_area: 1,
  unknown: 0,
};

/** A vaguer guess must never replace the place that responders are running to. */
export function isAsSure(place: DuressLocation, as: DuressLocation): boolean {
  return SURENESS[place.locationKind] >= SURENESS[as.locationKind];
}

/** A place as it is stored: its parts, and its English. */
export function describePlace(
  rooms: Room[],
  text: string | null,
  directory: Directory
): Pick<DuressLocation, "locationText" | "locationParts"> {
  const wards = [...groupBy(rooms, (room) => room.wardId)].map(
    ([wardId, wardRooms]) => ({
      wardName: directory.get("wards", wardId)?.name ?? "",
      roomCodes:
        wardRooms.length > MOST_ROOMS_LISTED
          ? []
          : wardRooms.map((room) => room.code).sort(compareNaturally),
    })
  );
  const locationParts = { wards, text };
  return {
    locationParts,
    locationText: wordLocation(locationParts, inEnglish),
  };
}

function inRoom(
  room: Room,
  locationKind: LocationKind,
  directory: Directory,
  text: string | null = null
): DuressLocation {
  return {
    roomId: room.id,
    wardId: room.wardId,
    locationKind,
    ...describePlace([room], text, directory),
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
  if (room) return inRoom(room, "chosen", world.directory, place.locationText);
  if (!place.locationText) return null;
  return {
    roomId: null,
    wardId: onlyWardOf(userId, world),
    locationKind: "chosen",
    ...describePlace([], place.locationText, world.directory),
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
      ...describePlace([], null, directory),
    };
  const ward = directory.get("wards", wardId);
  const labels = union(
    ward ? [ward.name] : [],
    shifts.map((shift) => shift.label)
  );
  return {
    roomId: null,
    wardId,
    locationKind: "assigned_area",
    ...describePlace(
      rooms,
      rooms.length > 0 ? null : labels.join(", "),
      directory
    ),
  };
}
