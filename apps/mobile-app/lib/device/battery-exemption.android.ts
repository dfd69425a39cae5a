import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";

export async function askBatteryExemption(): Promise<void> {
  await startActivityAsync(
    ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS,
    {
      data: `package:${Constants.expoConfig?.android?.package ?? ""}`,
    }
  );
}
