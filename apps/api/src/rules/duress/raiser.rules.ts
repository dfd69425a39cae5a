import { DURESS_CANCEL_WINDOW_SEC, phrase } from "@nurse-call/models";
import { secondsFrom } from "../engine/decision";
import { conflict, refusedField } from "../refusal";
import { union } from "../sets";
import { callForHelp, sound, type DuressDraft } from "./alarm.rules";
import type { DuressLocation } from "./duress-record";
import { isAsSure } from "./location.rules";

const PRESS_AGAIN_AFTER_SEC = 5;

export function raise(draft: DuressDraft, holdSec: number): void {
  const { record: event, world } = draft;
  draft.audit.push({
    action: "raised",
    details: {
      holdSec,
      locationText: event.locationText,
      locationParts: event.locationParts,
      isTest: event.isTest,
    },
  });
  if (holdSec === 0)
    return callForHelp(draft, event.isTest ? "test" : "raised");
  event.holdUntil = event.routing.stepDueAt = secondsFrom(world.now, holdSec);
}

export function relocate(draft: DuressDraft, location: DuressLocation): void {
  const { record: event } = draft;
  const hasMoved = location.locationText !== event.locationText;
  if (!hasMoved && location.locationKind === event.locationKind) return;
  Object.assign(event, location);
  draft.audit.push({
    action: "relocated",
    details: {
      locationText: location.locationText,
      locationParts: location.locationParts,
    },
  });
  if (!hasMoved) return;
  // Someone who is running does not look at a silent phone.
  event.routing.reminded = union(event.routing.reminded, event.responderIds);
  sound(draft, "moved", event.responderIds);
}

export function pressAgain(
  draft: DuressDraft,
  holdSec: number,
  location: DuressLocation
): void {
  const { record: event, world } = draft;
  const { lastAlertedAt } = event.routing;
  draft.audit.push({ action: "pressed_again" });
  if (lastAlertedAt === null) {
    if (holdSec === 0) callForHelp(draft, "raised");
  } else if (secondsFrom(lastAlertedAt, PRESS_AGAIN_AFTER_SEC) <= world.now) {
    callForHelp(draft, "pressed_again");
  }
  // Last, so that the move is what the responders are told.
  if (isAsSure(location, event)) relocate(draft, location);
}

export function close(
  draft: DuressDraft,
  state: "resolved" | "cancelled",
  byUserId: string | null,
  note: string | null
): void {
  const { record: event, world } = draft;
  const details =
    state === "resolved"
      ? { note, reason: null }
      : { note: null, reason: note };
  draft.audit.push({
    action: state,
    details: { ...details, inHold: event.alertedAt === null },
  });
  Object.assign(event, {
    state,
    holdUntil: null,
    resolvedAt: world.now,
    resolvedBy: byUserId,
    closingNote: note,
  });
  Object.assign(event.routing, {
    stepDueAt: null,
    deliveryDueAt: null,
    responderCheckDueAt: null,
  });
}

export function cancel(draft: DuressDraft, reason: string | null): void {
  const { record: event, world } = draft;
  if (event.state === "responding") {
    throw conflict("already_responding", "duress.already_responding");
  }
  if (event.alertedAt !== null) {
    if (world.now > secondsFrom(event.alertedAt, DURESS_CANCEL_WINDOW_SEC)) {
      throw conflict("too_late", "duress.too_late_to_cancel");
    }
    if (reason === null)
      throw refusedField(
        "reason_required",
        "reason",
        phrase("duress.reason_required")
      );
  }
  close(draft, "cancelled", event.raisedBy, reason);
}
