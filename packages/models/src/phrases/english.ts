import { englishPhrases } from "./all.en";
import type { Phrase } from "./phrase";
import { fillTemplate } from "./template";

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
