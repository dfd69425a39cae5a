import type { Room } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { useRooms, useWards } from "./useDirectory";
import { useOwnRoomIds } from "@/services/shifts/useOnShift";

export interface WardRoom extends Room {
  wardName: string;
}

export interface RoomGroup {
  id: string;
  title: string;
  own: boolean;
  rooms: WardRoom[];
}

/** The active rooms by ward, shaped like a query. With `ownFirst`, the caller's own make the first group. */
export function useRoomGroups(ownFirst: boolean) {
  const { t } = useTranslation();
  const rooms = useRooms();
  const wards = useWards();
  const ownIds = useOwnRoomIds();
  const refetch = () => Promise.all([rooms.refetch(), wards.refetch()]);
  if (!rooms.data || !wards.data) {
    const { error, fetchStatus } = rooms.data ? wards : rooms;
    return { data: undefined, error, fetchStatus, refetch };
  }

  const isOwn = (room: Room) => ownFirst && ownIds.has(room.id);
  const byWard = wards.data.map((ward) => ({
    id: ward.id,
    title: ward.name,
    own: false,
    rooms: rooms.data
      .filter((room) => room.active && room.wardId === ward.id)
      .map((room) => ({ ...room, wardName: ward.name })),
  }));
  const groups: RoomGroup[] = [
    {
      id: "own",
      title: t("common.rooms.mine"),
      own: true,
      rooms: byWard.flatMap((ward) => ward.rooms.filter(isOwn)),
    },
    ...byWard.map((ward) => ({
      ...ward,
      rooms: ward.rooms.filter((room) => !isOwn(room)),
    })),
  ];
  return {
    data: groups.filter((group) => group.rooms.length > 0),
    error: null,
    fetchStatus: rooms.fetchStatus,
    refetch,
  };
}
