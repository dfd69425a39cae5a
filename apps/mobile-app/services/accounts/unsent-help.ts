import { useEffect, useReducer } from "react";
import { stopAll } from "@/lib/stop";
import {
  unsentDuress,
  useDuressLane,
} from "@/services/duress/duress-lane.store";
import {
  isSummoning,
  savedQueueOf,
  useQueue,
  type Action,
} from "@/services/queue/queue.store";
import { useSession } from "./session.store";

/** What Log out does with calls for help that nobody has been told of. */
export type UnsentChoice = "sendLater" | "discard";

/** From the disk, since another browser tab may have added to it. */
export function unsentActionsOf(userId: string): Action[] {
  return savedQueueOf(userId).read() ?? useQueue.getState().actions;
}

export function unsentHelp() {
  const { user } = useSession.getState();
  const actions = user ? unsentActionsOf(user.id) : [];
  const raises = actions.filter(isSummoning);
  const hasDuress = unsentDuress().length > 0;
  return { raises, hasDuress, isEmpty: !hasDuress && raises.length === 0 };
}

export function useUnsentHelp(): ReturnType<typeof unsentHelp> {
  const [help, readAgain] = useReducer(unsentHelp, undefined, unsentHelp);
  useEffect(
    () =>
      stopAll(
        useQueue.subscribe(readAgain),
        useDuressLane.subscribe(readAgain)
      ),
    []
  );
  return help;
}
