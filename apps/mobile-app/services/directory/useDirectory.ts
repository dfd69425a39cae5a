import { compareNaturally } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";

// Each list is whole, inactive records too, since old records still name them.
function useList<Item>(
  name: string,
  load: () => Promise<{ items: Item[] }>,
  sortKey: (item: Item) => string
) {
  return useQuery({
    queryKey: ["directory", name],
    queryFn: async () =>
      (await load()).items.sort((left, right) =>
        compareNaturally(sortKey(left), sortKey(right))
      ),
  });
}

export function useWards() {
  return useList(
    "wards",
    () => unwrap(api.wards.$get()),
    (ward) => ward.name
  );
}

export function useRooms() {
  return useList(
    "rooms",
    () => unwrap(api.rooms.$get()),
    (room) => room.code
  );
}

export function useRoles() {
  return useList(
    "roles",
    () => unwrap(api.roles.$get()),
    (role) => role.name
  );
}

export function useUsers() {
  return useList(
    "users",
    () => unwrap(api.users.$get()),
    (user) => user.displayName
  );
}

export function useAssignments() {
  return useList(
    "assignments",
    () => unwrap(api.assignments.$get()),
    (assignment) => assignment.label
  );
}

export function useShifts() {
  return useList(
    "shifts",
    () => unwrap(api.shifts.$get()),
    (shift) => shift.startTime
  );
}
