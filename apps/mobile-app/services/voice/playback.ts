import { createAudioPlayer } from "expo-audio";
import { t } from "i18next";
import { useEffect } from "react";
import { create } from "zustand";
import { toastError } from "@/lib/toast-error";
import type { Stop } from "@/lib/stop";
import { clipFiles } from "@/lib/voice/clip-files";
import type { ClipSource } from "@/lib/voice/clip-files.types";
import { showToast } from "@/lib/toast";
import { useSession } from "@/services/accounts/session.store";
import { apiFetch } from "@/services/api/api";
import { serverUrl } from "@/services/api/server-address";
import { useIsShown } from "@/services/messages/useIsShown";

export type Playable = {
  id: string;
  /** Called once its sound has really started. */
  onHeard?: () => void;
} & ({ audioRef: string } | { uri: string });

export const usePlayback = create<{ id: string | null; seconds: number }>(
  () => ({ id: null, seconds: 0 })
);

let current: { release?: Stop } | undefined;

export function stopPlaying(): void {
  current?.release?.();
  current = undefined;
  usePlayback.setState({ id: null, seconds: 0 });
}

function fetchClip(audioRef: string): Promise<ClipSource> {
  return clipFiles.fetch({
    uri: serverUrl() + audioRef,
    headers: { Authorization: `Bearer ${useSession.getState().token}` },
    download: () => apiFetch(audioRef),
  });
}

function startPlayer(source: ClipSource, { onHeard }: Playable): Stop {
  // Letting the audio session go when the clip ends would silence an alarm.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let wasHeard = false;
  const updates = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) {
      showToast(t("voice.voicemail.cannotPlay"), "danger");
      return stopPlaying();
    }
    if (!wasHeard && (status.currentTime > 0 || status.didJustFinish)) {
      wasHeard = true;
      onHeard?.();
    }
    if (status.didJustFinish) stopPlaying();
    else usePlayback.setState({ seconds: Math.floor(status.currentTime) });
  });
  player.play();
  return () => {
    updates.remove();
    player.pause();
    player.remove();
  };
}

/** One clip at a time. */
export async function play(clip: Playable): Promise<void> {
  stopPlaying();
  const own: typeof current = (current = {});
  usePlayback.setState({ id: clip.id });
  try {
    const source =
      "uri" in clip ? { uri: clip.uri } : await fetchClip(clip.audioRef);
    const dropCopy = () => {
      if ("audioRef" in clip) clipFiles.discard(source.uri);
    };
    if (current !== own) return dropCopy();
    const stop = startPlayer(source, clip);
    own.release = () => {
      stop();
      dropCopy();
    };
  } catch (error) {
    if (current === own) stopPlaying();
    toastError(error);
  }
}

/** A clip plays only while its screen is shown. */
export function usePlaybackWhileShown(): void {
  const isShown = useIsShown();
  useEffect(() => (isShown ? stopPlaying : undefined), [isShown]);
}
