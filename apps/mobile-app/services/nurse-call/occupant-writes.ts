import type {
  OccupantChange,
  OccupantDetail,
  SeenStay,
} from "@nurse-call/models";
import { unwrap } from "@/services/api/api";
import { OCCUPANT_QUERIES } from "@/services/api/query-keys";
import type { Write } from "@/services/api/useWrite";

export function changeOccupant({
  roomId: id,
  stayId,
}: OccupantDetail): Write<Omit<OccupantChange, "stayId">> {
  return {
    send(all, { api, changed }) {
      // Someone new keeps nothing of the last patient's.
      const json = { ...(all.samePerson === false ? all : changed), stayId };
      return unwrap(api.rooms[":id"].occupant.$patch({ param: { id }, json }));
    },
    refreshes: OCCUPANT_QUERIES,
  };
}

export function changeStay(
  id: string,
  change: "discharge" | "undo-discharge"
): Write<SeenStay> {
  return {
    send: (json, { api }) =>
      unwrap(api.rooms[":id"][change].$post({ param: { id }, json })),
    refreshes: OCCUPANT_QUERIES,
  };
}
