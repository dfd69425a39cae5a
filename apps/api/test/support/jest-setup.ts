import { createRequire } from "node:module";
import { closeOpenWards } from "./ward";

// Closing a ward also fails the test if a phone got an alert that the test did not expect.
afterEach(closeOpenWards);

// The native module outlives a test file, and would go on throwing the first file's kind of Error.
createRequire(import.meta.url)(
  "better-sqlite3/build/Release/better_sqlite3.node"
).isInitialized = false;
