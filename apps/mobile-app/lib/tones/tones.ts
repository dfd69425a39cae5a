import assistance from "@nurse-call/config/tones/assistance.wav";
import duress from "@nurse-call/config/tones/duress.wav";
import emergency from "@nurse-call/config/tones/emergency.wav";
import lostLink from "@nurse-call/config/tones/lost_link.wav";
import message from "@nurse-call/config/tones/message.wav";
import notice from "@nurse-call/config/tones/notice.wav";
import ring from "@nurse-call/config/tones/ring.wav";
import routine from "@nurse-call/config/tones/routine.wav";
import urgent from "@nurse-call/config/tones/urgent.wav";

/** The tones that repeat, most urgent first. Only one is heard at a time. */
export const LOOPS = [
  "duress",
  "emergency",
  "ring",
  "urgent",
  "assistance",
  "routine",
  "lost_link",
] as const;
export type Loop = (typeof LOOPS)[number];
export type Chime = "notice" | "message";
export type Tone = Loop | Chime;

export const toneFiles: Record<Tone, number> = {
  duress,
  emergency,
  ring,
  urgent,
  assistance,
  routine,
  lost_link: lostLink,
  notice,
  message,
};

export function isLoop(tone: Tone): tone is Loop {
  return tone !== "notice" && tone !== "message";
}
