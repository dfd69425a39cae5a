import type { ReadinessFault } from "@nurse-call/models";
import type { NotifierStatus } from "@/lib/push/notifier.types";

const LOW_BATTERY = 0.2;

export interface DeviceFacts extends NotifierStatus {
  batteryOptimised: boolean;
  /** From 0 to 1, or below 0 where the device does not say. */
  batteryLevel: number;
  charging: boolean;
}

export function faultsOf(
  facts: DeviceFacts,
  canSound: boolean
): ReadinessFault[] {
  const faults: ReadinessFault[] = [];
  if (facts.permission !== "granted") faults.push("notifications");
  if (facts.muted || !canSound) faults.push("sound");
  if (facts.batteryOptimised) faults.push("battery_optimisation");
  if (
    !facts.charging &&
    facts.batteryLevel >= 0 &&
    facts.batteryLevel < LOW_BATTERY
  )
    faults.push("low_battery");
  return faults;
}

/** The faults that can keep an alert from being noticed now. */
export function obstaclesAmong(faults: ReadinessFault[]): ReadinessFault[] {
  return faults.filter((fault) => fault !== "low_battery");
}
