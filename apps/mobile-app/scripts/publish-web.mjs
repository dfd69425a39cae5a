// Expo exports only inside its own project, and the server reads the root's dist/app.
import { cpSync, rmSync } from "node:fs";

const target = new URL("../../../dist/app", import.meta.url);
rmSync(target, { recursive: true, force: true });
cpSync(new URL("../.cache/web", import.meta.url), target, { recursive: true });
