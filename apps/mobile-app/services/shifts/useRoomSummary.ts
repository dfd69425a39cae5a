import { formatRoomRange } from "@nurse-call/models";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useRooms, useWards } from "@/services/directory/useDirectory";

export function useRoomsById() {
  const { data: rooms } = useRooms();
  return useMemo(() => new Map(rooms?.map((room) => [room.id, room])), [rooms]);
}

/** Words a set of rooms as "Ward A: 1–4, 12B". */
export function useRoomSummary(): (roomIds: readonly string[]) => string {
  const { t } = useTranslation();
  const roomsById = useRoomsById();
  const { data: wards = [] } = useWards();
  return (roomIds) => {
    if (roomIds.length === 0) return t("shifts.noRooms");
    const rooms = roomIds
      .flatMap((id) => roomsById.get(id) ?? [])
      .filter((room) => room.active);
    return wards
      .flatMap(({ id, name }) => {
        const codes = rooms
          .filter((room) => room.wardId === id)
          .map((room) => room.code);
        return codes.length > 0 ? `${name}: ${formatRoomRange(codes)}` : [];
      })
      .join(" · ");
  };
}

/** Every room in the same wards as these. */
export function useWardRoomIds(roomIds: readonly string[]): string[] {
  const roomsById = useRoomsById();
  const wardIds = new Set(roomIds.map((id) => roomsById.get(id)?.wardId));
  return [...roomsById.values()]
    .filter((room) => wardIds.has(room.wardId))
    .map((room) => room.id);
}
