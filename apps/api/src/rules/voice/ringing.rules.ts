import type { HangUpReason } from "@nurse-call/models";
import { secondsFrom, type Actor, type AuditEntry } from "../engine/decision";
import type { Deadlines } from "../engine/deadlines";
import { conflict, forbidden } from "../refusal";
import type { World } from "../engine/roster";
import { union, without } from "../sets";
import type { VoiceCallRecord } from "./voice-records";

/** A caller whose phone has been gone this long has abandoned the ringing. */
const CALLER_GONE_MS = 10_000;
/** A device in a call says so at every ping. One that misses four has dropped. */
const END_SILENT_MS = 45_000;

interface VoiceCallWorld extends World {
  /** In another call, or being rung by one. */
  isBusy(userId: string): boolean;
  unreachableSince(userId: string): number | null;
}

export type VoiceCallChange =
  | { type: "place" | "due" | "leaveVoicemail" }
  | { type: "answer" | "decline" | "tryNext" | "alive"; actor: Actor }
  | { type: "hangUp"; actor: Actor; reason: HangUpReason };

interface VoiceCallDecision {
  call: VoiceCallRecord;
  audit: AuditEntry[];
}

interface Draft extends VoiceCallDecision {
  world: VoiceCallWorld;
}

export function occupies(call: VoiceCallRecord, userId: string): boolean {
  return [call.callerId, call.ringingId, call.answeredBy].includes(userId);
}

/** Whom Try next holder would go on to. After the last holder it comes round to the first. */
export function otherHoldersOf({ routing, ringingId }: VoiceCallRecord) {
  const { holderIds, declinedIds } = routing;
  const turn = holderIds.indexOf(ringingId ?? "");
  if (turn === -1) return { later: [], earlier: [] };
  return {
    later: without(holderIds.slice(turn + 1), declinedIds),
    earlier: without(holderIds.slice(0, turn), declinedIds),
  };
}

export function voiceCallDeadlines(call: VoiceCallRecord): Deadlines {
  const { ends, ringEndsAt } = call.routing;
  const isTalking = call.state === "answered" && call.endedAt === null;
  return {
    "voice.ring": ringEndsAt,
    "voice.silence": isTalking
      ? Math.min(...ends.map(({ heardAt }) => heardAt)) + END_SILENT_MS
      : null,
  };
}

function stopRinging({ call }: Draft): void {
  call.ringingId = null;
  call.routing.ringEndsAt = null;
}

function end(draft: Draft, reason: VoiceCallRecord["endReason"]): void {
  const { call, audit, world } = draft;
  stopRinging(draft);
  if (call.state === "ringing") call.state = "missed";
  call.endedAt = world.now;
  call.endReason = reason;
  audit.push({ action: "ended", details: { reason } });
}

function ringFirstFree(
  draft: Draft,
  candidateIds: string[],
  ifNobody: "no_answer" | "busy" = "no_answer"
): void {
  const { call, audit, world } = draft;
  for (const userId of candidateIds) {
    const name = world.directory.getActive("users", userId)?.displayName;
    if (name === undefined) continue;
    call.routing.triedIds = union(call.routing.triedIds, [userId]);
    const isBusy = world.isBusy(userId);
    audit.push({ action: isBusy ? "busy" : "rang", details: { userId, name } });
    if (isBusy) continue;
    call.ringingId = userId;
    call.routing.ringEndsAt = secondsFrom(world.now, world.settings.ringSec);
    return;
  }
  end(draft, ifNobody);
}

function place(draft: Draft): void {
  const { targetType, targetName, routing } = draft.call;
  draft.audit.push({ action: "placed", details: { targetType, targetName } });
  if (routing.holderIds.length === 0) end(draft, "no_holder");
  else ringFirstFree(draft, routing.holderIds, "busy");
}

