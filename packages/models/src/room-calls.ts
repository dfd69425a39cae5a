import { roomCodeKey } from "./directory.schema";
import type { NurseCall } from "./nurse-call.schema";

type Placed = Pick<NurseCall, "roomId" | "wardId" | "locationText">;

/** Never empty. */
export type RoomCalls<Call> = [Call, ...Call[]];

/** Keeps the order given: a room stands where its first call stood. A place that matched no room goes by its text. */
export function groupByRoom<Call extends Placed>(
  calls: readonly Call[]
): RoomCalls<Call>[] {
  const rooms = new Map<string, RoomCalls<Call>>();
  for (const call of calls) {
    const place =
      call.roomId ?? [call.wardId, roomCodeKey(call.locationText ?? "")].join();
    const room = rooms.get(place);
    if (room) room.push(call);
    else rooms.set(place, [call]);
  }
  return [...rooms.values()];
}
