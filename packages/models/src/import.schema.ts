import { z } from "zod";
import { inEnglish } from "./phrases/english";
import { coded, phraseSchema, type Phrase } from "./phrases/phrase";

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 100_000;
const MOST_NOTES = 50;

export const importFileSchema = z.object({
  file: z.instanceof(Uint8Array, {
    error: coded("field.file"),
  }),
});

/** Without `save=true` an import is only a preview. */
export const importQuerySchema = z.object({
  save: z
    .enum(["true", "false"])
    .optional()
    .transform((save) => save === "true"),
});

const rowNoteSchema = z.object({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  /** Only where several sheets are read. */
  sheet: z.string().optional(),
  message: z.string(),
  phrase: phraseSchema.optional(),
});

/** What there is to say of a row, before it is worded. */
export interface RowNote {
  row: number;
  sheet?: string;
  phrase: Phrase;
}

export const rowNotesSchema = z.object({
  count: z.number(),
  /** The first few. */
  items: z.array(rowNoteSchema),
});
export type RowNotes = z.output<typeof rowNotesSchema>;

/** Counts every row, and words only the first few. */
export function firstNotes<Row extends { row: number; sheet?: string }>(
  rows: readonly Row[],
  phraseOf: (row: Row) => Phrase
): RowNotes {
  const items = rows.slice(0, MOST_NOTES).map((one) => {
    const phrase = phraseOf(one);
    return {
      row: one.row,
      sheet: one.sheet,
      message: inEnglish(phrase),
      phrase,
    };
  });
  return { count: rows.length, items };
}

export interface FileColumn<Field extends string> {
  key: string;
  /** The header's text, or the column's place if it has none. */
  title: string;
  /** Its first few different cells. */
  examples: string[];
  field: Field;
}

export function fileColumnSchema<Field extends string>(
  fields: readonly [Field, ...Field[]]
) {
  return z.object({
    key: z.string(),
    title: z.string(),
    examples: z.array(z.string()),
    field: z.enum(fields),
  });
}

export const importResultSchema = z.object({
  saved: z.boolean(),
  /** Rows that were added, or in a preview would be. */
  added: z.number(),
  unchanged: z.number(),
  /** While there is one, nothing is saved. */
  problems: rowNotesSchema,
  /** Rows that are left out, and why. They do not stop the rest. */
  skipped: rowNotesSchema,
  /** What the added rows were understood to say. */
  sample: rowNotesSchema,
});
export type ImportResult = z.output<typeof importResultSchema>;
