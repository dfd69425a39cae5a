import type { Alert } from "@nurse-call/models";
import type { ComponentType } from "react";
import { ExtendNoticeAction } from "@/components/advanced/shifts/ExtendShift.component";

/** What a notice's banner offers besides closing it. */
export const noticeActions: Partial<
  Record<Alert["reason"], ComponentType<{ alert: Alert }>>
> = {
  shift_ending: ExtendNoticeAction,
  shift_ended: ExtendNoticeAction,
};