function passDeadline(draft: Draft): void {
  const { call, world } = draft;
  if (call.endedAt !== null) return;
  if (call.state === "answered") return end(draft, "dropped");
  // A script that calls without a socket never had one to lose.
  const leftAt = world.unreachableSince(call.callerId) ?? Infinity;
  if (leftAt >= call.startedAt && world.now - leftAt >= CALLER_GONE_MS)
    end(draft, "dropped");
  else ringFirstFree(draft, otherHoldersOf(call).later);
}

function requireTried({ call }: Draft, { userId }: Actor): void {
  if (!call.routing.triedIds.includes(userId))
    throw forbidden("voice_call.not_for_you");
}

function answer(draft: Draft, actor: Actor): void {
  const { call, audit, world } = draft;
  const { userId, sessionId } = actor;
  requireTried(draft, actor);
  const isRepeat = call.routing.ends[1]?.sessionId === sessionId;
  if (isRepeat && call.endedAt === null) return;
  if (call.ringingId !== userId)
    throw conflict("not_ringing", "voice_call.not_ringing");
  stopRinging(draft);
  call.state = "answered";
  call.answeredBy = userId;
  call.answeredAt = world.now;
  call.routing.ends = [...call.routing.ends, { userId, sessionId }].map(
    (callEnd) => ({ ...callEnd, heardAt: world.now })
  );
  audit.push({ action: "answered" });
}

function decline(draft: Draft, actor: Actor): void {
  const { call, audit } = draft;
  requireTried(draft, actor);
  if (call.ringingId !== actor.userId) return;
  call.routing.declinedIds = union(call.routing.declinedIds, [actor.userId]);
  audit.push({ action: "declined" });
  ringFirstFree(draft, otherHoldersOf(call).later);
}

function tryNext(draft: Draft, { userId }: Actor): void {
  const { call, world } = draft;
  if (userId !== call.callerId) throw forbidden("voice_call.only_caller_skips");
  const { later, earlier } = otherHoldersOf(call);
  const others = [...later, ...earlier];
  if (others.every((id) => world.isBusy(id)))
    throw conflict("no_other_holder", "voice_call.no_other_holder");
  ringFirstFree(draft, others);
}

function hangUp(draft: Draft, actor: Actor, reason: HangUpReason): void {
  const { call } = draft;
  if (actor.userId !== call.callerId && actor.userId !== call.answeredBy)
    decline(draft, actor);
  else if (call.endedAt === null) end(draft, reason);
}

function noteAlive({ call, world }: Draft, { sessionId }: Actor): void {
  if (call.endedAt !== null) return;
  call.routing.ends = call.routing.ends.map((callEnd) =>
    callEnd.sessionId === sessionId
      ? { ...callEnd, heardAt: world.now }
      : callEnd
  );
}

function leaveVoicemail(draft: Draft): void {
  const { call } = draft;
  if (call.state === "answered")
    throw conflict("answered", "voice_call.answered");
  if (call.state === "voicemail")
    throw conflict("voicemail_left", "voicemail.already_left");
  if (call.endedAt === null) end(draft, "hung_up");
  call.state = "voicemail";
  draft.audit.push({ action: "voicemail_left" });
}

function apply(draft: Draft, change: VoiceCallChange): void {
  switch (change.type) {
    case "place":
      return place(draft);
    case "due":
      return passDeadline(draft);
    case "answer":
      return answer(draft, change.actor);
    case "decline":
      return decline(draft, change.actor);
    case "tryNext":
      return tryNext(draft, change.actor);
    case "hangUp":
      return hangUp(draft, change.actor, change.reason);
    case "alive":
      return noteAlive(draft, change.actor);
    case "leaveVoicemail":
      return leaveVoicemail(draft);
  }
}

export function decideVoiceCall(
  before: VoiceCallRecord,
  change: VoiceCallChange,
  world: VoiceCallWorld
): VoiceCallDecision {
  const call = { ...before, routing: { ...before.routing } };
  const draft: Draft = { call, audit: [], world };
  apply(draft, change);
  return { call, audit: draft.audit };
}
