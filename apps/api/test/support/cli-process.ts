import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { Client } from "./client";
import { until } from "./until";

const API = fileURLToPath(new URL("../..", import.meta.url));
const running = new Set<CliProcess>();
let bundleFolder: string | undefined;

/** Built from today's source, inside the checkout so that it finds the native modules. */
export function bundle() {
  if (!bundleFolder) {
    mkdirSync(join(API, ".cache"), { recursive: true });
    bundleFolder = mkdtempSync(join(API, ".cache/cli-"));
    execFileSync(process.execPath, [join(API, "build.js"), bundleFolder], {
      stdio: "pipe",
    });
  }
  return join(bundleFolder, "cli.js");
}

/** `nurse-call` as a real process, with only the environment that it is given. */
class CliProcess {
  stdout = "";
  stderr = "";
  url: string;
  readonly client = new Client(() => this.url);
  /** The exit code, or the signal that ended it. */
  readonly ended: Promise<number | string>;
  readonly #child;

  constructor(args: string[], env = {}) {
    this.#child = spawn(process.execPath, [bundle(), ...args], { env });
    this.#child.stdout.on("data", (data) => (this.stdout += data));
    this.#child.stderr.on("data", (data) => (this.stderr += data));
    running.add(this);
    this.ended = once(this.#child, "close").then(([code, signal]) => {
      running.delete(this);
      return code ?? signal;
    });
  }

  get port() {
    return Number(new URL(this.url).port);
  }

  get logs() {
    return this.stderr
      .split("\n")
      .filter(Boolean)
      .map((line) => JSON.parse(line));
  }

  signal(name: NodeJS.Signals) {
    this.#child.kill(name);
  }

  stop(signal: NodeJS.Signals = "SIGTERM") {
    this.signal(signal);
    return this.ended;
  }
}

export async function runCli(args: string[], env = {}) {
  const child = new CliProcess(args, env);
  const code = await child.ended;
  return { code, stdout: child.stdout, stderr: child.stderr };
}

/** Resolves once it has said where it is. */
export async function serve(args: string[], env = {}) {
  const child = new CliProcess(["serve", "--port", "0", ...args], env);
  const [, origin] = (await until("the server is ready", () => {
    assert.ok(running.has(child), `The server ended:\n${child.stderr}`);
    return /Nurse Call is at (\S+)\/app\//.exec(child.stdout);
  })) as string[];
  return Object.assign(child, { url: origin });
}

/** Another process on a ward's store. */
export function serveStoreOf({ database }, env = {}, args: string[] = []) {
  return serve(["--data", database.dataDir, ...args], {
    DATABASE_URL: database.databaseUrl,
    ...env,
  });
}

/** Replaces a ward's server with a real process, which its people then call. No phone reconnects. */
export async function moveToProcess(ward, env = {}) {
  await ward.server.close();
  const child = await serveStoreOf(ward, env);
  ward.server = {
    url: child.url,
    idle: () => Promise.resolve(),
    close: () => child.stop("SIGKILL"),
  };
  return child;
}

export async function endProcesses() {
  await Promise.all([...running].map((child) => child.stop("SIGKILL")));
}

export function removeBundle() {
  if (bundleFolder) rmSync(bundleFolder, { recursive: true, force: true });
  bundleFolder = undefined;
}
