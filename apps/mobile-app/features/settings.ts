import type { ComponentType } from "react";
import { MicrophoneWarning } from "@/components/advanced/calls/MicrophoneWarning.component";
import { ChangePassword } from "@/components/advanced/joining/ChangePassword.component";
import { SelfTest } from "@/components/advanced/duress/SelfTest.component";
import { ServerSettings } from "@/components/advanced/server/ServerSettings.component";
import { NotificationTest } from "@/components/advanced/readiness/NotificationTest.component";
import { MyShiftsRow } from "@/components/advanced/shifts/MyShiftsScreen.component";

/** Between the profile and Log out, in the order shown. */
export const settingsSections: ComponentType[] = [
  MyShiftsRow,
  ChangePassword,
  MicrophoneWarning,
  NotificationTest,
  SelfTest,
  ServerSettings,
];
