import { z } from "zod";
import { idSchema } from "./common.schema";
import { rowNotesSchema } from "./import.schema";
import { typedTimeSchema } from "./typed-time";

export const DATE_ORDERS = ["day_first", "month_first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/**
 * A list has one shift in each row. The others are grids with the days along one side, and are
 * named for what runs along the other. Where that is people, the cells hold shifts. Where it is
 * shifts or assignments, the cells hold names.
 */
export const ROSTER_LAYOUTS = [
  "list",
  "people_down",
  "people_across",
  "shifts_down",
  "shifts_across",
] as const;
export type RosterLayout = (typeof ROSTER_LAYOUTS)[number];

/** What a column can hold. `cells` is a column of a grid's body. */
export const ROSTER_FIELDS = [
  "person",
  "firstName",
  "lastName",
  "username",
  "date",
  "shift",
  "start",
  "endDate",
  "end",
  "assignment",
  "open",
  "leave",
  "cells",
  "ignored",
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

export const MATCH_KINDS = ["shift", "person", "assignment"] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

/** A preview lists this many matches at most, the open questions first. */
export const MAX_MATCHES = 300;

/** What a word in the file stands for. */
export const meaningSchema = z.discriminatedUnion("as", [
  /** The site's shift, person or assignment, by the kind of the match. */
  z.object({ as: z.literal("record"), id: idSchema }),
  /** For a shift code that is none of the site's shifts. */
  z.object({
    as: z.literal("hours"),
    startTime: typedTimeSchema,
    endTime: typedTimeSchema,
  }),
  /** Leave or a day off, or a person or place that is not rostered here. */
  z.object({ as: z.literal("left_out") }),
]);
export type Meaning = z.output<typeof meaningSchema>;

const fileTextSchema = z.string().max(300);

const answerSchema = z.object({
  kind: z.enum(MATCH_KINDS),
  /** The `text` of the match that this answers. */
  text: fileTextSchema,
  meaning: meaningSchema,
});
export type MatchAnswer = z.output<typeof answerSchema>;

/** What the lead has said about a file. All of it is sent with each preview, and to save. */
export const rosterChoicesSchema = z.object({
  layout: z.enum(ROSTER_LAYOUTS).optional(),
  /** By a column's `key`. */
  columns: z.record(fileTextSchema, z.enum(ROSTER_FIELDS)).optional(),
  /** For the rows that name no assignment. */
  assignmentId: idSchema.optional(),
  /** By a sheet's name. Its own `assignmentId` comes before the file's. */
  sheets: z
    .record(
      fileTextSchema,
      z.object({
        isRead: z.boolean().optional(),
        assignmentId: idSchema.optional(),
      })
    )
    .optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** Such as `2027-03`: the month of the first date, where dates lack their month or year. */
  month: z
    .string()
    .regex(/^2\d{3}-(0[1-9]|1[0-2])$/)
    .optional(),
  /** Remembered for the site when the file is saved. */
  answers: z.array(answerSchema).max(5000).optional(),
});
export type RosterChoices = z.output<typeof rosterChoicesSchema>;

const matchSchema = z.object({
  kind: z.enum(MATCH_KINDS),
  /** As the file has it. */
  text: z.string(),
  /** How many rows or cells have it. */
  count: z.number(),
  /** A `question` keeps the file from being saved. Any of them can be answered afresh. */
  state: z.enum(["question", "answered", "remembered", "guessed"]),
  /** Null for a question. */
  meaning: meaningSchema.nullable(),
  /** The likeliest first. None is used until the lead answers with it. */
  suggestions: z.array(meaningSchema),
});
export type RosterMatch = z.output<typeof matchSchema>;

const columnSchema = z.object({
  key: z.string(),
  /** The header's text, or the column's letter if it has none. */
  title: z.string(),
  /** Its first few different cells. */
  examples: z.array(z.string()),
  field: z.enum(ROSTER_FIELDS),
});
export type RosterColumn = z.output<typeof columnSchema>;

const sheetSchema = z.object({
  /** Empty for a CSV file. */
  name: z.string(),
  isRead: z.boolean(),
  /** It has shifts that name no assignment, so the lead picks one. */
  lacksAssignment: z.boolean(),
  /** The one that the lead picked. */
  assignmentId: idSchema.nullable(),
  /** The one that the sheet's name or title mentions. */
  suggestedAssignmentId: idSchema.nullable(),
});
export type RosterSheet = z.output<typeof sheetSchema>;

/** How a file was read, for the lead to confirm or correct. */
export const rosterReadingSchema = z.object({
  layout: z.enum(ROSTER_LAYOUTS),
  sheets: z.array(sheetSchema),
  /** Every column of the sheets that are read, the ignored ones too, but not a grid's days. */
  columns: z.array(columnSchema),
  /** Null unless the dates are like 01/02/2027. `value` is null until it is proved or chosen. */
  dateOrder: z.object({ value: z.enum(DATE_ORDERS).nullable() }).nullable(),
  /** Null unless the dates lack their month or year. `value` is null until it is found or chosen. */
  month: z.object({ value: z.string().nullable() }).nullable(),
  /** The words that are not simply one of the site's own names. */
  matches: z.array(matchSchema),
  /** The problems that no answer, assignment, date order or month would mend. */
  faults: rowNotesSchema,
  /** Rows that are read but deserve a look, such as a very long shift. */
  warnings: rowNotesSchema,
});
export type RosterReading = z.output<typeof rosterReadingSchema>;
