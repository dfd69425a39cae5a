import { z } from "zod";
import { idListSchema, idSchema } from "./common.schema";
import {
  importFileSchema,
  importQuerySchema,
  importResultSchema,
} from "./import.schema";
import {
  applyDifferencesSchema,
  rosterDifferencesSchema,
} from "./roster-differences.schema";
import {
  DATE_ORDERS,
  rosterChoicesSchema,
  rosterReadingSchema,
} from "./roster-reading.schema";
import {
  plannedShiftSchema,
  shiftAssignmentSchema,
} from "./shift-assignment.schema";
import { coded } from "./phrases/phrase";

const rosterDateSchema = z.iso
  .date(coded("field.roster_date"))
  .regex(/^2\d{3}-/, coded("field.roster_year"));

/** How far ahead a person sees their own roster. */
export const OWN_ROSTER_DAYS = 28;

const DAYS = coded("field.roster_days");

export const rosterQuerySchema = z.object({
  from: rosterDateSchema,
  days: z.coerce.number(DAYS).int(DAYS).min(1, DAYS).max(7, DAYS).default(1),
  /** Only the assignments that name this ward or have one of its rooms. */
  wardId: idSchema.optional(),
});
export type RosterQuery = z.output<typeof rosterQuerySchema>;

/** A line of the roster: a shift as it is being worked, or last was, beside what was planned. */
export const rosterEntrySchema = shiftAssignmentSchema.extend({
  /** The site's date on which its shift began: a night joined at 02:00 is yesterday's. */
  date: z.string(),
  /** Null for a shift that no lead rostered. */
  plan: plannedShiftSchema.nullable(),
  /** Each stretch that has been started for it, also on other rooms, in order. */
  worked: z.array(
    shiftAssignmentSchema.pick({
      id: true,
      assignmentId: true,
      label: true,
      startsAt: true,
      endsAt: true,
      confirmed: true,
    })
  ),
});
export type RosterEntry = z.output<typeof rosterEntrySchema>;

export const copyRosterSchema = rosterQuerySchema.extend({
  to: rosterDateSchema,
});
export type CopyRoster = z.output<typeof copyRosterSchema>;

export const copiedRosterSchema = z.object({
  added: z.number(),
  /** Already on the roster. */
  unchanged: z.number(),
  /** Left out, for one of `LEFT_OUT_REASONS`. */
  skipped: z.number(),
});

export const LEFT_OUT_REASONS = [
  "person_inactive",
  "assignment_inactive",
  "other_times",
  "ended",
  "not_planned",
  "past",
] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

export const copyPreviewSchema = copiedRosterSchema.extend({
  /** One for each person, assignment and reason, with the days that they are copied from. */
  leftOut: z.array(
    z.object({
      userId: z.string(),
      userName: z.string(),
      label: z.string(),
      why: z.enum(LEFT_OUT_REASONS),
      dates: z.array(z.string()),
    })
  ),
});
export type CopyPreview = z.output<typeof copyPreviewSchema>;

/** Coming shifts that are rostered with hours that their Shift no longer has. */
export const oldHoursSchema = z.object({
  shifts: z.number(),
  people: z.number(),
});

export const moveRoomsSchema = z.object({
  roomIds: idListSchema(2000).refine(
    (ids) => ids.length > 0,
    coded("field.rooms_to_move")
  ),
  /** The ShiftAssignment that gets them. */
  toId: idSchema,
});
export type MoveRooms = z.output<typeof moveRoomsSchema>;

const rosterImportChoicesSchema = rosterChoicesSchema.extend({
  apply: applyDifferencesSchema.optional(),
});
export type RosterImportChoices = z.output<typeof rosterImportChoicesSchema>;

export const rosterImportFileSchema = importFileSchema.extend({
  /** A form field that holds JSON. */
  choices: rosterImportChoicesSchema.default({}),
});

export const rosterImportQuerySchema = importQuerySchema.extend({
  /** How to read a date such as 01/02/2027. */
  dateOrder: z.enum(DATE_ORDERS).optional(),
});

export const rosterImportResultSchema = importResultSchema.extend({
  /** The file's dates can be read either way round. */
  needsDateOrder: z.boolean(),
  reading: rosterReadingSchema,
  differences: rosterDifferencesSchema,
});
export type RosterImportResult = z.output<typeof rosterImportResultSchema>;

interface WardScoped {
  wardId: string | null;
  roomIds: readonly string[];
}

/** Whether an assignment, or someone's copy of one, belongs on a ward's roster. */
export function isOfWard(
  assignment: WardScoped,
  wardId: string,
  wardOfRoom: (roomId: string) => string | undefined
): boolean {
  return (
    assignment.wardId === wardId ||
    assignment.roomIds.some((id) => wardOfRoom(id) === wardId)
  );
}
