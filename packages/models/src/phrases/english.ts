import { fieldPhrases } from "./fields.en";
import { importPhrases } from "./imports.en";
import type { Phrase } from "./phrase";
import { placePhrases } from "./places.en";
import { refusalPhrases } from "./refusals.en";
import { fillTemplate } from "./template";

/** The one English: the server answers with it, and it is the apps' `en` resource. */
export const englishPhrases = {
  ...refusalPhrases,
  ...fieldPhrases,
  ...importPhrases,
  ...placePhrases,
};

interface Catalogue {
  [key: string]: string | Catalogue;
}

function templatesIn(group: Catalogue, prefix = ""): [string, string][] {
  return Object.entries(group).flatMap(([key, entry]) =>
    typeof entry === "string"
      ? [[prefix + key, entry] as [string, string]]
      : templatesIn(entry, `${prefix}${key}.`)
  );
}

export const englishByCode: ReadonlyMap<string, string> = new Map(
  templatesIn(englishPhrases)
);

export function inEnglish({ code, values }: Phrase): string {
  return fillTemplate(englishByCode.get(code) ?? code, values, "en") ?? code;
}
