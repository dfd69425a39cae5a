import { create } from "zustand";

export interface Clip {
  callId: string;
  toName: string;
  uri: string;
  durationSec: number;
  idempotencyKey: string;
}

/** Recorded and not sent. It outlives its screen, and not the sign-in. */
export const useUnsentClips = create<{ clips: Clip[] }>(() => ({ clips: [] }));
