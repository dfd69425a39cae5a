import type { Period } from "@nurse-call/models";

/** A line of a roster that is not stored yet. */
export interface NewRosterEntry extends Period {
  userId: string;
  assignmentId: string;
  shiftId: string | null;
  /** The rooms of the entry that it replaces, in place of its assignment's. */
  handedRoomIds?: string[];
}

/** One person's shift, as a lead plans it. The ShiftAssignment that it first becomes shares its id. */
export interface RosterEntryRecord extends Omit<
  NewRosterEntry,
  "handedRoomIds"
> {
  id: string;
  siteId: string;
  /** The site's day on which its shift begins: a night from 00:30 is the day before's. */
  date: string;
  /** False if it has its Shift's ordinary hours, which a copy then takes as they stand. */
  ownHours: boolean;
  label: string;
  roomIds: string[];
  roleIds: string[];
  wardId: string | null;
  /** False once a lead has taken it off the roster. */
  active: boolean;
  createdAt: number;
}

/** New hours for an entry, or with `to` null its removal. It applies only while the entry has the hours `was`. */
export interface RosterRevision {
  entryId: string;
  userId: string;
  was: Period;
  to: (Period & { shiftId: string | null }) | null;
}

/** Part of an import or a copy that has been accepted and is waiting its turn. */
export interface RosterBatch {
  jobId: string;
  position: number;
  actorId: string;
  /** Its changes, under their column's name. */
  postings: (NewRosterEntry | RosterRevision)[];
  /** On the last batch: everyone that the job affects. */
  tellIds: string[];
  createdAt: number;
}
