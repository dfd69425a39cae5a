import {
  phrase,
  type Phrase,
  type PhraseCode,
  type ValuesFor,
} from "@nurse-call/models";

export interface Fault {
  phrase: Phrase;
  /** The lead can mend it in the preview, without changing the file. */
  isQuestion?: boolean;
}

export const isFault = (value: unknown): value is Fault =>
  typeof value === "object" && value !== null && "phrase" in value;

export function fault<Code extends PhraseCode>(
  why: Code,
  ...values: ValuesFor<Code>
): Fault {
  return { phrase: phrase(why, ...values) };
}

export const asked = (one: Fault): Fault => ({ ...one, isQuestion: true });

export function quoting(text: string): { text: string } {
  return { text: text.length > 60 ? `${text.slice(0, 60)}…` : text };
}
