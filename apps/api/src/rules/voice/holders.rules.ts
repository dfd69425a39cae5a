import type { VoiceCallTarget } from "@nurse-call/models";
import type { World } from "../engine/roster";
import { union, without } from "../sets";

function holdersOf(
  { targetType, targetId }: VoiceCallTarget,
  callerId: string,
  { staffing, directory }: World
): string[] {
  if (targetType === "person") return without([targetId], [callerId]);
  const post =
    targetType === "role" ? { roleId: targetId } : { assignmentId: targetId };
  const onShift = without(
    union(
      staffing.holders(post, "skipBreaks"),
      staffing.holders(post, "throughBreaks")
    ),
    [callerId]
  );
  if (onShift.length > 0 || targetType === "assignment") return onShift;
  return directory
    .all("users")
    .filter(
      ({ id, active, roleIds }) =>
        active && id !== callerId && roleIds.includes(targetId)
    )
    .sort((left, right) => left.displayName.localeCompare(right.displayName))
    .map(({ id }) => id);
}

/** Never the caller. Reachable holders come first, then by shift start, with those on a break last. */
export function ringingOrder(
  target: VoiceCallTarget,
  callerId: string,
  world: World,
  isReachable: (userId: string) => boolean
): string[] {
  const holderIds = holdersOf(target, callerId, world);
  return union(holderIds.filter(isReachable), holderIds);
}

/** The ward that a person's call or message is reported under when it names no room. */
export function ownWardOf(userId: string, { staffing }: World): string | null {
  return staffing.wardsOf(userId)[0] ?? null;
}
