import type { Tone } from "./tones";

/** What a platform adds around the players. */
export interface Output {
  /** Whether sound is allowed before anyone has touched the app. */
  startsUnlocked(): boolean;
  prepare(events: { tapped: () => void; blocked: () => void }): void;
  /** A player has reported that it started or stopped. */
  report(tone: Tone, playing: boolean): void;
}
