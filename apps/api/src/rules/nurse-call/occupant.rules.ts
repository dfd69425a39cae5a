import {
  DAY_MS,
  mayBeSomeoneElse,
  type Occupant,
  type OccupantChange,
} from "@nurse-call/models";
import { conflict } from "../refusal";
import type { World } from "../engine/roster";
import { union } from "../sets";

const UNDO_WITHIN_MS = DAY_MS;

/** One person's time in a room. */
export type Stay = Omit<Occupant, "roomId">;

export interface OccupantRecord extends Occupant {
  siteId: string;
  /** The stay before this one. */
  former: (Stay & { endedAt: number }) | null;
}

/** A call that 0.1.0 stored has no stay if its room had never had an occupant: that first stay has the room's id. */
export function stayIdOf(call: {
  stayId: string | null;
  roomId: string | null;
}): string | null {
  return call.stayId ?? call.roomId;
}

export function stayOf({ stayId, patientLabel, riskFlags }: Stay): Stay {
  return { stayId, patientLabel, riskFlags };
}

/** Who was in the room when an action was tapped. */
export function stayAt(occupant: OccupantRecord, at: number): Stay {
  const { former } = occupant;
  return stayOf(former && at < former.endedAt ? former : occupant);
}

export function isBlank({ patientLabel, riskFlags }: Stay): boolean {
  return patientLabel === "" && riskFlags.length === 0;
}

export function maySeePatients(userId: string, world: World): boolean {
  return (
    world.staffing.isOnShift(userId) ||
    world.directory.supervisorIds.includes(userId)
  );
}

export function discharged(
  occupant: OccupantRecord,
  stayId: string,
  now: number
): OccupantRecord {
  // Discharging twice must not lose the person whom the first discharge can bring back.
  const former =
    isBlank(occupant) && undoable(occupant, now)
      ? occupant.former
      : { ...stayOf(occupant), endedAt: now };
  return { ...occupant, stayId, patientLabel: "", riskFlags: [], former };
}

export function edited(
  occupant: OccupantRecord,
  change: OccupantChange,
  newStayId: string,
  now: number
): OccupantRecord {
  const patientLabel =
    change.patientLabel === undefined
      ? occupant.patientLabel
      : (change.patientLabel ?? "");
  // With no word on it, another name is another person, in case the discharge was forgotten.
  const isSame =
    change.samePerson ?? !mayBeSomeoneElse(occupant.patientLabel, patientLabel);
  const keptFlags = change.samePerson === false ? [] : occupant.riskFlags;
  return {
    ...(isSame ? occupant : discharged(occupant, newStayId, now)),
    patientLabel,
    riskFlags: union(change.riskFlags ?? keptFlags),
  };
}

/** The discharge that can still be undone. */
export function undoable(
  occupant: OccupantRecord,
  now: number
): OccupantRecord["former"] {
  const { former } = occupant;
  const isRecent = former !== null && now - former.endedAt < UNDO_WITHIN_MS;
  return isRecent && isBlank(occupant) ? former : null;
}

export function readmitted(
  occupant: OccupantRecord,
  now: number
): OccupantRecord {
  const former = undoable(occupant, now);
  if (!former) throw conflict("no_discharge", "occupant.no_discharge");
  return { ...occupant, ...stayOf(former), former: null };
}
