import type { Occupant, OccupantChange } from "@nurse-call/models";
import { useMutation, useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryClient } from "@/services/api/query-client";

const queryKey = ["directory", "occupants"];

export function useOccupants() {
  return useQuery({
    queryKey,
    queryFn: async (): Promise<Occupant[]> =>
      (await unwrap(api.occupants.$get())).items,
  });
}

async function refresh() {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    queryClient.invalidateQueries({ queryKey: ["requests", "detail"] }),
  ]);
}

export function useSaveOccupant(roomId: string) {
  return useMutation({
    mutationFn: (json: OccupantChange) =>
      unwrap(api.rooms[":id"].occupant.$patch({ param: { id: roomId }, json })),
    onSuccess: refresh,
  });
}

export function useDischarge(roomId: string) {
  return useMutation({
    mutationFn: () =>
      unwrap(api.rooms[":id"].discharge.$post({ param: { id: roomId } })),
    onSuccess: refresh,
  });
}
