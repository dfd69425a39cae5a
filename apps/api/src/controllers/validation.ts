import {
  decodePhrase,
  inEnglish,
  phrase,
  phraseOfIssue,
} from "@nurse-call/models";
import type { z } from "zod";
import { Refusal } from "../rules/refusal";

const MOST_FIELDS = 20;

function problemOf(issue: z.core.$ZodIssue) {
  const field = issue.path.join(".");
  const beside = phraseOfIssue(issue);
  if (decodePhrase(issue.message))
    return { field, beside, alone: beside, message: inEnglish(beside) };
  // The library's own wording tells a programmer the most, but not which field it means.
  return field === ""
    ? { field, beside, alone: beside, message: issue.message }
    : {
        field,
        beside,
        alone: phrase("request.check_field", { field }),
        message: `Check ${field}. ${issue.message}.`,
      };
}

/** The parsed value, or a refusal with the first problem of each field. */
export function validated(schema: z.ZodType, value: unknown): unknown {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  const problems = error.issues.slice(0, MOST_FIELDS).map(problemOf);
  const [first] = problems;
  const byField = <Value>(pick: (one: (typeof problems)[number]) => Value) =>
    Object.fromEntries(
      problems.toReversed().map((one) => [one.field, pick(one)])
    );
  throw new Refusal(
    400,
    "invalid",
    first?.alone ?? phrase("field.invalid"),
    {
      fields: byField(({ message }) => message),
      fieldPhrases: byField(({ beside }) => beside),
    },
    first?.message
  );
}
