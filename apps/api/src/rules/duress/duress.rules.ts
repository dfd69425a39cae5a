import { isUnfinishedDuress } from "@nurse-call/models";
import { secondsFrom, type Actor, type Decision } from "../engine/decision";
import { conflict, forbidden } from "../refusal";
import type { World } from "../engine/roster";
import { draftOf } from "../engine/sounding";
import { union, within, without } from "../sets";
import {
  callBeyondShift,
  callForHelp,
  sound,
  widenIfSilent,
  type DuressDraft,
} from "./alarm.rules";
import type { DuressLocation, DuressRecord } from "./duress-record";
import { cancel, close, pressAgain, raise, relocate } from "./raiser.rules";
import {
  checkResponders,
  decline,
  REMIND_EVERY_SEC,
  respond,
  withdraw,
} from "./responders.rules";

export type DuressAction =
  | { type: "respond" | "decline" }
  | { type: "resolve"; note: string | null }
  | { type: "cancel"; reason: string | null }
  | { type: "relocate"; location: DuressLocation };

export type DuressChange =
  | (DuressAction & { actor: Actor })
  | { type: "raise"; holdSec: number; sessionId: string }
  | { type: "press"; holdSec: number; location: DuressLocation }
  | { type: "due" | "undelivered" | "rosterChanged" }
  | { type: "received" | "phonesLost"; userIds: string[] }
  | { type: "signedOut"; sessionId: string }
  | {
      type: "checkResponders";
      unreachableSince: (userId: string) => number | null;
    };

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

/** Any answer shows that it was seen, but only on the device that was being tested. */
function answerTest(draft: DuressDraft, { userId, sessionId }: Actor): void {
  const { testSessionId = sessionId } = draft.record.routing;
  if (testSessionId !== sessionId)
    throw forbidden("duress.test_on_other_device");
  close(draft, "resolved", userId, null);
}

function act(draft: DuressDraft, action: DuressAction, actor: Actor): void {
  const { record: event } = draft;
  const isRaiser = actor.userId === event.raisedBy;
  if (event.isTest) return answerTest(draft, actor);
  switch (action.type) {
    case "respond":
      return respond(draft, actor);
    case "decline":
      return decline(draft, actor.userId);
    case "resolve":
      if (!isRaiser && !event.responderIds.includes(actor.userId))
        throw forbidden("duress.respond_first");
      return close(draft, "resolved", actor.userId, action.note);
    case "cancel":
      if (!isRaiser) throw forbidden("duress.only_raiser_cancels");
      return cancel(draft, action.reason);
    case "relocate":
      if (!isRaiser) throw forbidden("duress.only_raiser_moves");
      return relocate(draft, action.location);
  }
}

function apply(draft: DuressDraft, change: DuressChange): void {
  const { record: event, world } = draft;
  const { routing } = event;
  if ("actor" in change) return act(draft, change, change.actor);
  switch (change.type) {
    case "raise":
      if (event.isTest) routing.testSessionId = change.sessionId;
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
    case "phonesLost":
      routing.receivedBy = without(routing.receivedBy, change.userIds);
      return widenIfSilent(draft, "waiting");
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
  const draft = draftOf(event, world);
  if (!isUnfinishedDuress(event)) {
    if ("actor" in change)
      throw conflict(
        "finished",
        event.state === "cancelled"
          ? "duress.already_cancelled"
          : "duress.already_resolved"
      );
    return draft;
  }
  apply(draft, change);
  sound(draft, "waiting");
  return draft;
}
