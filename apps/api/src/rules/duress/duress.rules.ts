import {
  DURESS_CANCEL_WINDOW_SEC,
  isUnfinishedDuress,
} from "@nurse-call/models";
import { secondsFrom, type Actor, type Decision } from "../decision";
import { conflict, forbidden, invalid } from "../refusal";
import type { World } from "../roster";
import { union, within, without } from "../sets";
import {
  callBeyondShift,
  callForHelp,
  sound,
  widenIfSilent,
  type DuressDraft,
} from "./alarm.rules";
import type { DuressLocation, DuressRecord } from "./duress-record";
import { isAsSure } from "./location.rules";

const PRESS_AGAIN_AFTER_SEC = 5;
const UNREACHABLE_LIMIT_SEC = 60;
const REMIND_EVERY_SEC = 600;

export type DuressAction =
  | { type: "respond" | "decline" }
  | { type: "resolve"; note: string | null }
  | { type: "cancel"; reason: string | null }
  | { type: "relocate"; location: DuressLocation };

export type DuressChange =
  | (DuressAction & { actor: Actor })
  | { type: "raise"; holdSec: number }
  | { type: "press"; holdSec: number; location: DuressLocation }
  | { type: "due" | "undelivered" | "rosterChanged" }
  | { type: "received"; userIds: string[] }
  | { type: "signedOut"; sessionId: string }
  | {
      type: "checkResponders";
      unreachableSince: (userId: string) => number | null;
    };

function raise(draft: DuressDraft, holdSec: number): void {
  const { record: event, world } = draft;
  draft.audit.push({
    action: "raised",
    details: {
      holdSec,
      locationText: event.locationText,
      isTest: event.isTest,
    },
  });
  if (holdSec === 0)
    return callForHelp(draft, event.isTest ? "test" : "raised");
  event.holdUntil = event.routing.stepDueAt = secondsFrom(world.now, holdSec);
}

function relocate(draft: DuressDraft, location: DuressLocation): void {
  if (
    location.locationText === draft.record.locationText &&
    location.locationKind === draft.record.locationKind
  )
    return;
  Object.assign(draft.record, location);
  draft.audit.push({
    action: "relocated",
    details: { locationText: location.locationText },
  });
}

function pressAgain(
  draft: DuressDraft,
  holdSec: number,
  location: DuressLocation
): void {
  const { record: event, world } = draft;
  const { lastAlertedAt } = event.routing;
  draft.audit.push({ action: "pressed_again" });
  if (isAsSure(location, event)) relocate(draft, location);
  if (lastAlertedAt === null) {
    if (holdSec === 0) callForHelp(draft, "raised");
  } else if (secondsFrom(lastAlertedAt, PRESS_AGAIN_AFTER_SEC) <= world.now) {
    callForHelp(draft, "pressed_again");
  }
}

