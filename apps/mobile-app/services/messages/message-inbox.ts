import type { Message } from "@nurse-call/models";
import { t } from "i18next";
import { stopAll, type Stop } from "@/lib/stop";
import { announceArrival } from "@/services/alerting/arrival";
import { refetch } from "@/services/api/query-client";
import { MESSAGE_QUERIES } from "@/services/api/query-keys";
import { onFrame } from "@/services/socket/socket";
import { pushGateway } from "@/services/alerting/push-gateway";
import { useSession } from "@/services/accounts/session.store";
import { useDrafts } from "./drafts.store";

let threadInView: string | null = null;

/** A thread that is being read makes no sound. */
export function watchThread(threadId: string): Stop {
  threadInView = threadId;
  pushGateway.withdraw(threadId);
  return () => {
    if (threadInView === threadId) threadInView = null;
  };
}

function noteMessage({ threadId, fromUserId, fromName }: Message): void {
  refetch(MESSAGE_QUERIES);
  const isOwn = fromUserId === useSession.getState().user?.id;
  if (isOwn || threadId === threadInView) return;
  const title = t("messages.from", { name: fromName });
  announceArrival(threadId, title, `/messages/${threadId}`);
}

export function startMessageInbox(): Stop {
  return stopAll(
    onFrame("message.new", ({ message }) => noteMessage(message)),
    () => useDrafts.setState({ drafts: {} })
  );
}
