import type { VoiceCall } from "@nurse-call/models";
import { t } from "i18next";
import { onViewChange } from "@/lib/app-state";
import { pushGateway } from "@/services/alerting/push-gateway";
import { stopAll, type Stop } from "@/lib/stop";
import { epochOf } from "@/lib/time/format";
import { holdTone } from "@/services/alerting/sound";
import { refetch } from "@/services/api/query-client";
import { VOICE_QUERIES } from "@/services/api/query-keys";
import { serverNow } from "@/services/clock/clock";
import { setInVoiceCall } from "@/services/alerting/duty.store";
import { onFrame } from "@/services/socket/socket";
import { VoiceCallSession } from "./voice-call-session";
import {
  callerOf,
  changeVoiceCallView,
  isLive,
  useVoiceCall,
  type VoiceCallView,
} from "./voice-call.store";
import { checkMicrophone } from "./microphone.store";

const NOTIFICATION_ID = "voice-call";
/** A phone that has lost its link stops ringing by itself, this long after its turn. */
const RING_OVERRUN_MS = 3_000;

let session: VoiceCallSession | undefined;
let ringLimit: ReturnType<typeof setTimeout> | undefined;

export function currentVoiceCall(): VoiceCallSession | undefined {
  return session?.isOver ? undefined : session;
}

export function dial(other: VoiceCallView["other"]): void {
  if (currentVoiceCall()) return changeVoiceCallView({ hidden: false });
  session = new VoiceCallSession(other);
  void session.place();
}

/** Shrinks a call in progress to its banner, and closes one that has ended. */
export function putVoiceCallAway(): void {
  if (isLive(useVoiceCall.getState().view))
    changeVoiceCallView({ hidden: true });
  else useVoiceCall.setState({ view: null });
}

function ring(call: VoiceCall): void {
  const { view } = useVoiceCall.getState();
  // The server rings only someone who is free, so any other call here is over but for the news.
  const isStale = view?.record && view.record.id !== call.id;
  if (isStale) session?.end(null);
  if (currentVoiceCall()) return session?.hear(call);
  session = new VoiceCallSession(callerOf(call), call);
}

function announceRinging(call: VoiceCall | null): void {
  clearTimeout(ringLimit);
  holdTone("ring", call !== null);
  if (!call?.ringing) return pushGateway.withdraw(NOTIFICATION_ID);
  pushGateway.show({
    id: NOTIFICATION_ID,
    channel: "call",
    title: t("voice.call.isCalling", { name: call.callerName }),
    body: t("voice.call.tapToAnswer"),
  });
  const leftMs = epochOf(call.ringing.until) - serverNow();
  ringLimit = setTimeout(() => session?.end(null), leftMs + RING_OVERRUN_MS);
}

function ringingVoiceCallOf(view: VoiceCallView | null): VoiceCall | null {
  return view?.phase === "incoming" ? view.record : null;
}

function holdsMicrophone(view: VoiceCallView | null): boolean {
  const isAnswered = isLive(view) && view?.record?.state === "answered";
  return isAnswered || view?.phase === "ringing";
}

export function startVoiceCalls(): Stop {
  checkMicrophone();
  return stopAll(
    onViewChange(checkMicrophone),
    onFrame("call.incoming", ({ call }) => ring(call)),
    onFrame("call.changed", ({ call }) => {
      session?.hear(call);
      if (call.state !== "ringing") refetch(VOICE_QUERIES);
    }),
    onFrame("call.signal", ({ callId, signal }) =>
      session?.receive(callId, signal)
    ),
    onFrame("ping", () => session?.keepAlive()),
    onFrame("ready", () => void session?.catchUp().catch(console.warn)),
    () => {
      session?.end(null);
      session = undefined;
      useVoiceCall.setState({ view: null });
    },
    useVoiceCall.subscribe(({ view }, before) => {
      if (ringingVoiceCallOf(view) !== ringingVoiceCallOf(before.view))
        announceRinging(ringingVoiceCallOf(view));
      if (holdsMicrophone(view) !== holdsMicrophone(before.view))
        setInVoiceCall(holdsMicrophone(view));
    })
  );
}
