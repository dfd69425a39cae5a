import { encodePhrase, phraseOfIssue } from "@nurse-call/models";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { z } from "zod";
import { en } from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws every value as text.
  interpolation: { escapeValue: false },
});

// Where a schema gives no message, a form must not fall back on zod's English.
z.config({ customError: (issue) => encodePhrase(phraseOfIssue(issue)) });
