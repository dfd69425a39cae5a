import {
  HOUR_MS,
  isTooEarlyFor,
  type OwnShift,
  type ShiftAssignment,
} from "@nurse-call/models";
import { shiftChoices } from "./shift-choice.rules";

/** For someone who starts when the site has no shift under way. It can be extended. */
export const BETWEEN_SHIFTS_MS = 2 * HOUR_MS;

/** The rostered shift that someone left part-way, as one tap would take it up again. */
export function shiftToResume(
  last: OwnShift | undefined,
  now: number
): ShiftAssignment | undefined {
  if (!last?.plan) return undefined;
  const { id, plan, confirmed } = last;
  const isUnderWay =
    Date.parse(plan.startsAt) <= now && now < Date.parse(plan.endsAt);
  return isUnderWay ? { ...last, ...plan, id, confirmed } : undefined;
}

/** The shifts that can be started now, and the one to offer: her own, else the likeliest. */
export function startableShifts(
  own: ShiftAssignment | undefined,
  ...[patterns, now, timeZone]: Parameters<typeof shiftChoices>
) {
  const all = shiftChoices(patterns, now, timeZone);
  const choices = all.choices.filter((run) => !isTooEarlyFor(run, now));
  const isOwn = ({ pattern, startsAt }: (typeof choices)[number]) =>
    pattern.id === own?.shiftId && Date.parse(own.endsAt) > startsAt;
  const offered =
    choices.find(isOwn) ??
    choices.find(({ pattern }) => pattern.id === all.likeliestId);
  return { choices, offered };
}
