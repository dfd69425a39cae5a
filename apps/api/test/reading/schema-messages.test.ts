import * as models from "@nurse-call/models";
import { z } from "zod";

const { decodePhrase, englishByCode, fillTemplate, phraseOfIssue } = models;

const schemas = Object.values<unknown>(models).filter(
  (value) => value instanceof z.ZodType
);

/** The English of a phrase, if the catalogue has its code and it has every value. */
function englishOf(said?: models.Phrase): string | undefined {
  const template = said && englishByCode.get(said.code);
  return said && template && fillTemplate(template, said.values, "en");
}

const notCodes = (messages: string[]) =>
  messages.filter((message) => !englishOf(decodePhrase(message)));

/** The message of every schema and check inside `part`, however deep. */
function messagesIn(part, seen = new Set()): string[] {
  if (typeof part !== "object" || part === null || seen.has(part)) return [];
  seen.add(part);
  const definition = part._zod?.def;
  const inner = Object.values(definition ?? part).flatMap((one) =>
    messagesIn(one, seen)
  );
  return definition?.error ? [definition.error({}), ...inner] : inner;
}

test("every message written in a schema is a code with all its values", () => {
  const messages = messagesIn(schemas);
  expect(new Set(messages).size).toBeGreaterThan(100);
  expect(notCodes(messages)).toEqual([]);
});

test("a message in plain words would be noticed", () => {
  const schema = z.object({
    names: z.array(z.string().min(1, "Plain words.").optional()),
  });
  expect(notCodes(messagesIn(schema))).toEqual(["Plain words."]);
});

test.each([
  ["8-1", "field.rooms_backwards"],
  ["1-9999", "field.rooms_too_many"],
  ["12_B", "field.rooms_not_a_room"],
  [",", "field.rooms_missing"],
  ["12345678", "field.bed_code_too_long"],
  ["1-300", "field.beds_too_many_at_once"],
])("the rooms %s are refused, while being read, as %s", (rooms, code) => {
  const { error } = models.newRoomsSchema.safeParse({
    wardId: "0b0c5d0e-6a53-4d0c-9d55-1f3f0c1c7a42",
    rooms,
    bedsEach: 2,
  });
  const messages = error?.issues.map(({ message }) => message) ?? [];
  expect(messages.map((message) => decodePhrase(message)?.code)).toEqual([
    code,
  ]);
  expect(notCodes(messages)).toEqual([]);
});

test("whatever zod would word itself has a code too", () => {
  const values = [undefined, null, {}, [], [{}], "", "x".repeat(999), -1, 1.5];
  const issues = schemas.flatMap((schema) =>
    values.flatMap((value) => schema.safeParse(value).error?.issues ?? [])
  );
  expect(issues.some(({ message }) => !decodePhrase(message))).toBe(true);
  expect(issues.filter((issue) => !englishOf(phraseOfIssue(issue)))).toEqual(
    []
  );
});

test.each([
  [z.string().min(1), "", "Fill this in."],
  [z.string().min(3), "a", "Use at least 3 characters."],
  [z.string().max(2), "abc", "Use at most 2 characters."],
  [z.array(z.int()).min(1), [], "Choose at least 1."],
  [z.array(z.int()).max(1), [1, 2], "Choose at most 1."],
  [z.int().min(1), 0, "That is too small. The limit is 1."],
  [z.int().max(200), 201, "That is too big. The limit is 200."],
  [z.enum(["a", "b"]), "c", "Choose one of the options."],
  [z.boolean(), "yes", "That is not valid."],
])("in place of zod's own message, case %#", (schema, value, english) => {
  const issues = schema.safeParse(value).error?.issues ?? [];
  expect(issues.map(phraseOfIssue).map(englishOf)).toEqual([english]);
});
