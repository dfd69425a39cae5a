import type { VoiceCallAudio } from "./call-transport.types";

// A page cannot choose the earpiece, so off speaker it only plays softly.
const PRIVATE_VOLUME = 0.3;

const element = new Audio();
element.autoplay = true;

export const voiceCallAudio: VoiceCallAudio = {
  startsOnSpeaker: true,
  start: () => voiceCallAudio.setSpeaker(true),
  play(track) {
    element.srcObject = new MediaStream([track]);
  },
  setSpeaker(on) {
    element.volume = on ? 1 : PRIVATE_VOLUME;
  },
  stop() {
    element.srcObject = null;
  },
};
