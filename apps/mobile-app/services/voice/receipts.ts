import { api } from "@/services/api/api";

// Nobody waits on these. If one is lost, its badge stays.

export function markVoiceCallsSeen(): void {
  api.calls.seen.$post().catch(() => undefined);
}

export function markPlayed(id: string): void {
  api.voicemail[":id"].played.$post({ param: { id } }).catch(() => undefined);
}
