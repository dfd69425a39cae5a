import type { Message, Voicemail } from "@nurse-call/models";
import { t } from "i18next";
import { isInView } from "@/lib/app-state";
import { pushGateway } from "@/lib/push/push-gateway";
import { stopAll, type Stop } from "@/lib/stop";
import { chime } from "@/services/alerting/sound";
import { refetch } from "@/services/api/query-client";
import { useSession } from "@/services/accounts/session.store";
import { onFrame } from "@/services/socket/socket";
import { showToast } from "@/services/toast/toast";
import { useUnsent } from "./unsent.store";
import { discardClip } from "./voicemail";

let threadInView: string | null = null;

/** A thread that is being read makes no sound. */
export function watchThread(threadId: string): Stop {
  threadInView = threadId;
  pushGateway.withdraw(threadId);
  return () => {
    if (threadInView === threadId) threadInView = null;
  };
}

// A locked screen shows who it is from, and never what it says.
function tell(id: string, title: string, path: string): void {
  chime("message");
  if (isInView()) showToast(title, "info");
  const body = t("talk.tapToOpen");
  pushGateway.show({ id, channel: "message", title, body, path });
}

function noteMessage({ threadId, fromUserId, fromName }: Message): void {
  refetch(["talk"]);
  const isOwn = fromUserId === useSession.getState().user?.id;
  if (isOwn || threadId === threadInView) return;
  const title = t("talk.messages.from", { name: fromName });
  tell(threadId, title, `/messages/${threadId}`);
}

function noteVoicemail({ id, fromName }: Voicemail): void {
  refetch(["talk"]);
  tell(id, t("talk.voicemail.from", { name: fromName }), "/voicemail");
}

export function startInbox(): Stop {
  return stopAll(
    onFrame("message.new", ({ message }) => noteMessage(message)),
    onFrame("voicemail.new", ({ voicemail }) => noteVoicemail(voicemail)),
    () => {
      useUnsent.getState().clips.forEach(discardClip);
      useUnsent.setState({ drafts: {} });
    }
  );
}
