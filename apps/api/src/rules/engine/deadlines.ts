/** The kinds are stored, so renaming one needs a migration. `call` here is a nurse call. */
export type DeadlineKind =
  | "call.step"
  | "call.delivery"
  | "duress.step"
  | "duress.delivery"
  | "duress.responders"
  | "delivery.review"
  | "voice.ring"
  | "voice.silence"
  | "shift.step"
  | "clock.stepped"
  | "coverage.review"
  | "roster.batch"
  | "session.expiry"
  | "session.recovered"
  | "call_point.silence"
  | "notice.expiry"
  | "notification.test";

/** When each of a record's timers falls due. Null is not running. */
export type Deadlines = Partial<Record<DeadlineKind, number | null>>;

export function eachDeadline(deadlines: Deadlines) {
  return Object.entries(deadlines) as [DeadlineKind, number | null][];
}
