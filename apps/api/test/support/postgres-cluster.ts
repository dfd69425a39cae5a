import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { appendFile, chown, mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const DEBIAN_HOME = "/usr/lib/postgresql";

/** Debian keeps the server's programs off the PATH, in a folder for each version. */
function locate(program: string): string {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  return (
    versions
      .sort((left, right) => Number(right) - Number(left))
      .map((version) => join(DEBIAN_HOME, version, "bin", program))
      .find((path) => existsSync(path)) ?? program
  );
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string) =>
    Number(execFileSync("id", [flag, "nobody"]));
  return { uid: idOfNobody("-u"), gid: idOfNobody("-g") };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** A throw-away cluster on loopback. Unless `durable`, it never waits for the disk. */
export async function startPostgres({ durable = false } = {}) {
  const owner = unprivilegedOwner();
  const folder = await mkdtemp(join(tmpdir(), "nurse-call-postgres-"));
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(locate(program), ["-D", folder, ...args], {
      ...owner,
      cwd: folder,
    });

  await run(
    "initdb",
    "--username=postgres",
    "--auth=trust",
    "--encoding=UTF8",
    "--no-locale",
    "--no-sync"
  );
  const port = await freePort();
  const settings = [
    `port = ${port}`,
    "listen_addresses = '127.0.0.1'",
    "unix_socket_directories = ''",
    "max_connections = 300",
    `fsync = ${durable}`,
  ];
  await appendFile(join(folder, "postgresql.conf"), settings.join("\n"));

  let running = false;
  async function start() {
    await run("pg_ctl", "start", "--wait", "--log=server.log");
    running = true;
  }
  /** `immediate` is a crash: the next start recovers from the log. */
  async function stop(mode: "fast" | "immediate" = "fast") {
    if (running) await run("pg_ctl", "stop", "--wait", `--mode=${mode}`);
    running = false;
  }

  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async restart() {
      await stop();
      await start();
    },
    async remove() {
      await stop("immediate");
      await rm(folder, { recursive: true, force: true });
    },
  };
}
