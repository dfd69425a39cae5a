import type { ReadinessFault } from "@nurse-call/models";
import * as Battery from "expo-battery";
import { Platform } from "react-native";
import { create } from "zustand";
import { isInView, onViewChange } from "@/lib/app-state";
import { askBatteryExemption } from "@/lib/device/battery-exemption";
import { notifier } from "@/lib/push/notifier";
import { pushGateway } from "./push-gateway";
import { every, stopAll, type Stop } from "@/lib/stop";
import { canSound, leaveToNotifications, onCanSoundChange } from "./sound";
import { onFrame, sendFrame } from "@/services/socket/socket";
import { faultsOf, type DeviceFacts } from "./readiness.rules";

const CHECK_EVERY_MS = 60_000;

/** `facts` is null until the first check. */
export const useReadiness = create<{
  facts: DeviceFacts | null;
  faults: ReadinessFault[];
}>(() => ({
  facts: null,
  faults: [],
}));

function judge(facts: DeviceFacts | null): void {
  if (!facts) return;
  useReadiness.setState({
    facts,
    faults: faultsOf(facts, canSound()),
  });
}

export async function checkReadiness(): Promise<void> {
  try {
    const [status, power, batteryOptimised] = await Promise.all([
      notifier.status(),
      Battery.getPowerStateAsync(),
      Battery.isBatteryOptimizationEnabledAsync(),
    ]);
    const charging = [
      Battery.BatteryState.CHARGING,
      Battery.BatteryState.FULL,
    ].includes(power.batteryState);
    judge({
      ...status,
      batteryOptimised,
      batteryLevel: power.batteryLevel,
      charging,
    });
  } catch (error) {
    console.warn("Could not check this phone", error);
  }
}

/** Opens the prompt or the settings page that puts it right, and checks again. */
export async function fixFault(fault: ReadinessFault): Promise<void> {
  if (
    fault === "notifications" &&
    useReadiness.getState().facts?.permission === "undecided"
  ) {
    await pushGateway.register();
  } else if (fault === "battery_optimisation") {
    await askBatteryExemption();
  } else if (fault !== "low_battery" && notifier.openSettings) {
    await notifier.openSettings();
  }
  await checkReadiness();
}

export function startReadiness(): Stop {
  let told: string | null = null;

  function tellServer(): void {
    const { facts, faults } = useReadiness.getState();
    if (!facts || told === faults.join()) return;
    if (sendFrame({ type: "readiness", faults })) told = faults.join();
  }

  function shareTheSound(): void {
    const { facts } = useReadiness.getState();
    leaveToNotifications(
      notifier.loopsSound &&
        !isInView() &&
        facts?.permission === "granted" &&
        !facts.muted
    );
  }

  const check = () => void checkReadiness();
  check();
  // A browser may be asked only from a tap.
  if (Platform.OS !== "web" && isInView())
    pushGateway.register().then(check, console.warn);

  return stopAll(
    useReadiness.subscribe(tellServer),
    useReadiness.subscribe(shareTheSound),
    onCanSoundChange(() => judge(useReadiness.getState().facts)),
    onFrame("ready", () => {
      told = null;
      tellServer();
    }),
    onViewChange(shareTheSound),
    onViewChange(check),
    every(CHECK_EVERY_MS, check)
  );
}
