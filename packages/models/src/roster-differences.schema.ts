import { z } from "zod";
import { idSchema } from "./common.schema";
import { MAX_IMPORT_ROWS } from "./import.schema";
import { phraseSchema } from "./phrases/phrase";

export const MAX_LISTED_DIFFERENCES = 200;

const differenceSchema = z.object({
  /** The roster's entry that would change. */
  entryId: z.string(),
  /** All but `hours` take the entry off the roster. */
  kind: z.enum(["hours", "swapped", "moved", "day_off", "missing"]),
  message: z.string(),
  phrase: phraseSchema,
});
export type RosterDifference = z.output<typeof differenceSchema>;

/** Where the roster has something else than a file, within what the file speaks for. */
export const rosterDifferencesSchema = z.object({
  /** Shifts that got other hours, or in a preview could. */
  changed: z.number(),
  /** Shifts that were taken off, or in a preview could be. */
  removed: z.number(),
  /** The soonest, whether or not they were applied. */
  items: z.array(differenceSchema),
  /** Stands for all that this preview would do. */
  fingerprint: z.string(),
});

/** Without it an import only adds. */
export const applyDifferencesSchema = z.object({
  /** The preview's. Saving is refused without it, or if it would now do anything else. */
  fingerprint: z.string().max(100).optional(),
  /** Entries that stay as they are. */
  keepIds: z.array(idSchema).max(MAX_IMPORT_ROWS).default([]),
});
