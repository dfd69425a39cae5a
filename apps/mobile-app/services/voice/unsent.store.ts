import { create } from "zustand";

interface Draft {
  text: string;
  roomCode: string;
}

export interface Clip {
  callId: string;
  toName: string;
  uri: string;
  durationSec: number;
  idempotencyKey: string;
}

/** What has been typed or recorded and not sent. It outlives its screen, and not the sign-in. */
export const useUnsent = create<{
  /** By thread id, or "new". */
  drafts: Record<string, Draft | undefined>;
  clips: Clip[];
}>(() => ({ drafts: {}, clips: [] }));

export function keepDraft(key: string, draft: Draft | undefined): void {
  useUnsent.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}
