import { Platform } from "react-native";

function isPhoneBrowser(): boolean {
  return Platform.OS === "web" && matchMedia("(pointer: coarse)").matches;
}

/** Whether alerts stop once the app is out of view. */
export function needsToStayOpen(): boolean {
  return Platform.OS === "ios" || isPhoneBrowser();
}
