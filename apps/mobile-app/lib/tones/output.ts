import { setAudioModeAsync } from "expo-audio";
import { ALARM_AUDIO_MODE } from "./audio-mode";
import type { Output } from "./output.types";

export const output: Output = {
  startsUnlocked: () => true,
  prepare() {
    setAudioModeAsync(ALARM_AUDIO_MODE).catch(console.warn);
  },
  report: () => undefined,
};
