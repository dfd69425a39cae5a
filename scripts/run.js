import { spawnSync } from "node:child_process";
import { resolve } from "node:path";

export const ROOT = resolve(import.meta.dirname, "..");

/** The build must work on a network with no way out, and report to nobody. */
const OFFLINE = {
  DO_NOT_TRACK: "1",
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  TURBO_NO_UPDATE_NOTIFIER: "1",
  TURBO_TELEMETRY_DISABLED: "1",
};

export function announce(step) {
  console.error(`\n▶ ${step}`);
}

/** Runs the npm that started this script, and says whether it succeeded. */
export function tryNpm(args, options = {}) {
  const { status } = spawnSync(
    process.execPath,
    [process.env.npm_execpath, ...args],
    {
      cwd: ROOT,
      stdio: "inherit",
      env: { ...process.env, ...OFFLINE },
      ...options,
    }
  );
  return status === 0;
}

export function npm(args, options) {
  if (tryNpm(args, options)) return;
  console.error(`\nStopped: "npm ${args.join(" ")}" failed.`);
  process.exit(1);
}
