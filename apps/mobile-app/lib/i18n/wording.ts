import { t } from "i18next";

/** Wording under a key that is only known at run time. An unlisted code reads as itself. */
export function wordingFor(
  prefix: string,
  code: string,
  values: Record<string, string> = {}
): string {
  const spaced = code.replaceAll("_", " ");
  const ownWords = spaced.charAt(0).toUpperCase() + spaced.slice(1);
  // A site's own code is text, and must not be read as a key or a template.
  if (!/^\w+$/.test(code)) return ownWords;
  const wording: unknown = t(`${prefix}.${code}`, {
    defaultValue: ownWords,
    replace: values,
  });
  return typeof wording === "string" ? wording : ownWords;
}

export function outcomeLabel(code: string): string {
  return wordingFor("common.outcome", code);
}
