import {
  MAX_SHIFT_DAYS,
  MINUTE_MS,
  SHIFT_WARNING_MINUTES,
  toIso,
  type AdjustShift,
  type NoticeReason,
  type Period,
} from "@nurse-call/models";
import type { Deadlines } from "../engine/deadlines";
import type { Decision, Draft } from "../engine/decision";
import { conflict, invalid } from "../refusal";
import type { World } from "../engine/roster";
import { adjusted } from "./adjustment.rules";
import type { Phase, ShiftAssignmentRecord } from "./shift-assignment-record";

const WARNING_MS = SHIFT_WARNING_MINUTES * MINUTE_MS;
const LONGEST_SHIFT_MS = MAX_SHIFT_DAYS * 24 * 60 * MINUTE_MS;
// Extending fills the gap in the record, so it is for someone who has just run over.
const EXTEND_GRACE_MS = 120 * MINUTE_MS;

export type ShiftAssignmentEvent =
  | { type: "create" }
  | {
      type: "confirm";
      period: Period;
      sessionId: string | null;
      entryId?: string;
    }
  | { type: "adjust"; changes: AdjustShift }
  | { type: "extend" | "shorten"; endsAt: number }
  /** Its plan has new hours. */
  | { type: "retime"; hours: Period & { shiftId: string | null } }
  | { type: "break"; minutes: number; coverUserId: string | null }
  | { type: "resume" }
  | { type: "cover_lost" }
  | {
      type: "end";
      why:
        "ended" | "changed_rooms" | "signed_out" | "deactivated" | "unrostered";
    }
  | { type: "due" };

type ShiftDraft = Draft<ShiftAssignmentRecord>;

export function phaseAt(shift: ShiftAssignmentRecord, now: number): Phase {
  if (!shift.active || now >= shift.endsAt) return "over";
  if (now < shift.startsAt) return "upcoming";
  return now >= shift.endsAt - WARNING_MS ? "ending" : "running";
}

export function shiftAssignmentDeadlines(
  shift: ShiftAssignmentRecord
): Deadlines {
  const phaseEndsAt = {
    upcoming: shift.startsAt,
    running: shift.endsAt - WARNING_MS,
    ending: shift.endsAt,
    over: null,
  }[shift.phase];
  return {
    "shift.step":
      phaseEndsAt && Math.min(phaseEndsAt, shift.breakEndsAt ?? Infinity),
  };
}

export function isTooLong({ startsAt, endsAt }: Period): boolean {
  return endsAt - startsAt > LONGEST_SHIFT_MS;
}

export function checkPeriod({ startsAt, endsAt }: Period, now: number): void {
  if (endsAt <= startsAt) throw invalid("endsAt", "shift.ends_before_start");
  if (endsAt <= now) throw invalid("endsAt", "shift.end_passed");
  if (isTooLong({ startsAt, endsAt })) {
    throw invalid("endsAt", "shift.too_long", { count: MAX_SHIFT_DAYS });
  }
}

function notify(
  draft: ShiftDraft,
  reason: NoticeReason,
  to: string,
  values: Record<string, string> = {}
): void {
  const { label, endsAt } = draft.record;
  draft.rounds.push({
    reason,
    audience: [to],
    values: { label, endsAt: toIso(endsAt), ...values },
  });
}

function endBreak(draft: ShiftDraft): void {
  if (draft.record.breakEndsAt === null) return;
  Object.assign(draft.record, { breakEndsAt: null, coverUserId: null });
  draft.audit.push({ action: "break_ended" });
}

function takeBreak(
  draft: ShiftDraft,
  minutes: number,
  coverUserId: string | null
): void {
  const { record: shift, world } = draft;
  if (world.now < shift.startsAt)
    throw conflict("not_started", "shift.not_started");
  const breakEndsAt = world.now + minutes * MINUTE_MS;
  if (coverUserId !== null) {
    const name = world.directory.nameOf(coverUserId) ?? "That person";
    if (coverUserId === shift.userId)
      throw invalid("coverUserId", "shift.cover_by_other");
    if (!world.staffing.isOnShift(coverUserId))
      throw conflict("not_on_shift", "shift.not_on_shift", { name });
    if (world.staffing.isOnBreak(coverUserId))
      throw conflict("on_break", "shift.on_break", { name });
    notify(draft, "covering", coverUserId, {
      name: world.directory.person(shift.userId).displayName,
      endsAt: toIso(breakEndsAt),
    });
  }
  Object.assign(shift, { breakEndsAt, coverUserId });
  draft.audit.push({
    action: "break_started",
    details: { minutes, coverUserId },
  });
}

