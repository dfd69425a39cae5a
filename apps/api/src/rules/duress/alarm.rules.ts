import { isUnfinishedDuress, type DuressAlertReason } from "@nurse-call/models";
import { secondsFrom, type Draft } from "../engine/decision";
import type { World } from "../engine/roster";
import { soundFor } from "../engine/sounding";
import { union, within, without } from "../sets";
import type { DuressRecord } from "./duress-record";

const DELIVER_WITHIN_SEC = 5;

export type DuressDraft = Draft<DuressRecord>;

/** Those whom somebody else's response does not silence. */
function answeringForThemselves(
  event: DuressRecord,
  { staffing }: World
): string[] {
  const wardIds =
    event.wardId === null ? staffing.wardsOf(event.raisedBy) : [event.wardId];
  return union(
    ...wardIds.map((id) => staffing.wardStaff(id, "throughBreaks")),
    staffing.withDuty((role) => role.duressTeam, "throughBreaks")
  );
}

/** Everyone for whom the event should be sounding now. */
function audienceOf(event: DuressRecord, world: World): string[] {
  const {
    beyondShift,
    callingAll,
    declined,
    reminded,
    lapsed = [],
  } = event.routing;
  if (!isUnfinishedDuress(event) || event.alertedAt === null) return [];
  if (event.isTest) return [event.raisedBy];

  const onShift = world.staffing.everyone("throughBreaks");
  const everyone = beyondShift ? union(onShift, world.signedIn) : onShift;
  const called = without(
    callingAll ? everyone : answeringForThemselves(event, world),
    declined,
    event.responderIds,
    [event.raisedBy]
  );
  if (reminded.length + lapsed.length === 0) return called;
  return union(
    called,
    within(reminded, union(onShift, event.responderIds)),
    lapsed.filter((id) => world.signedIn.has(id))
  );
}

/** Brings the sounding up to date with the audience: newcomers are alerted and the rest stop. */
export function sound(
  draft: DuressDraft,
  reason: DuressAlertReason,
  again: readonly string[] = []
): void {
  const { routing } = draft.record;
  const audience = audienceOf(draft.record, draft.world);
  const isUnanswered = draft.record.state === "active";
  const told = soundFor(draft, audience, { again, isUnanswered });
  if (told.length === 0) return;
  draft.rounds.push({ reason, audience: told });
  // Whichever round finds them, their news is that they no longer count as coming.
  const lapsed = within(routing.lapsed ?? [], told);
  if (lapsed.length > 0)
    draft.rounds.push({ reason: "lapsed", audience: lapsed });
}

export function callBeyondShift(
  draft: DuressDraft,
  why: "undelivered" | "declined" | "waiting"
): void {
  const { routing } = draft.record;
  routing.deliveryDueAt = null;
  if (routing.beyondShift) return;
  routing.beyondShift = true;
  draft.audit.push({ action: "widened", details: { why } });
  sound(draft, why);
}

function awaitDelivery({ record: event, world }: DuressDraft): void {
  if (!event.routing.beyondShift && !event.isTest)
    event.routing.deliveryDueAt ??= secondsFrom(world.now, DELIVER_WITHIN_SEC);
}

/** An event with no responder goes further once no phone that has it is still sounding. */
export function widenIfSilent(
  draft: DuressDraft,
  why: "declined" | "waiting"
): void {
  const { state, alertedAt, routing } = draft.record;
  sound(draft, "waiting");
  if (state !== "active" || alertedAt === null) return;
  if (routing.sounding.length === 0) callBeyondShift(draft, why);
  else if (routing.receivedBy.length === 0) awaitDelivery(draft);
}

/** A fresh round to everyone, those who closed it or could not respond too. */
export function callForHelp(
  draft: DuressDraft,
  reason: DuressAlertReason,
  exceptIds: string[] = []
): void {
  const { record: event, world } = draft;
  const { routing } = event;
  event.holdUntil = null;
  event.alertedAt ??= world.now;
  Object.assign(routing, {
    callingAll: true,
    declined: exceptIds,
    reminded: event.responderIds,
    lastAlertedAt: world.now,
  });
  // Someone who keeps pressing must not put off the re-alert, which reaches further.
  if (event.state === "active" && reason !== "pressed_again")
    routing.stepDueAt = secondsFrom(world.now, world.settings.duressRealertSec);

  routing.beyondShift ||=
    without(world.staffing.everyone("throughBreaks"), exceptIds, [
      event.raisedBy,
    ]).length === 0;
  awaitDelivery(draft);
  sound(draft, reason, routing.sounding);
}
