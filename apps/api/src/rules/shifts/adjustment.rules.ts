import type { AdjustShift } from "@nurse-call/models";
import { union, without } from "../sets";

/** The fields that a lead's change sets, given the shift as it stands now. */
export function adjusted(
  shift: { label: string; roomIds: string[] },
  { addRoomIds = [], removeRoomIds = [], ...changes }: AdjustShift
) {
  const roomIds = changes.roomIds ?? shift.roomIds;
  return {
    ...changes,
    label: changes.label ?? shift.label,
    roomIds: union(without(roomIds, removeRoomIds), addRoomIds),
  };
}
