// iOS and the browser can only keep the screen on. Android has a file of its own.
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { needsToStayOpen } from "@/lib/device/device-kind";
import type { Keeper } from "./keeper.types";

const TAG = "on-shift";
let awake = false;

export const keeper: Keeper = {
  suspendsOutOfView: Platform.OS === "ios",
  prepare: () => undefined,
  async hold() {
    if (!needsToStayOpen()) return;
    await activateKeepAwakeAsync(TAG);
    awake = true;
  },
  async release() {
    if (!awake) return;
    awake = false;
    await deactivateKeepAwake(TAG);
  },
  setDeadMan: () => Promise.resolve(),
};
