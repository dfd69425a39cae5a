import { createRequire } from "node:module";

// Closing a ward also fails the test if a phone got an alert that the test did not expect.
// Imported late, so that a test file can mock part of the server first.
afterEach(async () => (await import("./ward")).closeOpenWards());

// The native module outlives a test file, and would go on throwing the first file's kind of Error.
createRequire(import.meta.url)(
  "better-sqlite3/build/Release/better_sqlite3.node"
).isInitialized = false;
