import type { Role } from "@nurse-call/models";
import type { World } from "../engine/roster";
import { addTo } from "../sets";
import { canBeReached, type Reach } from "./reach.rules";

/** Those of `roles` that are first for a reason which none of `present` is first for. */
function notStoodInFor(roles: Role[], present: Role[]): Role[] {
  return roles.filter(
    (role) =>
      !present.includes(role) &&
      role.firstFor.some(
        (reason) => !present.some(({ firstFor }) => firstFor.includes(reason))
      )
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
    const roles = staffing
      .rolesOf(userId)
      .filter((one) => firsts.includes(one));
    rolesByUser.set(userId, roles);
    for (const roomId of roomIds) {
      const room = directory.getActive("rooms", roomId);
      for (const role of roles)
        if (room && !rolesByWard.get(room.wardId)?.includes(role))
          addTo(rolesByWard, room.wardId, role);
    }
  }

  // A break is planned and short, and the room's other holders hear its calls meanwhile.
  const counts = (id: string) =>
    staffing.isOnBreak(id) || canBeReached(presence, id);
  return {
    fromRoom(wardId: string, holderIds: string[]): Role[] {
      const rostered = rolesByWard.get(wardId);
      if (!rostered) return [];
      const present: Role[] = [];
      for (const id of holderIds)
        if (counts(id)) present.push(...(rolesByUser.get(id) ?? []));
      return notStoodInFor(rostered, present);
    },
    fromWard: (wardId: string) =>
      notStoodInFor(firsts, rolesByWard.get(wardId) ?? []),
  };
}
