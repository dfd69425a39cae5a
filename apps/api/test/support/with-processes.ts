import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { bundle, endProcesses, removeBundle } from "./cli-process";

/** Cleans up after a test file's processes. What it returns makes a folder that goes with them. */
export function withProcesses() {
  const scratch = mkdtempSync(join(tmpdir(), "nurse-call-cli-"));
  beforeAll(() => void bundle());
  afterEach(endProcesses);
  afterAll(() => {
    removeBundle();
    rmSync(scratch, { recursive: true, force: true });
  });
  return () => mkdtempSync(join(scratch, "folder-"));
}
