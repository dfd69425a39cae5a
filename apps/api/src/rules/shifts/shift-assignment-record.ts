import type { Period } from "@nurse-call/models";

export type Phase = "upcoming" | "running" | "ending" | "over";

/** One person holding one assignment for a time, as it is worked. */
export interface ShiftAssignmentRecord extends Period {
  id: string;
  siteId: string;
  userId: string;
  assignmentId: string;
  shiftId: string | null;
  /** The RosterEntry that it is worked for, perhaps on other rooms. Null if no lead planned it. */
  entryId: string | null;
  label: string;
  roomIds: string[];
  roleIds: string[];
  wardId: string | null;
  active: boolean;
  /** The sign-in that last started or confirmed it. Logging that one out ends it. */
  sessionId: string | null;
  breakEndsAt: number | null;
  coverUserId: string | null;
  /** The last phase that was acted on. */
  phase: Phase;
  createdAt: number;
}
