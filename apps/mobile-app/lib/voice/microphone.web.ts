import type { Microphone } from "./microphone.types";

export const microphone: Microphone = {
  // expo-audio's own check would prompt.
  async check() {
    if (!isSecureContext) return "insecure";
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return state === "denied" ? "denied" : "usable";
  },
  openSettings: null,
};
