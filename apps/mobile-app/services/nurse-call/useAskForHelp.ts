import type { HelpKind, NurseCall } from "@nurse-call/models";
import { router } from "expo-router";
import { useMember } from "@/services/accounts/session.store";
import { queueHelpIn, queueHelpOn } from "@/services/queue/queue";
import { useRoomsById } from "@/services/shifts/useRoomSummary";
import { isAsker, isHelper } from "./help.rules";
import { useNurseCalls } from "./nurse-call-cache";
import { isHeldBy } from "./room-calls.rules";
import { useQueuedSteps } from "./useNurseCallActions";

/** Her unfinished calls for help. */
export function useOwnHelp(): NurseCall[] {
  const { user } = useMember();
  const { data: listed = [] } = useNurseCalls("mine");
  return listed.filter((call) => isAsker(call, user.id));
}

/** Asks on the call that she is with in that room, so that those who come know what for. Otherwise it raises one. */
export function useAskForHelp(shown: NurseCall | undefined) {
  const { user } = useMember();
  const rooms = useRoomsById();
  const queuedSteps = useQueuedSteps();
  const { data: listed = [] } = useNurseCalls("mine");

  const callIn = (roomId: string | null) => {
    if (shown?.roomId === roomId) return shown;
    const there = listed.filter(
      (call) =>
        call.roomId === roomId && queuedSteps.get(call.id) !== "complete"
    );
    return (
      there.find((call) => isAsker(call, user.id)) ??
      there.find(
        (call) =>
          roomId !== null &&
          (isHelper(call, user.id) ||
            isHeldBy(call, user, queuedSteps.get(call.id)))
      )
    );
  };

  return async (kind: HelpKind, roomId: string | null) => {
    const call = callIn(roomId);
    const room = roomId
      ? { id: roomId, code: rooms.get(roomId)?.code ?? null }
      : null;
    const result = await (call
      ? queueHelpOn(call, kind)
      : queueHelpIn(room, kind));
    // Home shows it wherever it went, but another call's screen would not.
    if (shown && result.status === "sent" && result.call.id !== shown.id)
      router.push(`/requests/${result.call.id}`);
  };
}
