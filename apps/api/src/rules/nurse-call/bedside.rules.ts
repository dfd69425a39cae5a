import {
  CLEARED_AT_BEDSIDE,
  compareNurseCalls,
  MINUTE_MS,
  outranks,
  type CompleteNurseCall,
} from "@nurse-call/models";
import { secondsFrom } from "../engine/decision";
import { stayIdOf } from "./occupant.rules";
import type {
  NurseCallDraft,
  NurseCallOrigin,
  NurseCallRecord,
} from "./nurse-call-record";
import { nudgeHolder } from "./escalation.rules";
import { finish } from "./holding.rules";
import { tell } from "./alerting.rules";

export const CARRY_ON_WITHIN_MS = 5 * MINUTE_MS;

type Press = Pick<
  NurseCallOrigin,
  "callPointId" | "roomId" | "stayId" | "priority" | "reasonIcon"
>;

function isFromSameBell(call: NurseCallRecord, press: Press): boolean {
  return (
    call.callPointId === press.callPointId && stayIdOf(call) === stayIdOf(press)
  );
}

/** A press joins only a call for the same need, so that answering one need never closes another. */
export function callToJoin(
  press: Press,
  unfinished: NurseCallRecord[]
): NurseCallRecord | undefined {
  return unfinished
    .filter(
      (call) =>
        isFromSameBell(call, press) &&
        call.reasonIcon === press.reasonIcon &&
        !outranks(press.priority, call.priority)
    )
    .sort(compareNurseCalls)
    .at(-1);
}

/** Of the calls lately cleared with nobody accepting, the one that had got furthest. */
export function callToCarryOn(
  press: Press,
  cleared: NurseCallRecord[]
): NurseCallRecord | undefined {
  const timeLeft = ({ routing }: NurseCallRecord) =>
    routing.pausedMs ?? Infinity;
  return cleared
    .filter((call) => isFromSameBell(call, press))
    .sort(
      (a, b) =>
        b.escalationLevel - a.escalationLevel || timeLeft(a) - timeLeft(b)
    )[0];
}

/** The patient pressed again, and whoever completed the call cannot have known it. */
export function hasUnseenPress(
  { pressedAgainAt, pressCount }: NurseCallRecord,
  seen: Pick<CompleteNurseCall, "pressCount" | "tappedAt">
): boolean {
  if (pressedAgainAt === null) return false;
  // The count is exact, where a phone's clock may be out.
  return seen.pressCount === undefined
    ? (seen.tappedAt ?? Infinity) < pressedAgainAt
    : seen.pressCount < pressCount;
}

export function pressAgain(draft: NurseCallDraft): void {
  const { record: call, world } = draft;
  call.pressedAgainAt = world.now;
  draft.audit.push({
    action: "pressed_again",
    details: { pressCount: ++call.pressCount },
  });

  const { holder } = call.routing;
  if (!holder || call.assigneeId === null) return;
  const quietSec = world.settings.deliverWithinSec[call.priority];
  if (secondsFrom(holder.nudgedAt ?? -Infinity, quietSec) <= world.now) {
    nudgeHolder(draft);
    tell(draft, "pressed_again", { again: [call.assigneeId] });
  }
}

/** Only a person closes an urgent or emergency call, or one that staff need help with. */
export function clearAtBedside(draft: NurseCallDraft): void {
  const { priority, helpAskedAt } = draft.record;
  if (outranks(priority, "assistance") || helpAskedAt !== null)
    draft.audit.push({ action: "clear_noted" });
  else finish(draft, CLEARED_AT_BEDSIDE, CLEARED_AT_BEDSIDE);
}
