import type { BedsideCallView } from "@nurse-call/models";
import type { en } from "../../i18n/en";
import type { Connection } from "../device/useLiveView";

export type BedsideStatusName = keyof typeof en.bedside.status;
export type PressProgress = "none" | "sending" | "unsent" | "refused";

interface Situation {
  connection: Connection;
  call: BedsideCallView | null;
  press: PressProgress;
  /** The call as it stood after "I no longer need help", unless a press has followed. */
  afterClear: BedsideCallView | undefined;
}

/** The one thing to tell the resident. Bad news comes first. */
export function bedsideStatus({
  connection,
  call,
  press,
  afterClear,
}: Situation): BedsideStatusName {
  if (press === "unsent" || press === "refused") return press;
  if (press === "sending") return connection === "lost" ? "unsent" : "sending";
  if (connection === "lost") return call ? "offlineAfterCall" : "offline";
  if (connection === "connecting") return "connecting";
  if (!call) return afterClear?.state === "completed" ? "cleared" : "idle";
  if (!call.attendingName && call.deliveredCount === 0) return "undelivered";
  if (afterClear?.id === call.id) return "clearNoted";
  return call.attendingName ? "attending" : "delivered";
}
