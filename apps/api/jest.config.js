export default {
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  // Each of these folders is about one kind of database, and runs with it.
  testPathIgnorePatterns: [
    process.env.TEST_DATABASE_URL ? "/test/embedded/" : "/test/two-nodes/",
  ],
  transform: { "\\.ts$|/node_modules/": "@swc/jest" },
  // file-type and what it imports are published only as ES modules.
  transformIgnorePatterns: [
    "/node_modules/(?!file-type|strtok3|token-types|uint8array-extras|@tokenizer|@borewit)",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/support/jest-setup.ts"],
  testTimeout: 60_000,
};