function close(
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

function cancel(draft: DuressDraft, reason: string | null): void {
  const { record: event, world } = draft;
  if (event.state === "responding") {
    throw conflict(
      "already_responding",
      "Someone is already on the way. Resolve it when you are safe."
    );
  }
  if (event.alertedAt !== null) {
    if (world.now > secondsFrom(event.alertedAt, DURESS_CANCEL_WINDOW_SEC)) {
      throw conflict(
        "too_late",
        "It is too late to cancel. Resolve it when you are safe."
      );
    }
    if (reason === null)
      throw invalid(
        "reason",
        "The alert went out. Say why you are cancelling it.",
        "reason_required"
      );
  }
  close(draft, "cancelled", event.raisedBy, reason);
}

function respond(draft: DuressDraft, { userId, sessionId }: Actor): void {
  const { record: event, world } = draft;
  const { routing } = event;
  if (userId === event.raisedBy)
    throw forbidden("You cannot respond to your own alert.");
  routing.reminded = without(routing.reminded, [userId]);
  if (event.responderIds.includes(userId)) return;

  if (event.state === "active")
    routing.stepDueAt = secondsFrom(world.now, REMIND_EVERY_SEC);
  event.state = "responding";
  event.respondedAt ??= world.now;
  event.responderIds = [...event.responderIds, userId];
  routing.responses = [
    ...routing.responses,
    { userId, sessionId, at: world.now },
  ];
  routing.responderCheckDueAt ??= secondsFrom(world.now, UNREACHABLE_LIMIT_SEC);
  Object.assign(routing, { callingAll: false, deliveryDueAt: null });
  draft.audit.push({ action: "responded" });
}

function withdraw(
  draft: DuressDraft,
  userIds: string[],
  why: "declined" | "signed_out" | "unreachable"
): void {
  const { record: event, world } = draft;
  const { routing } = event;
  if (userIds.length === 0) return;
  for (const id of userIds)
    draft.audit.push({
      action: "withdrew",
      details: { name: world.directory.nameOf(id), why },
    });
  event.responderIds = without(event.responderIds, userIds);
  routing.responses = routing.responses.filter(
    (response) => !userIds.includes(response.userId)
  );
  routing.reminded = without(routing.reminded, userIds);
  routing.declined = union(routing.declined, userIds);
  if (event.responderIds.length > 0) return;

  event.state = "active";
  routing.responderCheckDueAt = null;
  draft.audit.push({ action: "reactivated" });
  callForHelp(draft, "responder_withdrew", userIds);
}

function decline(draft: DuressDraft, userId: string): void {
  const { record: event } = draft;
  const { routing } = event;
  if (userId === event.raisedBy)
    throw forbidden("This is your own alert. Cancel or resolve it.");
  if (event.responderIds.includes(userId))
    return withdraw(draft, [userId], "declined");
  routing.reminded = without(routing.reminded, [userId]);
  if (routing.declined.includes(userId)) return;
  routing.declined = [...routing.declined, userId];
  draft.audit.push({ action: "declined" });
  widenIfSilent(draft, "declined");
}

function checkResponders(
  draft: DuressDraft,
  unreachableSince: (userId: string) => number | null
): void {
  const {
    record: { routing },
    world,
  } = draft;
  const limits = routing.responses.map(({ userId, at }) => ({
    userId,
    dueAt: secondsFrom(
      Math.max(at, unreachableSince(userId) ?? world.now),
      UNREACHABLE_LIMIT_SEC
    ),
  }));
  const pending = limits.filter(({ dueAt }) => dueAt > world.now);
  routing.responderCheckDueAt =
    pending.length > 0 ? Math.min(...pending.map(({ dueAt }) => dueAt)) : null;
  withdraw(
    draft,
    without(limits, pending).map(({ userId }) => userId),
    "unreachable"
  );
}

function passTime(draft: DuressDraft): void {
  const { record: event, world } = draft;
  const { routing } = event;
  if (event.isTest) return close(draft, "cancelled", null, "not_answered");
  if (event.alertedAt === null) {
    draft.audit.push({ action: "hold_ended" });
    return callForHelp(draft, "raised");
  }
  if (event.state === "active") {
    event.realertCount += 1;
    Object.assign(routing, { beyondShift: true, deliveryDueAt: null });
    draft.audit.push({ action: "repeated" });
    return callForHelp(draft, "repeated");
  }
  routing.reminded = without(
    union(
      event.responderIds,
      world.staffing.leads(event.wardId, "throughBreaks")
    ),
    [event.raisedBy]
  );
  routing.stepDueAt = secondsFrom(world.now, REMIND_EVERY_SEC);
  draft.audit.push({ action: "reminded" });
  sound(draft, "reminder", routing.reminded);
}

function act(draft: DuressDraft, action: DuressAction, actor: Actor): void {
  const { record: event } = draft;
  const isRaiser = actor.userId === event.raisedBy;
  // Any answer to a self-test shows that it was seen.
  if (event.isTest) return close(draft, "resolved", actor.userId, null);
  switch (action.type) {
    case "respond":
      return respond(draft, actor);
    case "decline":
      return decline(draft, actor.userId);
    case "resolve":
      if (!isRaiser && !event.responderIds.includes(actor.userId))
        throw forbidden("Respond first, then resolve it.");
      return close(draft, "resolved", actor.userId, action.note);
    case "cancel":
      if (!isRaiser)
        throw forbidden("Only the person who raised this alert can cancel it.");
      return cancel(draft, action.reason);
    case "relocate":
      if (!isRaiser)
        throw forbidden(
          "Only the person who raised this alert can change where it is."
        );
      return relocate(draft, action.location);
  }
}

function apply(draft: DuressDraft, change: DuressChange): void {
  const { record: event, world } = draft;
  const { routing } = event;
  if ("actor" in change) return act(draft, change, change.actor);
  switch (change.type) {
    case "raise":
      return raise(draft, change.holdSec);
    case "press":
      return pressAgain(draft, change.holdSec, change.location);
    case "due":
      return passTime(draft);
    case "undelivered":
      return callBeyondShift(draft, "undelivered");
    case "checkResponders":
      return checkResponders(draft, change.unreachableSince);
    case "received":
      routing.receivedBy = union(routing.receivedBy, change.userIds);
      if (within(change.userIds, routing.sounding).length > 0)
        routing.deliveryDueAt = null;
      return;
    case "signedOut": {
      const leaving = routing.responses.filter(
        ({ sessionId }) => sessionId === change.sessionId
      );
      return withdraw(
        draft,
        leaving.map(({ userId }) => userId),
        "signed_out"
      );
    }
    case "rosterChanged":
      withdraw(
        draft,
        event.responderIds.filter((id) => !world.signedIn.has(id)),
        "signed_out"
      );
      return widenIfSilent(draft, "waiting");
  }
}

export function decideDuress(
  event: DuressRecord,
  change: DuressChange,
  world: World
): Decision<DuressRecord> {
  const draft: DuressDraft = {
    record: { ...event, routing: { ...event.routing } },
    audit: [],
    rounds: [],
    world,
  };
  if (!isUnfinishedDuress(event)) {
    if ("actor" in change)
      throw conflict("finished", `This alert is already ${event.state}.`);
    return draft;
  }
  apply(draft, change);
  sound(draft, "waiting");
  return draft;
}
