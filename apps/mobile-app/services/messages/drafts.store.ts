import { create } from "zustand";

interface Draft {
  text: string;
  roomCode: string;
}

/** Typed and not sent, by thread id or "new". It outlives its screen, and not the sign-in. */
export const useDrafts = create<{ drafts: Record<string, Draft | undefined> }>(
  () => ({ drafts: {} })
);

export function keepDraft(key: string, draft: Draft | undefined): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}
