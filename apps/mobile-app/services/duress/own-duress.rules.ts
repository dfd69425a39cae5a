import { DURESS_CANCEL_WINDOW_SEC, type DuressEvent } from "@nurse-call/models";
import type { Press } from "./duress-lane.types";

/** When the countdown ends, or 0 once there is none. The sooner of the server's and an unconfirmed press's. */
export function countdownEnd(
  event: DuressEvent | null,
  pending: Press | null
): number {
  if (event?.alertedAt) return 0;
  const ends = [
    ...(event?.holdUntil ? [Date.parse(event.holdUntil)] : []),
    ...(pending && !pending.eventId ? [pending.holdEndsAt] : []),
  ];
  return ends.length > 0 ? Math.min(...ends) : 0;
}

/**
 * The event that shows that her latest press arrived. One from before that press
 * does not: it may have been resolved while the phone could not hear.
 */
export function confirmedEvent(
  event: DuressEvent | null,
  pending: Press | null
): DuressEvent | null {
  if (!event || !pending || pending.eventId) return event;
  const { earlierEventId = event.id } = pending;
  return earlierEventId === event.id ? null : event;
}

/** Until when the raiser may cancel with a reason, or 0 if they may not. */
export function cancelWindowEnd(event: DuressEvent | null): number {
  return event?.state === "active" && event.alertedAt
    ? Date.parse(event.alertedAt) + DURESS_CANCEL_WINDOW_SEC * 1_000
    : 0;
}
