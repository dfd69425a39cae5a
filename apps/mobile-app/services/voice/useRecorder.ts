import { VOICEMAIL_MAX_SEC, VOICEMAIL_MIN_SEC } from "@nurse-call/models";
import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from "expo-audio";
import { t } from "i18next";
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { clipFiles } from "@/lib/voice/clip-files";
import { ALARM_AUDIO_MODE } from "@/lib/tones/audio-mode";
import { askForMicrophone } from "./microphone.store";
import { useIsShown } from "@/services/messages/useIsShown";

function allowRecording(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ ...ALARM_AUDIO_MODE, allowsRecording });
}

/** Records one clip of 1 to 60 s. It stops, and keeps what it has, when anything covers its screen. */
export function useRecorder(
  onRecorded: (clip: { uri: string; durationSec: number }) => void
) {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const isShown = useIsShown();
  const { durationMillis } = useAudioRecorderState(recorder);
  const [isRecording, setIsRecording] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const step = useRef<"idle" | "busy" | "recording" | "left">("idle");

  const release = async () => {
    try {
      await recorder.stop();
    } finally {
      await allowRecording(false);
    }
  };

  const begin = async () => {
    if (!(await askForMicrophone())) return false;
    await allowRecording(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
    return true;
  };

  const start = async () => {
    if (step.current !== "idle") return;
    step.current = "busy";
    setProblem(null);
    const began = await begin().catch(() => {
      setProblem(t("voice.voicemail.cannotRecord"));
      return allowRecording(false);
    });
    if (step.current !== "busy") return release().catch(() => undefined);
    step.current = began ? "recording" : "idle";
    if (began) setIsRecording(true);
  };

  const stop = async () => {
    if (step.current !== "recording") return;
    step.current = "busy";
    const seconds = recorder.getStatus().durationMillis / 1000;
    const uri = await release().then(
      () => recorder.uri,
      () => null
    );
    step.current = "idle";
    setIsRecording(false);
    if (!uri) return setProblem(t("voice.voicemail.cannotRecord"));
    if (seconds < VOICEMAIL_MIN_SEC) {
      clipFiles.discard(uri);
      return setProblem(t("voice.voicemail.tooShort"));
    }
    const durationSec = Math.min(Math.round(seconds), VOICEMAIL_MAX_SEC);
    onRecorded({ uri, durationSec });
  };

  const stopLater = useEffectEvent(() => void stop().catch(() => undefined));
  useEffect(() => {
    if (!isRecording) return;
    const timer = setTimeout(stopLater, isShown ? VOICEMAIL_MAX_SEC * 1000 : 0);
    return () => clearTimeout(timer);
  }, [isRecording, isShown]);

  const leave = useEffectEvent(() => {
    if (step.current === "recording") stopLater();
    else step.current = "left";
  });
  // A layout effect ends first, while the phone's recorder has not been released yet.
  useLayoutEffect(() => {
    step.current = "idle";
    return () => leave();
  }, []);

  const elapsedMs = isRecording ? durationMillis : 0;
  return { isRecording, elapsedMs, problem, start, stop };
}
