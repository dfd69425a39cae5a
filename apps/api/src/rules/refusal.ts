import {
  inEnglish,
  phrase,
  type EnglishPhrases,
  type ErrorBody,
  type Phrase,
  type PhraseCode,
  type ValuesFor,
} from "@nurse-call/models";

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429;

type Extras = Omit<ErrorBody, "code" | "message" | "phrase">;
type Findable = keyof EnglishPhrases["not_found"];

/** A request that is turned down. `code` is for programs, and the phrase for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    readonly phrase: Phrase,
    readonly extras: Extras = {},
    message = inEnglish(phrase)
  ) {
    super(message);
  }
}

/** The extras that put a phrase beside a form's field. */
export function besideField(field: string, said: Phrase): Extras {
  return {
    fields: { [field]: inEnglish(said) },
    fieldPhrases: { [field]: said },
  };
}

export function refusedField(
  code: string,
  field: string,
  said: Phrase
): Refusal {
  return new Refusal(400, code, said, besideField(field, said));
}

export function invalid<Code extends PhraseCode>(
  field: string,
  why: Code,
  ...values: ValuesFor<Code>
): Refusal {
  return refusedField("invalid", field, phrase(why, ...values));
}

export function notSignedIn(): Refusal {
  return new Refusal(401, "not_signed_in", phrase("access.not_signed_in"));
}

export function forbidden<Code extends PhraseCode>(
  why: Code,
  ...values: ValuesFor<Code>
): Refusal {
  return new Refusal(403, "forbidden", phrase(why, ...values));
}

export function notFound(what: Findable): Refusal {
  return new Refusal(404, "not_found", phrase(`not_found.${what}`));
}

export function conflict<Code extends PhraseCode>(
  code: string,
  why: Code,
  ...values: ValuesFor<Code>
): Refusal {
  return new Refusal(409, code, phrase(why, ...values));
}

export function found<Value>(
  value: Value | null | undefined,
  what: Findable
): Value {
  if (value === null || value === undefined) throw notFound(what);
  return value;
}
