// The checks that are too slow for every CI run, on the last commit, in a throw-away clone.
// npm run check:release [step...]    `lts` and `bench` need micromamba, to fetch from conda-forge
import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { announce, ROOT } from "./run.js";

const LONG_TERM_NODE = "nodejs=26";

const folder = mkdtempSync(join(tmpdir(), "nurse-call-release-"));
const clone = join(folder, "checkout");

function run(command: string[], env = {}, cwd = clone): void {
  const [program = "", ...args] = command;
  const { status, error } = spawnSync(program, args, {
    cwd,
    stdio: "inherit",
    env: { ...process.env, DATABASE_URL: "", TEST_DATABASE_URL: "", ...env },
  });
  if (status !== 0)
    throw new Error(`"${command.join(" ")}" failed. ${error?.message ?? ""}`);
}

/** Installs a program from conda-forge, and gives the environment that finds it first. */
function withProgram(name: string) {
  const prefix = join(folder, name.replace(/\W/g, "-"));
  run(["micromamba", "create", "-qy", "-p", prefix, "-c", "conda-forge", name]);
  return {
    prefix,
    PATH: [join(prefix, "bin"), process.env.PATH].join(delimiter),
  };
}

const STEPS: Record<string, () => void> = {
  soak: () => run(["npm", "run", "soak"]),
  fuzz: () =>
    run(["npm", "test", "--", "api", "test/fuzz"], {
      FUZZ_RUNS: "200",
      FUZZ_SEED: "2",
    }),
  tarball: () => run(["npm", "run", "check:package"]),
  git: () => run(["npm", "run", "check:package", "--", "git"]),
  bench: () => run(["npm", "run", "bench"], { PATH: withProgram("ntfy").PATH }),
  // Last, since it rebuilds SQLite for the other Node.
  lts() {
    const { prefix, PATH } = withProgram(LONG_TERM_NODE);
    const env = { PATH, npm_config_nodedir: prefix };
    run(["node", "--version"], env);
    run(["npm", "rebuild", "better-sqlite3"], env);
    run(["npm", "test", "--", "api"], env);
    run(["npm", "run", "check:package"], env);
  },
};

function passes(name: string, step: () => void): boolean {
  announce(`Release check: ${name}`);
  try {
    step();
    return true;
  } catch (error) {
    console.error(String(error));
    return false;
  }
}

try {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !(name in STEPS));
  if (unknown)
    throw new Error(
      `There is no step "${unknown}". Choose from: ${Object.keys(STEPS).join(", ")}.`
    );
  run(["git", "clone", "--quiet", ROOT, clone], {}, folder);
  run(["npm", "ci", "--engine-strict", "--include=dev"]);
  const results = Object.entries(STEPS)
    .filter(([name]) => asked.length === 0 || asked.includes(name))
    .map(([name, step]) => [name, passes(name, step)] as const);
  for (const [name, passed] of results)
    console.log(`${passed ? "passed" : "FAILED"}  ${name}`);
  process.exitCode = results.every(([, passed]) => passed) ? 0 : 1;
} finally {
  rmSync(folder, { recursive: true, force: true });
}
