import { BackHandler } from "react-native";

/** Gives the device's back button to `onBack`. Navigation is safe again once the release has resolved. */
export function catchBack(onBack: () => void): () => Promise<void> {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => Promise.resolve(subscription.remove());
}