function loseCover(draft: ShiftDraft): void {
  const { userId, coverUserId } = draft.record;
  notify(draft, "cover_lost", userId, {
    name: draft.world.directory.nameOf(coverUserId) ?? "",
  });
  draft.record.coverUserId = null;
  draft.audit.push({ action: "cover_lost", details: { coverUserId } });
}

function passTime(draft: ShiftDraft): void {
  const { record: shift, world } = draft;
  const phase = phaseAt(shift, world.now);
  if (shift.breakEndsAt !== null && shift.breakEndsAt <= world.now) {
    endBreak(draft);
    if (phase !== "over") notify(draft, "break_over", shift.userId);
  }
  if (phase === shift.phase) return;
  if (shift.phase === "upcoming") draft.audit.push({ action: "started" });
  if (phase === "ending") notify(draft, "shift_ending", shift.userId);
  if (phase === "over") {
    draft.audit.push({ action: "ended", details: { why: "time" } });
    // Alerts have not stopped for someone who still holds another assignment.
    if (!world.staffing.isOnShift(shift.userId))
      notify(draft, "shift_ended", shift.userId);
  }
}

function reshape(
  draft: ShiftDraft,
  action: string,
  changes: Partial<ShiftAssignmentRecord> = {}
): void {
  const shift = Object.assign(draft.record, changes);
  checkPeriod(shift, draft.world.now);
  const { userId, label, roomIds, roleIds } = shift;
  draft.audit.push({
    action,
    details: {
      userId,
      label,
      roomIds,
      roleIds,
      startsAt: toIso(shift.startsAt),
      endsAt: toIso(shift.endsAt),
    },
  });
}

function apply(draft: ShiftDraft, event: ShiftAssignmentEvent): void {
  const { record: shift, world } = draft;
  const isOver = phaseAt(shift, world.now) === "over";
  const canStillExtend =
    shift.active && world.now - shift.endsAt <= EXTEND_GRACE_MS;

  if (event.type === "due") return passTime(draft);
  if (event.type === "create") return reshape(draft, "created");
  if (isOver && event.type === "end") return;
  if (isOver && !(event.type === "extend" && canStillExtend)) {
    throw conflict("shift_over", "shift.over");
  }

  switch (event.type) {
    case "confirm":
      return reshape(draft, "confirmed", {
        startsAt: Math.min(
          shift.startsAt,
          Math.max(event.period.startsAt, world.now)
        ),
        endsAt: Math.max(shift.endsAt, event.period.endsAt),
        sessionId: event.sessionId ?? shift.sessionId,
        entryId: event.entryId ?? shift.entryId,
      });
    case "adjust":
      return reshape(draft, "adjusted", adjusted(shift, event.changes));
    case "retime":
      return reshape(draft, "adjusted", event.hours);
    case "extend":
      if (event.endsAt <= shift.endsAt)
        throw invalid("endsAt", "shift.extend_later");
      return reshape(draft, "extended", { endsAt: event.endsAt });
    case "shorten":
      if (event.endsAt >= shift.endsAt)
        throw invalid("endsAt", "shift.shorten_earlier");
      return reshape(draft, "shortened", { endsAt: event.endsAt });
    case "cover_lost":
      return loseCover(draft);
    case "break":
      return takeBreak(draft, event.minutes, event.coverUserId);
    case "resume":
      return endBreak(draft);
    case "end":
      shift.active = false;
      if (shift.startsAt <= world.now) shift.endsAt = world.now;
      draft.audit.push({ action: "ended", details: { why: event.why } });
  }
}

export function decideShiftAssignment(
  shift: ShiftAssignmentRecord,
  event: ShiftAssignmentEvent,
  world: World
): Decision<ShiftAssignmentRecord> {
  const draft: ShiftDraft = {
    record: { ...shift },
    audit: [],
    rounds: [],
    world,
  };
  apply(draft, event);
  draft.record.phase = phaseAt(draft.record, world.now);
  if (draft.record.phase === "over") endBreak(draft);
  if (shift.coverUserId && shift.coverUserId !== draft.record.coverUserId)
    notify(draft, "cover_ended", shift.coverUserId, {
      name: world.directory.person(shift.userId).displayName,
    });
  return draft;
}
