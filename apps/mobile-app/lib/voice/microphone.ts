import { getRecordingPermissionsAsync } from "expo-audio";
import { Linking } from "react-native";
import type { Microphone } from "./microphone.types";

export const microphone: Microphone = {
  async check() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return granted || canAskAgain ? "usable" : "denied";
  },
  openSettings: () => Linking.openSettings(),
};
