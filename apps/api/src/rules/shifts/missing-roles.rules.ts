import type { Role } from "@nurse-call/models";
import type { World } from "../engine/roster";
import { union } from "../sets";
import { canBeReached, type Reach } from "./reach.rules";

/** Those of `roles` that are first for a reason which none of `present` is first for. */
function notStoodInFor(roles: Role[], present: Role[]): Role[] {
  const met = new Set(present.flatMap(({ firstFor }) => firstFor));
  return roles.filter(({ firstFor }) =>
    firstFor.some((reason) => !met.has(reason))
  );
}

/**
 * Which roles that are first for something a room or ward is without. A room lacks only a role
 * that holds rooms on its ward now, so a ward that has no carers at night is not short of them.
 */
export function missingRoles({ directory, staffing }: World, presence: Reach) {
  const firsts = directory
    .all("roles")
    .filter(({ active, firstFor }) => active && firstFor.length > 0);
  const rolesByUser = new Map<string, Role[]>();
  const rolesByWard = new Map<string, Role[]>();
  for (const { userId, roomIds } of firsts.length ? staffing.running : []) {
    const roles = firsts.filter(({ id }) =>
      staffing.hasDuty(userId, (role) => role.id === id)
    );
    rolesByUser.set(userId, roles);
    const rooms = roomIds.flatMap(
      (id) => directory.getActive("rooms", id) ?? []
    );
    for (const wardId of union(rooms.map((room) => room.wardId)))
      rolesByWard.set(wardId, union(rolesByWard.get(wardId) ?? [], roles));
  }

  // A break is planned and short, and the room's other holders hear its calls meanwhile.
  const counts = (id: string) =>
    staffing.isOnBreak(id) || canBeReached(presence, id);
  return {
    fromRoom: (wardId: string, holderIds: string[]) =>
      notStoodInFor(
        rolesByWard.get(wardId) ?? [],
        holderIds.filter(counts).flatMap((id) => rolesByUser.get(id) ?? [])
      ),
    fromWard: (wardId: string) =>
      notStoodInFor(firsts, rolesByWard.get(wardId) ?? []),
  };
}
