import { create } from "zustand";

interface Duty {
  onShift: boolean;
  inVoiceCall: boolean;
  /** On shift, and the server has been out of reach for too long, or cannot take calls. */
  lostLink: "no" | "sounding" | "snoozed";
}

export const OFF_DUTY: Duty = {
  onShift: false,
  inVoiceCall: false,
  lostLink: "no",
};

export const useDuty = create<Duty>(() => OFF_DUTY);

/** Keeps the microphone and the socket alive when the screen goes off during a call. */
export function setInVoiceCall(inVoiceCall: boolean): void {
  useDuty.setState({ inVoiceCall });
}
