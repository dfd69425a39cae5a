import type { VoiceCallTarget, VoiceCall } from "@nurse-call/models";
import { create } from "zustand";

export type VoiceCallPhase =
  | "dialling"
  | "ringing"
  | "incoming"
  | "connecting"
  | "talking"
  | "interrupted"
  | "ended";

/** The one call that this device shows. */
export interface VoiceCallView {
  phase: VoiceCallPhase;
  /** Whom Call again would ring: what was dialled, or else the caller. */
  other: VoiceCallTarget & { name: string };
  /** Null until the server has taken the call. */
  record: VoiceCall | null;
  /** Why it ended, where that needs saying. */
  outcome: string | null;
  muted: boolean;
  speaker: boolean;
  /** Shrunk to a banner, so that the rest of the app can be used. */
  hidden: boolean;
}

export const useVoiceCall = create<{ view: VoiceCallView | null }>(() => ({
  view: null,
}));

export function isLive(view: VoiceCallView | null): boolean {
  return view !== null && view.phase !== "ended";
}

export function changeVoiceCallView(changes: Partial<VoiceCallView>): void {
  useVoiceCall.setState(({ view }) => ({
    view: view && { ...view, ...changes },
  }));
}

export function callerOf(call: VoiceCall): VoiceCallView["other"] {
  return {
    targetType: "person",
    targetId: call.callerId,
    name: call.callerName,
  };
}
