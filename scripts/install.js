// Installs the dependencies when they are missing or differ from the lockfile.
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { announce, npm, ROOT } from "./run.js";

const WANTED = join(ROOT, "package-lock.json");
// npm writes this last, so an interrupted install leaves none.
const INSTALLED = join(ROOT, "node_modules/.package-lock.json");

const packagesIn = (lockfile) =>
  JSON.parse(readFileSync(lockfile, "utf8")).packages;

function matchesLockfile() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(WANTED)).every(
    ([path, { version, optional }]) =>
      path === "" ||
      optional ||
      (path in installed && installed[path].version === version)
  );
}

if (!existsSync(INSTALLED)) {
  announce("Installing dependencies. The first time takes a few minutes.");
  npm(["ci", "--include=dev"]);
} else if (!matchesLockfile()) {
  announce("Updating dependencies");
  npm(["install", "--include=dev", "--no-save"]);
}
