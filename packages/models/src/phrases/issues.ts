import type { z } from "zod";
import { decodePhrase, phrase, type Phrase } from "./phrase";

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

function belowLimit(origin: string, count: number): Phrase {
  if (origin === "array") return phrase("field.too_few_choices", { count });
  if (origin !== "string") return phrase("field.too_small", { limit: count });
  return count === 1
    ? phrase("field.empty")
    : phrase("field.too_short", { count });
}

function aboveLimit(origin: string, count: number): Phrase {
  if (origin === "array") return phrase("field.too_many_choices", { count });
  return origin === "string"
    ? phrase("field.too_long", { count })
    : phrase("field.too_big", { limit: count });
}

/** The phrase that the schema gave, or else one in place of zod's own wording. */
export function phraseOfIssue(issue: Issue): Phrase {
  const given = decodePhrase(issue.message ?? "");
  if (given) return given;
  switch (issue.code) {
    case "too_small":
      return belowLimit(issue.origin, Number(issue.minimum));
    case "too_big":
      return aboveLimit(issue.origin, Number(issue.maximum));
    case "invalid_value":
      return phrase("field.not_an_option");
    default:
      return phrase("field.invalid");
  }
}

export function firstProblem({ issues: [issue] }: z.ZodError): Phrase {
  return issue ? phraseOfIssue(issue) : phrase("field.invalid");
}
