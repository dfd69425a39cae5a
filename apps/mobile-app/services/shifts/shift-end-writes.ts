import { isTransient } from "@nurse-call/api-client";
import { MINUTE_MS, toIso, type ShiftAssignment } from "@nurse-call/models";
import { myShiftsQuery } from "@/services/alerting/on-shift";
import { unwrap, type Api } from "@/services/api/api";
import { queryClient } from "@/services/api/query-client";
import { serverNow } from "@/services/clock/clock";
import { endingWith, extendedEnd } from "./shift-choice.rules";
import { shiftWrite } from "./shift-writes";

/** For this long, Extend after a failure is another try, and not a wish for 30 minutes more. */
const RETRY_WITHIN_MS = 5 * MINUTE_MS;

interface NewEnd {
  ids: string[];
  endsAt: string;
}

// Kept here, since the next tap may be on another button: the notice's goes once the shift is longer.
let unanswered: (NewEnd & { triedAt: number }) | undefined;

async function moveEnds(
  api: Api,
  own: readonly ShiftAssignment[],
  { ids, endsAt }: NewEnd
) {
  for (const shift of own) {
    if (!ids.includes(shift.id) || shift.endsAt === endsAt) continue;
    const way = endsAt > shift.endsAt ? "extend" : "shorten";
    const request = { param: { id: shift.id }, json: { endsAt } };
    await unwrap(api["shift-assignments"][":id"][way].$post(request));
  }
  unanswered = undefined;
  return endsAt;
}

/** Sets when these shifts end, sooner or later, and gives that time. */
export const setShiftEnd = shiftWrite(async (end: NewEnd, { api }) =>
  moveEnds(api, await queryClient.fetchQuery(myShiftsQuery), end)
);

/** Extends a shift together with the person's others that end with it, and gives the new end. */
export const extendShift = shiftWrite(async (id: string, { api }) => {
  const own = await queryClient.fetchQuery(myShiftsQuery);
  const shift = own.find((candidate) => candidate.id === id);
  if (!shift) return undefined;
  const now = serverNow();
  const end =
    unanswered?.ids.includes(id) &&
    unanswered.endsAt >= shift.endsAt &&
    now - unanswered.triedAt < RETRY_WITHIN_MS
      ? unanswered
      : { ids: endingWith(shift, own), endsAt: toIso(extendedEnd(shift, now)) };
  try {
    return await moveEnds(api, own, end);
  } catch (error) {
    unanswered = isTransient(error) ? { ...end, triedAt: now } : undefined;
    throw error;
  }
});
