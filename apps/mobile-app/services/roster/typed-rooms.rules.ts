import {
  parseRoomRange,
  roomCodeKey,
  type Phrase,
  type Room,
} from "@nurse-call/models";

/** One ward's rooms that a typed range names. Blank text names none. */
export function roomsTyped(
  text: string,
  rooms: readonly Pick<Room, "id" | "code">[]
): { roomIds: string[] } | { unknown: string[] } | { error: Phrase } {
  if (text.trim() === "") return { roomIds: [] };
  const byCode = new Map(rooms.map(({ id, code }) => [roomCodeKey(code), id]));
  const idOf = (code: string) => byCode.get(roomCodeKey(code));
  const range = parseRoomRange(text, (code) => idOf(code) !== undefined);
  if ("error" in range) return range;
  const unknown = range.codes.filter((code) => !idOf(code));
  return unknown.length > 0
    ? { unknown }
    : { roomIds: range.codes.flatMap((code) => idOf(code) ?? []) };
}
