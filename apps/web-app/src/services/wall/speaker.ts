import assistance from "@nurse-call/config/tones/assistance.wav";
import emergency from "@nurse-call/config/tones/emergency.wav";
import lostLink from "@nurse-call/config/tones/lost_link.wav";
import routine from "@nurse-call/config/tones/routine.wav";
import urgent from "@nurse-call/config/tones/urgent.wav";

export const TONE_FILES = {
  emergency,
  urgent,
  assistance,
  routine,
  lost_link: lostLink,
};
export type Tone = keyof typeof TONE_FILES;

let opened: AudioContext | undefined;
const output = () => (opened ??= new AudioContext());

export function canSound(): boolean {
  return output().state === "running";
}

// Kept for the tab, since a browser may honour a touch for one reload and no more.
const NEEDED_TOUCH = "nurse-call.ward.sound-needed-touch";

/** False when the browser sounds untouched, or nobody has touched the page yet. */
export const soundRestsOnTouch = () =>
  sessionStorage.getItem(NEEDED_TOUCH) !== null;

function unlock(): void {
  if (!canSound()) sessionStorage.setItem(NEEDED_TOUCH, "yes");
  void output().resume();
}

/** A browser keeps a page silent until it is touched. */
export function watchCanSound(onChange: () => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  output().addEventListener("statechange", onChange, { signal });
  document.addEventListener("click", unlock, { signal });
  return () => watching.abort();
}

export async function loadTone(file: string): Promise<AudioBuffer> {
  const response = await fetch(file);
  return output().decodeAudioData(await response.arrayBuffer());
}

/** Loops until the returned function is called. The pause between rounds is in the file. */
export function loopTone(tone: Tone, buffer: AudioBuffer): () => void {
  const source = new AudioBufferSourceNode(output(), { buffer, loop: true });
  source.connect(output().destination);
  source.start();
  document.documentElement.dataset.tone = tone;
  return () => {
    source.stop();
    delete document.documentElement.dataset.tone;
  };
}
