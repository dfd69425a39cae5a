import InCallManager from "react-native-incall-manager";
import { MediaStream, registerGlobals } from "react-native-webrtc";
import type { VoiceCallAudio } from "./call-transport.types";

// Gives a phone the browser's WebRTC names, so that one transport serves both.
registerGlobals();

export const voiceCallAudio: VoiceCallAudio = {
  startsOnSpeaker: false,
  start: ({ ringback }) =>
    InCallManager.start({ media: "audio", ringback: ringback ? "_DTMF_" : "" }),
  // The native library plays a remote track by itself.
  play: () => InCallManager.stopRingback(),
  setSpeaker: (on) => InCallManager.setForceSpeakerphoneOn(on),
  stop(microphone) {
    if (microphone instanceof MediaStream) microphone.release();
    InCallManager.stop();
  },
};
