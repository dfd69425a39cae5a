import { base } from "@nurse-call/eslint-config/base";
import { importDirection } from "@nurse-call/eslint-config/import-direction";
import { defineConfig, globalIgnores } from "eslint/config";

export default defineConfig(
  globalIgnores([
    "**/{dist,test-results,playwright-report,.cache,.expo,.turbo}/",
    "data/",
    "apps/mobile-app/{android,ios}/",
    "**/expo-env.d.ts",
  ]),
  base,
  importDirection,
  {
    languageOptions: {
      parserOptions: { tsconfigRootDir: import.meta.dirname },
    },
  }
);
