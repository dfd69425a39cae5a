import { union, within, without } from "../sets";
import { hasReachedHelper, stopAwaiting, widen } from "./alerting.rules";
import { isUnanswered, type NurseCallDraft } from "./nurse-call-record";

export function receive(draft: NurseCallDraft, userIds: string[]): void {
  const { routing } = draft.record;
  routing.receivedBy = union(
    routing.receivedBy,
    within(userIds, routing.sounding)
  );
  if (within(userIds, routing.awaiting).length > 0) stopAwaiting(draft);
}

/** A dropped link may be back in a moment, so the call waits for delivery before it widens. */
export function forgetPhones(
  { record: { routing } }: NurseCallDraft,
  userIds: string[]
): void {
  routing.receivedBy = without(
    routing.receivedBy,
    within(userIds, routing.sounding)
  );
}

export function losePhone(draft: NurseCallDraft, userId: string): void {
  const { routing } = draft.record;
  if (!isUnanswered(draft.record) || !routing.receivedBy.includes(userId))
    return;
  routing.receivedBy = without(routing.receivedBy, [userId]);
  if (userId !== routing.helpSeekerId && !hasReachedHelper(draft))
    widen(draft, "undelivered", { aboutIds: [userId] });
}
