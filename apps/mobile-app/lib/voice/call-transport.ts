import type { VoiceCallSignal } from "@nurse-call/models";
import { voiceCallAudio } from "./voice-call-audio";
import type {
  AudioState,
  CallTransport,
  Line,
  LineOptions,
} from "./call-transport.types";

const AUDIO_STATES: Partial<Record<RTCPeerConnectionState, AudioState>> = {
  connected: "flowing",
  disconnected: "interrupted",
  failed: "failed",
};

async function openLine(options: LineOptions): Promise<Line> {
  const { iceServers, isCaller, onSignal, onAudio } = options;
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
  const peer = new RTCPeerConnection({ iceServers });
  const tracks = microphone.getAudioTracks();
  for (const track of tracks) peer.addTrack(track, microphone);
  voiceCallAudio.start({ ringback: isCaller });

  peer.ontrack = ({ track }) => voiceCallAudio.play(track);
  peer.onicecandidate = ({ candidate: found }) => {
    if (found?.candidate) {
      const { candidate, sdpMid } = found;
      onSignal({ type: "candidate", candidate, sdpMid });
    }
  };
  peer.onconnectionstatechange = () => {
    const state = AUDIO_STATES[peer.connectionState];
    if (state) onAudio(state);
  };

  const describe = async (type: "offer" | "answer") => {
    const description = await (type === "offer"
      ? peer.createOffer()
      : peer.createAnswer());
    await peer.setLocalDescription(description);
    onSignal({ type, sdp: description.sdp ?? "" });
  };

  const waiting: RTCIceCandidateInit[] = [];
  const receive = async (signal: VoiceCallSignal) => {
    if (signal.type === "candidate") {
      waiting.push(signal);
    } else {
      await peer.setRemoteDescription(signal);
      if (signal.type === "offer") await describe("answer");
    }
    if (!peer.remoteDescription) return;
    // One route that cannot be used does not spoil the others.
    await Promise.allSettled(
      waiting.splice(0).map((candidate) => peer.addIceCandidate(candidate))
    );
  };

  const fail = () => onAudio("failed");
  return {
    connect: () => void describe("offer").catch(fail),
    receive: (signal) => void receive(signal).catch(fail),
    setMuted(muted) {
      for (const track of tracks) track.enabled = !muted;
    },
    setSpeaker: (on) => voiceCallAudio.setSpeaker(on),
    close() {
      peer.close();
      for (const track of tracks) track.stop();
      voiceCallAudio.stop(microphone);
    },
  };
}

/** WebRTC, straight between the two devices or through the site's own TURN server. */
export const callTransport: CallTransport = {
  startsOnSpeaker: voiceCallAudio.startsOnSpeaker,
  open: openLine,
};
