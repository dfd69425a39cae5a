import { z } from "zod";
import {
  fileColumnSchema,
  importFileSchema,
  importResultSchema,
  rowNotesSchema,
} from "./import.schema";
import { invitationsSchema, MAX_STAFF_ROWS } from "./setup.schema";

/** What a column of a staff list can hold. */
export const STAFF_FIELDS = [
  "name",
  "firstName",
  "lastName",
  "username",
  "roles",
  "jobTitle",
  "lead",
  "admin",
  "enabled",
  "disabled",
  "ignored",
] as const;
export type StaffField = (typeof STAFF_FIELDS)[number];

const staffChoicesSchema = z.object({
  /** By a column's `key`. */
  columns: z.record(z.string().max(300), z.enum(STAFF_FIELDS)).optional(),
  /** The rows of namesakes who are other people, and get an account of their own. */
  otherPeople: z.array(z.int()).max(MAX_STAFF_ROWS).optional(),
});
export type StaffChoices = z.output<typeof staffChoicesSchema>;

export const staffImportFileSchema = importFileSchema.extend({
  /** A form field that holds JSON. */
  choices: staffChoicesSchema.default({}),
});

const namesakeSchema = z.object({
  row: z.number(),
  name: z.string(),
  member: z.object({ displayName: z.string(), username: z.string() }),
});
export type Namesake = z.output<typeof namesakeSchema>;

export const staffImportResultSchema = importResultSchema.extend({
  ...invitationsSchema.shape,
  /** Every column, the ignored ones too. */
  columns: z.array(fileColumnSchema(STAFF_FIELDS)),
  /** Rows that are taken for someone who is here, unless they are among `otherPeople`. */
  namesakes: z.array(namesakeSchema),
  /** They stop nothing, but deserve a look. */
  warnings: rowNotesSchema,
});
export type StaffImportResult = z.output<typeof staffImportResultSchema>;
