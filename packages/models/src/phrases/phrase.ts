import { z } from "zod";
import type { englishPhrases } from "./all.en";

export type EnglishPhrases = typeof englishPhrases;

type CodesIn<Group> = {
  [Key in keyof Group & string]: Group[Key] extends string
    ? Key
    : `${Key}.${CodesIn<Group[Key]>}`;
}[keyof Group & string];

type TemplateAt<Group, Code> = Code extends `${infer Key}.${infer Rest}`
  ? TemplateAt<Group[Key & keyof Group], Rest>
  : Group[Code & keyof Group];

type NamesIn<Template> =
  Template extends `${string}{{${infer Name}}}${infer Rest}`
    ? (Name extends `${infer Bare}, number` ? Bare : Name) | NamesIn<Rest>
    : never;

type ValuesNamed<Name extends string> = [Name] extends [never]
  ? []
  : [values: { [Key in Name]: Key extends "count" ? number : string | number }];

export type PhraseCode = CodesIn<EnglishPhrases>;

/** The values that a code's English asks for, as arguments. `count` chooses a plural form. */
export type ValuesFor<Code extends PhraseCode> = ValuesNamed<
  NamesIn<TemplateAt<EnglishPhrases, Code>>
>;

/** A phrase as it arrives. A newer server may send a code that this release lacks. */
export const phraseSchema = z.object({
  code: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type SentPhrase = z.output<typeof phraseSchema>;
export type PhraseValues = SentPhrase["values"];

/** Something to tell a person, before it is put into any language. */
export interface Phrase extends SentPhrase {
  code: PhraseCode;
}

export function phrase<Code extends PhraseCode>(
  code: Code,
  ...[values]: ValuesFor<Code>
): Phrase {
  return { code, values: values ?? {} };
}

/** zod and react-hook-form carry only a string, so there a phrase travels as JSON. */
export function encodePhrase(said: Phrase): string {
  return JSON.stringify(said);
}

/** A schema's message. */
export function coded<Code extends PhraseCode>(
  code: Code,
  ...values: ValuesFor<Code>
): string {
  return encodePhrase(phrase(code, ...values));
}

/** Undefined for a message that is already words. */
export function decodePhrase(message: string): Phrase | undefined {
  try {
    return phraseSchema.parse(JSON.parse(message)) as Phrase;
  } catch {
    return undefined;
  }
}
