import type { CallTransport } from "@/lib/voice/call-transport.types";

/** Every line that has been opened, for a test to look at or to cut. */
export const lines = [];

/** Carries no sound: it shakes hands through the same signals, and then says that audio flows. */
export const callTransport: CallTransport = {
  startsOnSpeaker: false,
  async open({ onSignal, onAudio }) {
    const line = {
      isOpen: true,
      muted: false,
      speaker: false,
      onAudio,
      connect: () => onSignal({ type: "offer", sdp: "loopback" }),
      receive({ type }) {
        if (type === "offer") onSignal({ type: "answer", sdp: "loopback" });
        onAudio("flowing");
      },
      setMuted: (muted) => void (line.muted = muted),
      setSpeaker: (on) => void (line.speaker = on),
      close: () => void (line.isOpen = false),
    };
    lines.push(line);
    return line;
  },
};
