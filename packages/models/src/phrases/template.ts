import type { PhraseValues, SentPhrase } from "./phrase";

const PLACEHOLDER = /\{\{(\w+)(, number)?\}\}/g;

/**
 * Fills every placeholder in one pass, so that a value is never read as a template.
 * Undefined when a value is missing.
 */
export function fillTemplate(
  template: string,
  values: PhraseValues,
  language: string
): string | undefined {
  const names = Array.from(template.matchAll(PLACEHOLDER), ([, name]) => name);
  if (names.some((name = "") => values[name] === undefined)) return undefined;
  return template.replace(PLACEHOLDER, (_, name: string, asNumber?: string) =>
    asNumber
      ? Number(values[name]).toLocaleString(language)
      : String(values[name])
  );
}

/** The part of an i18next instance that finds a template. */
export interface Translator {
  language: string;
  t(
    key: string,
    options: {
      defaultValue: string;
      skipInterpolation: true;
      returnObjects: true;
      count?: number;
    }
  ): unknown;
}

/** A phrase in the reader's language, from the resource `phrases`. Undefined for one that it lacks. */
export function translatePhrase(
  translator: Translator,
  { code, values }: SentPhrase
): string | undefined {
  const template = translator.t(`phrases.${code}`, {
    defaultValue: "",
    skipInterpolation: true,
    returnObjects: true,
    ...(typeof values.count === "number" && { count: values.count }),
  });
  return typeof template === "string" && template !== ""
    ? fillTemplate(template, values, translator.language)
    : undefined;
}
