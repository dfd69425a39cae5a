import type { Alert } from "@nurse-call/models";
import type { ComponentType } from "react";
import { ExtendNoticeAction } from "@/components/advanced/shifts/ExtendShift.component";
import { MyShiftsButton } from "@/components/advanced/shifts/MyShiftsScreen.component";
import { UncoveredNoticeAction } from "@/components/advanced/shifts/coverage/UncoveredRooms.component";
import { FaultyCallPointNotice } from "@/components/advanced/devices/FaultyCallPointNotice.component";

/** What a notice's banner offers besides closing it. */
export const noticeActions: Partial<
  Record<Alert["reason"], ComponentType<{ alert: Alert }>>
> = {
  call_point_faulty: FaultyCallPointNotice,
  roster_changed: MyShiftsButton,
  rooms_uncovered: UncoveredNoticeAction,
  shift_ending: ExtendNoticeAction,
  shift_ended: ExtendNoticeAction,
};
