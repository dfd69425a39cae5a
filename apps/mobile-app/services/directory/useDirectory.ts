import { compareNaturally } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";
import { queryKeys, type QueryKey } from "@/services/api/query-keys";

// Each list is whole, inactive records too, since old records still name them.
function useList<Item>(
  queryKey: QueryKey,
  load: () => Promise<{ items: Item[] }>,
  sortKey: (item: Item) => string
) {
  return useQuery({
    queryKey,
    queryFn: async () =>
      (await load()).items.sort((left, right) =>
        compareNaturally(sortKey(left), sortKey(right))
      ),
  });
}

export function useWards() {
  return useList(
    queryKeys.wards,
    () => unwrap(api.wards.$get()),
    (ward) => ward.name
  );
}

export function useRooms() {
  return useList(
    queryKeys.rooms,
    () => unwrap(api.rooms.$get()),
    (room) => room.code
  );
}

export function useRoles() {
  return useList(
    queryKeys.roles,
    () => unwrap(api.roles.$get()),
    (role) => role.name
  );
}

export function useUsers() {
  return useList(
    queryKeys.users,
    () => unwrap(api.users.$get()),
    (user) => user.displayName
  );
}

export function useAssignments() {
  return useList(
    queryKeys.assignments,
    () => unwrap(api.assignments.$get()),
    (assignment) => assignment.label
  );
}

export function useShifts() {
  return useList(
    queryKeys.shifts,
    () => unwrap(api.shifts.$get()),
    (shift) => shift.startTime
  );
}
