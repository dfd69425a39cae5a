import type { ComponentType } from "react";
import { MicrophoneWarning } from "@/components/advanced/calls/MicrophoneWarning.component";
import { SelfTest } from "@/components/advanced/duress/SelfTest.component";
import { ServerSettings } from "@/components/advanced/server/ServerSettings.component";
import { NotificationTest } from "@/components/advanced/readiness/NotificationTest.component";

/** Between the profile and Log out, in the order shown. */
export const settingsSections: ComponentType[] = [
  MicrophoneWarning,
  NotificationTest,
  SelfTest,
  ServerSettings,
];
