import { secondsFrom, type Actor } from "../engine/decision";
import { forbidden } from "../refusal";
import { union, without } from "../sets";
import {
  callForHelp,
  sound,
  widenIfSilent,
  type DuressDraft,
} from "./alarm.rules";

const UNREACHABLE_LIMIT_SEC = 60;
export const REMIND_EVERY_SEC = 600;

/** Ends what was sounding for this person alone. */
function noteAnswer(
  { record: { routing } }: DuressDraft,
  userId: string
): void {
  routing.reminded = without(routing.reminded, [userId]);
  routing.lapsed &&= without(routing.lapsed, [userId]);
}

export function respond(
  draft: DuressDraft,
  { userId, sessionId }: Actor
): void {
  const { record: event, world } = draft;
  const { routing } = event;
  if (userId === event.raisedBy) throw forbidden("duress.respond_to_own");
  noteAnswer(draft, userId);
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

export function withdraw(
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
  if (why === "unreachable")
    routing.lapsed = union(routing.lapsed ?? [], userIds);
  if (event.responderIds.length > 0) return;

  event.state = "active";
  routing.responderCheckDueAt = null;
  draft.audit.push({ action: "reactivated" });
  callForHelp(draft, "responder_withdrew", userIds);
}

export function decline(draft: DuressDraft, userId: string): void {
  const { record: event } = draft;
  const { routing } = event;
  if (userId === event.raisedBy) throw forbidden("duress.decline_own");
  if (event.responderIds.includes(userId))
    return withdraw(draft, [userId], "declined");
  const isRepeat =
    routing.declined.includes(userId) && !routing.lapsed?.includes(userId);
  noteAnswer(draft, userId);
  if (isRepeat) return;
  routing.declined = union(routing.declined, [userId]);
  draft.audit.push({ action: "declined" });
  widenIfSilent(draft, "declined");
}

export function checkResponders(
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
  const lapsedIds = without(limits, pending).map(({ userId }) => userId);
  withdraw(draft, lapsedIds, "unreachable");
  sound(draft, "waiting", lapsedIds);
}
