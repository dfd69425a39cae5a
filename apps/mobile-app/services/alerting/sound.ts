import { Platform, Vibration } from "react-native";
import { stopAll, type Stop } from "@/lib/stop";
import { loop, playOnce, useSpeaker } from "@/lib/tones/speaker";
import { LOOPS, type Chime, type Loop } from "@/lib/tones/tones";
import {
  isRaisingDuress,
  useDuressLane,
} from "@/services/duress/duress-lane.store";

const BUZZ_PATTERN = [0, 400, 200, 400, 3_000];
/** The volume may be down, and the app cannot read it. */
const KEEPS_BUZZING: readonly Loop[] = [
  "duress",
  "emergency",
  "ring",
  "urgent",
];
/** Some phones mute a notification in vibrate mode, and these two cannot be risked. */
const ALWAYS_PLAYED: readonly Loop[] = ["duress", "emergency"];

const held = new Set<Loop>();
let heard: Loop | null = null;
let notificationsSound = false;

/** False in a browser before its first tap, and on the phone of someone who has raised duress. */
export function canSound(): boolean {
  return useSpeaker.getState().unlocked && !isRaisingDuress();
}

export function onCanSoundChange(handler: () => void): Stop {
  let could = canSound();
  const check = () => {
    if (could === canSound()) return;
    could = !could;
    handler();
  };
  return stopAll(useSpeaker.subscribe(check), useDuressLane.subscribe(check));
}

function playMostUrgent(): void {
  const playable = notificationsSound ? ALWAYS_PLAYED : LOOPS;
  const tone = isRaisingDuress()
    ? null
    : (playable.find((candidate) => held.has(candidate)) ?? null);
  if (tone === heard) return;
  heard = tone;
  loop(tone);
  if (Platform.OS === "web") return;
  Vibration.cancel();
  if (tone) Vibration.vibrate(BUZZ_PATTERN, KEEPS_BUZZING.includes(tone));
}

/** Asks for a tone to repeat until it is let go. A more urgent one is heard in its place. */
export function holdTone(tone: Loop, holding: boolean): void {
  holdTones([tone], holding ? [tone] : []);
}

/** Of `tones`, holds exactly `holding`. */
export function holdTones(tones: readonly Loop[], holding: Loop[]): void {
  for (const tone of tones) held.delete(tone);
  for (const tone of holding) held.add(tone);
  playMostUrgent();
}

export function chime(tone: Chime): void {
  if (canSound() && !notificationsSound) playOnce(tone);
}

/** While notifications are making the sound, playing it here too would blur its rhythm. */
export function leaveToNotifications(leaving: boolean): void {
  notificationsSound = leaving;
  playMostUrgent();
}

export function startSound(): Stop {
  return stopAll(useDuressLane.subscribe(playMostUrgent), () =>
    holdTones(LOOPS, [])
  );
}
