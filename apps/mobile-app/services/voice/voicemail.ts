import { newIdempotencyKey } from "@nurse-call/api-client";
import { clipFiles } from "@/lib/voice/clip-files";
import { apiFetch } from "@/services/api/api";
import { useUnsentClips, type Clip } from "./unsent-clips.store";

export function keepClip(recorded: Omit<Clip, "idempotencyKey">): void {
  const clip = { ...recorded, idempotencyKey: newIdempotencyKey() };
  useUnsentClips.setState(({ clips }) => ({ clips: [...clips, clip] }));
}

export function discardClip(clip: Clip): void {
  useUnsentClips.setState(({ clips }) => ({
    clips: clips.filter((other) => other !== clip),
  }));
  clipFiles.discard(clip.uri);
}

/** The clip is kept until the server has it. */
export async function sendClip(clip: Clip): Promise<void> {
  const body = new FormData();
  body.append("callRecordId", clip.callId);
  body.append("durationSec", String(clip.durationSec));
  body.append("audio", await clipFiles.read(clip.uri));
  await apiFetch("/voicemail", {
    method: "POST",
    headers: { "Idempotency-Key": clip.idempotencyKey },
    body,
  });
  discardClip(clip);
}
