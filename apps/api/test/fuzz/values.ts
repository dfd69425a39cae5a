import fc from "fast-check";
import { clips } from "../support/voice";

const AWKWARD_TEXT = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "\u202e",
  "🛏️".repeat(40),
  "İ",
  "x".repeat(5000),
  "'; drop table users; --",
  "%",
  "_\\",
  "=1+1",
  "<b>",
  "\r\n",
  "__proto__",
  "constructor",
  "toString",
  "null",
  "NaN",
  "-1",
  "1e309",
  "9".repeat(30),
  "1-999999999",
  "8-1",
  "1,,",
  "0000-01-01",
  "9999-12-31",
  "2027-02-30",
  "24:00",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
  "1969-12-31T23:59:59Z",
  "+01:00",
  "Etc/GMT-14",
  "00000000-0000-0000-0000-000000000000",
  "1:2",
  "1_2",
  "1 2",
  "W10",
  "e30",
];
const AWKWARD_NUMBERS = [0, -1, 0.5, -0, 2 ** 31, 2 ** 53, 1e308, -1e308];
const WORDS = [
  "3",
  "12b",
  "Ward A",
  "care_given",
  "07:00",
  "21:30",
  "Europe/Dublin",
  "pill",
  "30-33",
  "a long password",
  "true",
  "1",
];
const FILES = [
  ...Object.values(clips),
  "",
  'Name,Username,Roles\nZoë,zoe,\n\0,"',
  "Name,Date,Shift,Assignment,Start,End\nAna,2027-01-07,Day,Float,,\nLee,31/02/0000,,1-99999,25:61,-1",
  "PK\x03\x04 not a workbook",
  "\xff\xfe\0",
].map((file) => Buffer.from(file, "latin1"));

const awkward = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(...AWKWARD_NUMBERS, null, true, [], {}, [null]),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) }
);

export const awkwardText = fc.constantFrom(...AWKWARD_TEXT);

/** What a ward offers as likely values: its time, and its records' ids by a word of the field's name. */
export interface Known {
  now: number;
  ids: Record<string, string[]>;
}

function likelyText(schema, field: string, { now, ids }: Known) {
  const near = fc
    .constantFrom(0, 1, -2, 8, 30, 24 * 400)
    .map((hours) => new Date(now + hours * 3_600_000).toISOString());
  const kind = Object.keys(ids).find((word) =>
    field.toLowerCase().includes(word)
  );
  switch (schema.format) {
    case "uuid":
      return fc.constantFrom(...(ids[kind] ?? Object.values(ids).flat()));
    case "date-time":
      return near;
    case "date":
      return near.map((time) => time.slice(0, 10));
    case "binary":
      return fc.oneof(
        fc.constantFrom(...FILES),
        fc.uint8Array().map((bytes) => Buffer.from(bytes))
      );
  }
  const words = WORDS.filter((word) =>
    new RegExp(schema.pattern ?? "").test(word)
  );
  return fc.constantFrom(...words, "A-1");
}

function likely(schema, field: string, known: Known) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices)
    return fc.oneof(...choices.map((choice) => likely(choice, field, known)));
  if ("const" in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const { type, minimum = 0, maximum = 100, properties = {} } = schema;
  switch ([type].flat()[0]) {
    case "object": {
      const fields = Object.entries(properties).map(([name, inner]) => [
        name,
        nearlyValid(inner, known, name),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case "array":
      return fc.array(nearlyValid(schema.items ?? {}, known, field), {
        maxLength: 3,
      });
    case "string":
      return likelyText(schema, field, known);
    case "integer":
    case "number":
      return fc.constantFrom(minimum, maximum, minimum + 5);
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    default:
      return awkward;
  }
}

/** Mostly what a JSON schema asks for, so that the one bad part gets past the first check. */
export function nearlyValid(schema, known: Known, field = "") {
  return fc.oneof(
    { weight: field ? 5 : 20, arbitrary: likely(schema, field, known) },
    { weight: 1, arbitrary: awkward }
  );
}

export const brokenBytes = [
  "{",
  "null",
  "[]",
  '{"__proto__":{"isAdmin":true}}',
  "[".repeat(20_000),
  `{"a":${"[".repeat(9000)}${"]".repeat(9000)}}`,
  "\xff\xfe{\0",
  "--x\r\nContent-Disposition: form-data\r\n\r\n",
].map((text) => Buffer.from(text, "latin1"));

export const oddHeaders = fc.oneof(
  { weight: 8, arbitrary: fc.constant({}) },
  {
    weight: 4,
    arbitrary: fc.uuid().map((key) => ({ "Idempotency-Key": key })),
  },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      { "Idempotency-Key": "not a key" },
      { Range: "bytes=9-1" },
      { Range: "bytes=-0,5-" },
      { "Content-Type": "multipart/form-data; boundary=x" },
      { "Content-Encoding": "gzip" },
      { "X-Forwarded-For": ",,\\" }
    ),
  }
);
