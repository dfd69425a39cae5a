import { formatRoomRange } from "@nurse-call/models";
import type { Directory } from "../engine/directory";
import { groupBy } from "../sets";

/** "1, 2", or "Ward A: 1, 2" where they could be taken for another ward's, `among` those held. */
export function wordRooms(
  directory: Directory,
  roomIds: readonly string[],
  among: readonly string[]
): string {
  const byWard = (ids: readonly string[]) =>
    groupBy(
      ids.flatMap((id) => directory.get("rooms", id) ?? []),
      (room) => room.wardId
    );
  const spansWards = byWard([...roomIds, ...among]).size > 1;
  return [...byWard(roomIds)]
    .map(([wardId, rooms]) => {
      const codes = formatRoomRange(rooms.map(({ code }) => code));
      const ward = spansWards && directory.get("wards", wardId);
      return ward ? `${ward.name}: ${codes}` : codes;
    })
    .join(" · ");
}
