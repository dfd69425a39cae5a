import type {
  MatchAnswer,
  RosterField,
  RosterReading,
  RowNote,
} from "@nurse-call/models";
import type { NewRosterEntry } from "./roster-entry.rules";

export interface RosterLine extends NewRosterEntry {
  row: number;
  /** Only where several sheets are read. */
  sheet?: string;
  /** The day that the file puts it on. A Night that starts at 00:30 has the day before. */
  date: string;
}

/** What a file speaks for: a planned shift within this that the file lacks has been taken out. */
export interface RosterFileScope {
  /** Each assignment that it rosters, with the days that it has for it. A grid's empty days count. */
  assignments: { assignmentId: string; dates: string[] }[];
  /** Everyone that it names, with or without a shift. */
  userIds: string[];
  /** Leave and days off that it spells out, whatever the assignment. */
  daysOff: { userId: string; date: string }[];
}

/** What a lead said of a word, or of the columns under a header. */
export type RememberedMatch =
  | MatchAnswer
  | { kind: "columns"; text: string; meaning: Record<string, RosterField> };

/** A roster file once it is read, before it is compared with the roster. */
export interface RosterFile {
  rowCount: number;
  entries: RosterLine[];
  scope: RosterFileScope;
  /** While there is one, nothing may be saved. Each open question has at least one. */
  problems: RowNote[];
  /** Open shifts, leave, and whatever the lead left out. */
  leftOut: RowNote[];
  reading: RosterReading;
  /** The lead's answers that this file used, for `rememberAnswers` when it is saved. */
  answers: RememberedMatch[];
}
