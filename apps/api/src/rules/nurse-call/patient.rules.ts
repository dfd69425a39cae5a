import { mayBeSomeoneElse } from "@nurse-call/models";
import { maySeePatients, stayIdOf, type Stay } from "./occupant.rules";
import type { World } from "../engine/roster";
import type { NurseCallDraft, NurseCallRecord } from "./nurse-call-record";

/** A name that its raiser gave, and that was not the room's, stays. */
export function followPatient(
  draft: NurseCallDraft,
  formerLabel: string,
  stay: Stay
): void {
  const { record: call } = draft;
  const patientLabel = mayBeSomeoneElse(call.patientLabel, formerLabel)
    ? call.patientLabel
    : stay.patientLabel;
  const isNews =
    patientLabel !== call.patientLabel ||
    stay.riskFlags.join() !== call.riskFlags.join();
  Object.assign(call, stay, { patientLabel });
  if (isNews) draft.audit.push({ action: "patient_changed" });
}

/** One stay is one person however the name was spelt, unless the call's raiser named someone else. */
export function isSamePatient(
  call: NurseCallRecord,
  other: NurseCallRecord,
  stayLabel: string
): boolean {
  return (
    stayIdOf(call) === stayIdOf(other) &&
    !(
      mayBeSomeoneElse(call.patientLabel, stayLabel) &&
      mayBeSomeoneElse(other.patientLabel, call.patientLabel)
    )
  );
}

export function maySeePatientOf(
  call: NurseCallRecord,
  userId: string,
  world: World
): boolean {
  return (
    maySeePatients(userId, world) ||
    // Raising a call and taking it must not open any room to someone off shift.
    (call.assigneeId === userId && call.raisedBy !== userId) ||
    call.routing.everAlerted.includes(userId)
  );
}
