import type { NurseCall } from "@nurse-call/models";

// A call that 0.1.0 left in the saved cache has none of the help fields, so `help` is asked first.

export function isAsker(call: NurseCall, userId: string): boolean {
  return Boolean(call.help) && call.helpAskedBy?.id === userId;
}

export function isHelper(call: NurseCall, userId: string): boolean {
  return Boolean(call.help) && call.helpers.some(({ id }) => id === userId);
}

/** A hand is wanted until one comes. Each of a team answers, whoever has come already. */
export function wantsHelpers(call: NurseCall): boolean {
  return call.awaitsHelp || (call.help === "team" && !call.overdue);
}

/** Help that was raised on its own is completed instead. */
export function mayCallOff(
  call: NurseCall,
  user: { id: string; isLead: boolean }
): boolean {
  return (
    Boolean(call.help) &&
    !call.raisedAsHelp &&
    (user.isLead || isAsker(call, user.id))
  );
}
