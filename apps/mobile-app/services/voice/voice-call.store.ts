import type { CallTarget, VoiceCall } from "@nurse-call/models";
import { create } from "zustand";

export type CallPhase =
  | "dialling"
  | "ringing"
  | "incoming"
  | "connecting"
  | "talking"
  | "interrupted"
  | "ended";

/** The one call that this device shows. */
export interface CallView {
  phase: CallPhase;
  /** Whom Call again would ring: what was dialled, or else the caller. */
  other: CallTarget & { name: string };
  /** Null until the server has taken the call. */
  record: VoiceCall | null;
  /** Why it ended, where that needs saying. */
  outcome: string | null;
  muted: boolean;
  speaker: boolean;
  /** Shrunk to a banner, so that the rest of the app can be used. */
  hidden: boolean;
}

export const useCall = create<{ view: CallView | null }>(() => ({
  view: null,
}));

export function isLive(view: CallView | null): boolean {
  return view !== null && view.phase !== "ended";
}

export function changeCallView(changes: Partial<CallView>): void {
  useCall.setState(({ view }) => ({ view: view && { ...view, ...changes } }));
}

export function callerOf(call: VoiceCall): CallView["other"] {
  return {
    targetType: "person",
    targetId: call.callerId,
    name: call.callerName,
  };
}
