import type { Period } from "./shift-times";

/** The stretches of `window` in which nobody is rostered, by room. */
export function gapsByRoom<Room extends { id: string }>(
  rooms: readonly Room[],
  shifts: readonly (Period & { roomIds: string[] })[],
  window: Period
): (Period & { room: Room })[] {
  const held = new Map(rooms.map(({ id }) => [id, [] as Period[]]));
  for (const shift of [...shifts].sort((a, b) => a.startsAt - b.startsAt))
    for (const roomId of shift.roomIds) held.get(roomId)?.push(shift);

  const afterWindow = { startsAt: window.endsAt, endsAt: Infinity };
  return rooms.flatMap((room) => {
    const gaps = [];
    let heldUntil = window.startsAt;
    for (const period of [...(held.get(room.id) ?? []), afterWindow]) {
      const endsAt = Math.min(period.startsAt, window.endsAt);
      if (endsAt > heldUntil) gaps.push({ room, startsAt: heldUntil, endsAt });
      heldUntil = Math.max(heldUntil, period.endsAt);
    }
    return gaps;
  });
}
