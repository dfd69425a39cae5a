import { z } from "zod";
import { duressSchema } from "./duress.schema";
import { nurseCallSchema } from "./nurse-call.schema";

export const NURSE_CALL_ALERT_REASONS = [
  "raised",
  "forwarded",
  "escalated",
  /** Another period has passed at the top level. */
  "repeated",
  /** Widened: the phones of `names` did not get it. */
  "undelivered",
  /** Widened: `names` cannot attend. */
  "declined",
  /** Widened: `names` asked for help and nobody new would have heard. */
  "help_needed",
  /** `names` asked for a hand or for the emergency team. */
  "help_asked",
  /** Its holder, in `names`, left. */
  "handed_back",
  /** It was already waiting when this person became responsible for it. */
  "waiting",
  "pressed_again",
  "reminder",
  "overdue",
  // Only in alerts stored by 0.1.0.
  "new_reason",
  "upgraded",
] as const;
export type NurseCallAlertReason = (typeof NURSE_CALL_ALERT_REASONS)[number];

export const DURESS_ALERT_REASONS = [
  "raised",
  "repeated",
  "pressed_again",
  "undelivered",
  "declined",
  "responder_withdrew",
  /** The raiser is somewhere else now. */
  "moved",
  /** This person's response was withdrawn because their phone was unreachable. */
  "lapsed",
  "waiting",
  "reminder",
  "test",
] as const;
export type DuressAlertReason = (typeof DURESS_ALERT_REASONS)[number];

/** The comments give each one's `notice.values`. */
export const NOTICE_REASONS = [
  /** label, endsAt */
  "shift_ending",
  /** label, endsAt; and by, if a lead ended it, when it cannot be extended */
  "shift_ended",
  /** label, by */
  "shift_changed",
  /** by. Shifts still to come were added, changed or removed. */
  "roster_changed",
  /** name, label, instead. To the leads: someone took other rooms than were rostered. */
  "shift_swapped",
  /** name, label. To the leads: someone gave up a rostered shift before it began. */
  "shift_dropped",
  /** rooms, name (who had them), by */
  "rooms_given",
  /** rooms, name (who has them), by */
  "rooms_taken",
  /** name, label, endsAt */
  "covering",
  /** name (who was covered). The break is over, or this person has stopped working. */
  "cover_ended",
  /** name (the cover), who has left or gone on a break */
  "cover_lost",
  /** label */
  "break_over",
  /** label */
  "call_point_faulty",
  /** See coverage-notice.ts. */
  "rooms_uncovered",
  /** room, by, name (who has it now) */
  "call_reassigned",
  /** room, by */
  "call_taken_over",
  /** room, by */
  "call_closed",
  /** name, by. To a responder who may still be on the way. */
  "duress_resolved",
  /** room, by. The help that this person was bringing is not needed. */
  "help_ended",
  /** No values. */
  "notification_test",
] as const;
export type NoticeReason = (typeof NOTICE_REASONS)[number];

export const noticeSchema = z.object({
  /** What it is about. A later notice about the same subject replaces it. */
  subjectId: z.string(),
  values: z.record(z.string(), z.string()),
});

export const alertSchema = z.object({
  type: z.literal("alert"),
  alertId: z.string(),
  kind: z.enum(["request", "duress", "notice"]),
  reason: z.enum([
    ...NURSE_CALL_ALERT_REASONS,
    ...DURESS_ALERT_REASONS,
    ...NOTICE_REASONS,
  ]),
  /** The people that the reason speaks of, at most five. */
  names: z.array(z.string()),
  request: nurseCallSchema.optional(),
  duress: duressSchema.optional(),
  notice: noticeSchema.optional(),
});
export type Alert = z.output<typeof alertSchema>;
