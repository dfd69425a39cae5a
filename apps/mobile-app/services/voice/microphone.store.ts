import { requestRecordingPermissionsAsync } from "expo-audio";
import { create } from "zustand";
import { microphone } from "@/lib/voice/microphone";
import type { MicrophoneAccess } from "@/lib/voice/microphone.types";

export const useMicrophone = create<{ access: MicrophoneAccess }>(() => ({
  access: "usable",
}));

export function useHasMicrophone(): boolean {
  return useMicrophone(({ access }) => access === "usable");
}

export function checkMicrophone(): void {
  microphone
    .check()
    .then((access) => useMicrophone.setState({ access }))
    .catch(console.warn);
}

/** Prompts the first time. False if the microphone cannot be used. */
export async function askForMicrophone(): Promise<boolean> {
  if (useMicrophone.getState().access === "insecure") return false;
  const { granted } = await requestRecordingPermissionsAsync();
  useMicrophone.setState({ access: granted ? "usable" : "denied" });
  return granted;
}
