import { roomCodeKey, type Room } from "./directory.schema";

/**
 * The rooms that a typed code may mean: those in the sender's wards, or else all.
 * The phone decides it too, so that a request raised offline is not refused later, when nobody is looking.
 */
export function roomsMatching<Candidate extends Pick<Room, "code" | "wardId">>(
  code: string,
  rooms: readonly Candidate[],
  ownWardIds: ReadonlySet<string | null>
): Candidate[] {
  const matches = rooms.filter(
    (room) => roomCodeKey(room.code) === roomCodeKey(code)
  );
  const nearby = matches.filter((room) => ownWardIds.has(room.wardId));
  return nearby.length > 0 ? nearby : matches;
}
