import { groupByRoom, type NurseCall } from "@nurse-call/models";
import { useMember } from "@/services/accounts/session.store";
import { useNurseCalls } from "./nurse-call-cache";
import { isFreeFor, isHeldBy } from "./room-calls.rules";
import { useQueuedSteps } from "./useNurseCallActions";

/** The other calls from a call's room that are in this person's list. */
export function useRoomCalls(call: NurseCall) {
  const { user } = useMember();
  const queuedSteps = useQueuedSteps();
  const { data: listed = [] } = useNurseCalls("mine");
  const [room] = groupByRoom([call, ...listed]);
  const all = room?.filter(({ id }) => id !== call.id) ?? [];
  const those = (matches: typeof isFreeFor) =>
    all.filter((other) => matches(other, user, queuedSteps.get(other.id)));
  return { all, free: those(isFreeFor), held: those(isHeldBy) };
}
