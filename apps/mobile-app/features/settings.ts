import type { ComponentType } from "react";
import { ServerSettings } from "@/components/advanced/server/ServerSettings.component";
import { NotificationTest } from "@/components/advanced/readiness/NotificationTest.component";

/** Between the profile and Log out, in the order shown. */
export const settingsSections: ComponentType[] = [
  NotificationTest,
  ServerSettings,
];
