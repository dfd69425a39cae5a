import { i18nOptions } from "@nurse-call/config";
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

void i18next.use(initReactI18next).init(i18nOptions(en));

// Where a schema gives no message, a form must not fall back on zod's English.
z.config({ customError: (issue) => encodePhrase(phraseOfIssue(issue)) });
