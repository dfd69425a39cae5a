import type { ComponentType } from "react";
import { MicrophoneWarning } from "@/components/advanced/voice/MicrophoneWarning.component";
import { ChangePassword } from "@/components/advanced/accounts/ChangePassword.component";
import { SelfTest } from "@/components/advanced/duress/SelfTest.component";
import { ServerSettings } from "@/components/advanced/accounts/ServerSettings.component";
import { NotificationTest } from "@/components/advanced/alerting/NotificationTest.component";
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
