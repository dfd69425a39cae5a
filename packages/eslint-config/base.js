import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

export const TESTS = ["**/*.{test,spec}.*", "**/{test,__tests__,__mocks__}/**"];

const SOURCE = [
  "{apps,packages}/*/src/**/*.{ts,tsx}",
  "apps/mobile-app/**/*.{ts,tsx}",
];
const TOOLING = ["**/*.config.ts", "**/jest.*.ts", "**/scripts/**"];

const everywhere = {
  extends: [js.configs.recommended, tseslint.configs.recommended],
  linterOptions: { reportUnusedDisableDirectives: "error" },
  rules: {
    eqeqeq: ["error", "always", { null: "ignore" }],
    "no-warning-comments": "error",
    "@typescript-eslint/consistent-type-imports": [
      "error",
      { disallowTypeAnnotations: false },
    ],
    "@typescript-eslint/no-unused-vars": [
      "error",
      { argsIgnorePattern: "^_", ignoreRestSiblings: true },
    ],
  },
};

const plainJavaScript = {
  files: ["**/*.{js,cjs,mjs}"],
  languageOptions: { globals: globals.node },
  rules: { "@typescript-eslint/consistent-type-imports": "off" },
};

// Metro, Babel and Expo load their configuration as CommonJS, and Jest its mocks.
const commonJs = {
  files: ["**/*.cjs", "apps/mobile-app/**/*.js", ...TESTS, "**/jest.*"],
  rules: { "@typescript-eslint/no-require-imports": "off" },
};

const source = {
  files: SOURCE,
  ignores: [...TESTS, ...TOOLING],
  extends: [tseslint.configs.recommendedTypeChecked],
  languageOptions: { parserOptions: { projectService: true } },
  rules: {
    "@typescript-eslint/no-non-null-assertion": "error",
    "@typescript-eslint/switch-exhaustiveness-check": [
      "error",
      { considerDefaultExhaustiveForUnions: true },
    ],
    // Metro finds an asset by its require().
    "@typescript-eslint/no-require-imports": [
      "error",
      { allow: ["\\.(png|wav|ttf)$"] },
    ],
    "@typescript-eslint/no-unused-vars":
      everywhere.rules["@typescript-eslint/no-unused-vars"],
  },
};

const react = {
  files: ["apps/{mobile-app,web-app}/**/*.{ts,tsx}"],
  plugins: { "react-hooks": reactHooks },
  rules: {
    "react-hooks/rules-of-hooks": "error",
    "react-hooks/exhaustive-deps": "error",
    "react-hooks/set-state-in-render": "error",
    "react-hooks/static-components": "error",
  },
};

const tests = {
  files: [...TESTS, "**/jest.*"],
  languageOptions: { globals: globals.jest },
  rules: {
    "no-restricted-syntax": [
      "error",
      {
        selector:
          "MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(only|skip|todo|fixme)$/]",
        message: "Every test runs, every time.",
      },
    ],
  },
};

export const base = defineConfig(
  everywhere,
  plainJavaScript,
  commonJs,
  source,
  react,
  tests,
  prettier
);
