import type { NurseCall, Occupant, OccupantChange } from "@nurse-call/models";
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

function refresh() {
  return queryClient.invalidateQueries({ queryKey });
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

/** A call keeps the patient's details as they were when it was raised. While it is open, newer ones are shown. */
export function usePatientOf(
  call: NurseCall
): Pick<Occupant, "patientLabel" | "riskFlags"> {
  const current = useOccupants().data?.find(
    ({ roomId }) => roomId === call.roomId
  );
  const samePerson =
    call.patientLabel === "" || call.patientLabel === current?.patientLabel;
  return current && samePerson && call.state !== "completed" ? current : call;
}
