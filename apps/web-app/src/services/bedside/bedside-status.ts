import type { en } from "../../i18n/en";
import type { Connection } from "../device/useLiveView";
import { linesOf, type Need } from "./needs";

export type BedsideStatusName = keyof typeof en.bedside.status;
export type PressProgress = "none" | "sending" | "unsent" | "refused";

interface Situation {
  connection: Connection;
  needs: Need[];
  press: PressProgress;
  /** "I no longer need help" has just left calls that only staff can end. */
  clearNoted: boolean;
}

/** The one thing to tell the resident. Bad news comes first. */
export function bedsideStatus({
  connection,
  needs,
  press,
  clearNoted,
}: Situation): BedsideStatusName {
  const open = needs.filter(({ progress }) => progress !== "cancelled");
  const [line, ...otherLines] = linesOf(open);
  if (press === "unsent" || press === "refused") return press;
  if (connection === "outOfOrder") return "outOfOrder";
  if (press === "sending") return connection === "lost" ? "unsent" : "sending";
  if (connection === "lost") return line ? "offlineAfterCall" : "offline";
  if (connection === "connecting") return "connecting";
  if (!line) return needs.length > 0 ? "cleared" : "idle";
  if (open.some(({ progress }) => progress === "undelivered"))
    return otherLines.length > 0 ? "partlyUndelivered" : "undelivered";
  if (clearNoted) return "clearNoted";
  // "Ana is on the way" heads the page only when she is coming for everything.
  if (otherLines.length > 0) return "several";
  return line.progress === "attending" ? "attending" : "delivered";
}
