import type { Voicemail } from "@nurse-call/models";
import { t } from "i18next";
import { stopAll, type Stop } from "@/lib/stop";
import { announceArrival } from "@/services/alerting/arrival";
import { refetch } from "@/services/api/query-client";
import { VOICE_QUERIES } from "@/services/api/query-keys";
import { onFrame } from "@/services/socket/socket";
import { useUnsentClips } from "./unsent-clips.store";
import { discardClip } from "./voicemail";

function noteVoicemail({ id, fromName }: Voicemail): void {
  refetch(VOICE_QUERIES);
  announceArrival(
    id,
    t("voice.voicemail.from", { name: fromName }),
    "/voicemail"
  );
}

export function startVoicemailInbox(): Stop {
  return stopAll(
    onFrame("voicemail.new", ({ voicemail }) => noteVoicemail(voicemail)),
    () => useUnsentClips.getState().clips.forEach(discardClip)
  );
}
