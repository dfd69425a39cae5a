import type { VoiceCallSignal, IceServer } from "@nurse-call/models";

export type AudioState = "flowing" | "interrupted" | "failed";

export interface LineOptions {
  iceServers: IceServer[];
  isCaller: boolean;
  /** For the other end's `receive`. Signals may arrive in any order. */
  onSignal: (signal: VoiceCallSignal) => void;
  onAudio: (state: AudioState) => void;
}

/** This device's end of one call. */
export interface Line {
  /** The caller's end starts once the call has been answered. */
  connect(): void;
  receive(signal: VoiceCallSignal): void;
  setMuted(muted: boolean): void;
  setSpeaker(on: boolean): void;
  close(): void;
}

/** Carries a call's sound. Who rings and who answers is the server's business. */
export interface CallTransport {
  startsOnSpeaker: boolean;
  /** Takes the microphone. */
  open(options: LineOptions): Promise<Line>;
}

/** What WebRTC leaves to the platform: where the sound comes out. */
export interface VoiceCallAudio {
  startsOnSpeaker: boolean;
  start(options: { ringback: boolean }): void;
  play(track: MediaStreamTrack): void;
  setSpeaker(on: boolean): void;
  stop(microphone: MediaStream): void;
}
