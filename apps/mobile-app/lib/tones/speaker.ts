import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import { create } from "zustand";
import { output } from "./output";
import {
  isLoop,
  LOOPS,
  toneFiles,
  type Chime,
  type Loop,
  type Tone,
} from "./tones";

/** `unlocked` is false in a browser until its first tap. */
export const useSpeaker = create<{ unlocked: boolean }>(() => ({
  unlocked: false,
}));

const players = new Map<Tone, AudioPlayer>();
const startingChimes = new Set<Tone>();
let looping: Loop | null = null;
let primed = false;

function createPlayer(tone: Tone): AudioPlayer {
  const player = createAudioPlayer(toneFiles[tone], {
    keepAudioSessionActive: true,
  });
  player.loop = isLoop(tone);
  player.addListener("playbackStatusUpdate", ({ playing }) => {
    const heard = playing && (tone === looping || startingChimes.delete(tone));
    if (heard) useSpeaker.setState({ unlocked: true });
    if (heard || tone !== looping) output.report(tone, heard);
  });
  return player;
}

function playFromStart(tone: Tone): void {
  const player = players.get(tone);
  player?.seekTo(0).catch(console.warn);
  player?.play();
}

/** Safari lets an audio element play later only if it has once been started by a tap. */
function unlock(): void {
  if (primed && useSpeaker.getState().unlocked) return;
  primed = true;
  for (const [tone, player] of players) {
    player.play();
    if (tone !== looping) player.pause();
  }
  useSpeaker.setState({ unlocked: true });
}

/** Loads every tone now, since the lost-link tone is needed when nothing can be fetched. */
export function prepareSpeaker(): void {
  output.prepare({
    tapped: unlock,
    blocked: () => useSpeaker.setState({ unlocked: false }),
  });
  for (const tone of [...LOOPS, "notice", "message"] as const)
    players.set(tone, createPlayer(tone));
  useSpeaker.setState({ unlocked: output.startsUnlocked() });
}

export function loop(tone: Loop | null): void {
  if (tone === looping) return;
  if (looping) players.get(looping)?.pause();
  looping = tone;
  if (tone) playFromStart(tone);
}

export function playOnce(tone: Chime): void {
  startingChimes.add(tone);
  playFromStart(tone);
}
