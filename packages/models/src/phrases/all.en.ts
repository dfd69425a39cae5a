import { fieldPhrases } from "./fields.en";
import { importPhrases } from "./imports.en";
import { placePhrases } from "./places.en";
import { refusalPhrases } from "./refusals.en";

/** The one English: the server answers with it, and it is the apps' `en` resource. */
export const englishPhrases = {
  ...refusalPhrases,
  ...fieldPhrases,
  ...importPhrases,
  ...placePhrases,
};
