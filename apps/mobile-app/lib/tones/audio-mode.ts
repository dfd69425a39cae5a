import type { AudioMode } from "expo-audio";

/** Whoever changes the audio mode, as recording does, must keep these or alarms go silent. */
export const ALARM_AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Another app's sound must never pause an alarm.
  interruptionMode: "mixWithOthers",
} satisfies Partial<AudioMode>;
