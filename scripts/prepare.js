// npm runs `prepare` after every install, and also when it packs this project for
// `npm pack` or an install from git. Only then does it set npm_package_resolved.
import { rmSync } from "node:fs";
import { join } from "node:path";
import { npm, ROOT } from "./run.js";

if (process.env.npm_package_resolved) {
  rmSync(join(ROOT, "dist"), { recursive: true, force: true });
  // The build's own install must not come back here, and stdout belongs to `npm pack`.
  delete process.env.npm_package_resolved;
  npm(["run", "build"], { stdio: ["ignore", process.stderr, process.stderr] });
}
