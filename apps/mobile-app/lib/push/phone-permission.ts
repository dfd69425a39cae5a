import * as Notifications from "expo-notifications";
import type { Permission } from "./notifier.types";

export function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return "granted";
  return canAskAgain ? "undecided" : "denied";
}

export async function askPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
}
