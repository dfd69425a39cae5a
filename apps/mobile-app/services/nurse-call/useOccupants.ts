import {
  isLeadOrAdmin,
  type Occupant,
  type OccupantDetail,
} from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { refetch } from "@/services/api/query-client";
import { useDuty } from "@/services/alerting/duty.store";
import { useMember } from "@/services/accounts/session.store";
import { queryKeys } from "@/services/api/query-keys";

export function useMaySeePatients(): boolean {
  const { user } = useMember();
  return useDuty((duty) => duty.onShift) || isLeadOrAdmin(user);
}

/** What was fetched on shift is not shown after it. */
export function useOccupants() {
  const maySee = useMaySeePatients();
  return useQuery({
    queryKey: queryKeys.occupants,
    enabled: maySee,
    select: (occupants) => (maySee ? occupants : []),
    queryFn: async (): Promise<Occupant[]> =>
      (await unwrap(api.occupants.$get())).items,
  });
}

export function useOccupant(roomId: string) {
  return useQuery({
    queryKey: queryKeys.occupant(roomId),
    // A form must not open on whoever was there last time.
    gcTime: 0,
    meta: { persist: false },
    queryFn: (): Promise<OccupantDetail> =>
      unwrap(api.rooms[":id"].occupant.$get({ param: { id: roomId } })),
  });
}

export function refetchOccupant(roomId: string): void {
  refetch([queryKeys.occupant(roomId)]);
}
