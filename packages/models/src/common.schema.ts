import { z } from "zod";

export const idSchema = z.uuid("This is not a valid id.");

/** A time as the API answers it. The server hands it epoch milliseconds. */
export const instantSchema = z
  .union([z.iso.datetime(), z.number().transform(toIso)])
  .pipe(z.string());

/** A time as a client sends it, parsed to epoch milliseconds. */
export const instantInputSchema = z.iso
  .datetime({
    offset: true,
    error: "Give the time in ISO 8601, such as 2027-01-06T07:30:00Z.",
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

/** Trimmed text that may be empty. `what` starts the error: "The note". */
export function textSchema(what: string, maxLength: number) {
  return z
    .string(`${what} must be text.`)
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `${what} can be at most ${maxLength} characters.`
    )
    .refine(
      (text) => !UNSTORABLE.test(text),
      `${what} has a character that cannot be saved.`
    );
}

export function requiredTextSchema(what: string, maxLength: number) {
  return textSchema(what, maxLength).min(1, `${what} cannot be empty.`);
}

/** Blank text becomes null. A field that is left out stays undefined. */
export function optionalTextSchema(what: string, maxLength: number) {
  return textSchema(what, maxLength)
    .transform((text) => (text === "" ? null : text))
    .nullish();
}

export function idListSchema(maxLength: number) {
  return z
    .array(idSchema)
    .max(maxLength, `Choose at most ${maxLength}.`)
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
  cursor: textSchema("The cursor", 100).optional(),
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
    /** On 400: the message for each field, by dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    takenBy: personSchema.optional(),
    /** On `ambiguous_room`: the rooms to choose between. */
    roomIds: z.array(z.string()).optional(),
  }),
});
export type ErrorBody = z.output<typeof errorSchema>["error"];
