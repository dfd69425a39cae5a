import { z } from "zod";
import { coded, phraseSchema, type EnglishPhrases } from "./phrases/phrase";

export const idSchema = z.uuid(coded("field.id"));

/** A time as the API answers it. The server hands it epoch milliseconds. */
export const instantSchema = z
  .union([z.iso.datetime(), z.number().transform(toIso)])
  .pipe(z.string());

/** A time as a client sends it, parsed to epoch milliseconds. */
export const instantInputSchema = z.iso
  .datetime({
    offset: true,
    error: coded("field.instant"),
  })
  .transform(Date.parse);

export function toIso(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

// NUL and half a surrogate pair cannot be stored by both databases.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

type TextSubject = keyof EnglishPhrases["text"];

/** Trimmed text that may be empty. `what` is the subject of its errors. */
export function textSchema(what: TextSubject, maxLength: number) {
  return z
    .string(coded(`text.${what}.not_text`))
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      coded(`text.${what}.too_long`, { count: maxLength })
    )
    .refine((text) => !UNSTORABLE.test(text), coded(`text.${what}.unstorable`));
}

export function requiredTextSchema(what: TextSubject, maxLength: number) {
  return textSchema(what, maxLength).min(1, coded(`text.${what}.empty`));
}

/** Blank text becomes null. A field that is left out stays undefined. */
export function optionalTextSchema(what: TextSubject, maxLength: number) {
  return textSchema(what, maxLength)
    .transform((text) => (text === "" ? null : text))
    .nullish();
}

export function idListSchema(maxLength: number) {
  return z
    .array(idSchema)
    .max(maxLength, coded("field.too_many_choices", { count: maxLength }))
    .transform((ids) => [...new Set(ids)]);
}

export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
});
export type Person = z.output<typeof personSchema>;

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const pageQuerySchema = z.object({
  cursor: textSchema("cursor", 100).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** For an action that waited on a phone: when it was really tapped. */
export const tappedSchema = z.object({
  tappedAt: instantInputSchema.optional(),
});

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** The message as a code and values, to word in another language. */
    phrase: phraseSchema.optional(),
    /** On 400: the message for each field, by dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    fieldPhrases: z.record(z.string(), phraseSchema).optional(),
    takenBy: personSchema.optional(),
    /** On `ambiguous_room`: the rooms to choose between. */
    roomIds: z.array(z.string()).optional(),
  }),
});
export type ErrorBody = z.output<typeof errorSchema>["error"];
