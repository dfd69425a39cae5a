import type { Alert } from "@nurse-call/models";
import type { ComponentType } from "react";

/** What a notice's banner offers besides closing it. */
export const noticeActions: Partial<
  Record<Alert["reason"], ComponentType<{ alert: Alert }>>
> = {};
