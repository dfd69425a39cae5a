// Installs the package outside the checkout, as an operator would, and checks that it serves.
// npm run check:package                   from the tarball of `npm pack`
// npm run check:package -- git            from this repository's last commit, by its git URL
// npm run check:package -- reuse-sqlite   the tarball, with the checkout's build of SQLite's addon
//                                         in place of the minutes that compiling it again takes
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { pathToFileURL } from "node:url";
import { freePort } from "../apps/api/test/support/postgres-cluster";
import { announce, ROOT, tryNpm } from "./run.js";

const START_WITHIN_MS = 60_000;
const SQLITE_ADDON =
  "node_modules/better-sqlite3/build/Release/better_sqlite3.node";
const ADMIN = { username: "admin", password: "a password for one check" };

async function pack(folder: string): Promise<string> {
  assert(
    tryNpm(["pack", "--loglevel=warn", `--pack-destination=${folder}`]),
    "npm pack failed"
  );
  const [tarball] = await readdir(folder);
  return join(folder, tarball);
}

async function install(folder: string, mode: string | undefined) {
  const source =
    mode === "git" ? `git+${pathToFileURL(ROOT).href}` : await pack(folder);
  const reusesSqlite = mode === "reuse-sqlite";
  announce(`Installing ${source}`);
  await writeFile(join(folder, "package.json"), "{}");
  const args = [
    "install",
    `--prefix=${folder}`,
    `--ignore-scripts=${reusesSqlite}`,
    source,
  ];
  assert(tryNpm(args, { cwd: folder }), "npm install failed");
  if (reusesSqlite)
    await cp(join(ROOT, SQLITE_ADDON), join(folder, SQLITE_ADDON));
}

async function untilHealthy(origin: string) {
  const giveUpAt = Date.now() + START_WITHIN_MS;
  while (!(await fetch(`${origin}/health`).catch(() => undefined))?.ok) {
    assert(Date.now() < giveUpAt, "the server never became healthy");
    await delay(200);
  }
}

async function expectPage(url: string) {
  const html = await (await fetch(url)).text();
  const source = /<script[^>]* src="([^"]+)"/.exec(html)?.[1];
  assert(source, `${url} is not an app's page`);
  const script = await fetch(new URL(source, url));
  assert.match(script.headers.get("content-type") ?? "", /javascript/);
  assert.match(script.headers.get("content-encoding") ?? "", /br|gzip/);
  await script.arrayBuffer();
}

async function expectSignIn(origin: string) {
  const answer = await fetch(`${origin}/auth/login`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(ADMIN),
  });
  assert.equal(answer.status, 200, await answer.text());
}

async function expectToServe(folder: string) {
  const nurseCall = (...args: string[]) =>
    spawn(
      join(folder, "node_modules/.bin/nurse-call"),
      [...args, "--data", "data"],
      {
        cwd: folder,
        stdio: "inherit",
        env: {
          PATH: process.env.PATH,
          NURSE_CALL_ADMIN_PASSWORD: ADMIN.password,
        },
      }
    );

  const init = nurseCall(
    "init",
    "--site",
    "Check",
    "--time-zone",
    "UTC",
    "--admin",
    ADMIN.username
  );
  assert.deepEqual(
    await once(init, "exit"),
    [0, null],
    "nurse-call init failed"
  );

  const port = await freePort();
  const origin = `http://127.0.0.1:${port}`;
  const server = nurseCall("serve", "--port", String(port));
  const exited = once(server, "exit");
  try {
    await untilHealthy(origin);
    await expectPage(`${origin}/app/`);
    await expectPage(`${origin}/ward/`);
    await expectSignIn(origin);
  } finally {
    server.kill();
    await exited;
  }
}

const folder = await mkdtemp(join(tmpdir(), "nurse-call-package-"));
try {
  await install(folder, process.argv[2]);
  await expectToServe(folder);
  console.log("The installed package serves the API and both web apps.");
} finally {
  await rm(folder, { recursive: true, force: true });
}
