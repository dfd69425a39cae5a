import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { locateDatabase } from "../../src/db/database";

async function administer(clusterUrl: string, statement: string) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty store: a PostgreSQL database when there is a cluster to use, and otherwise a SQLite folder. */
export async function createTestDatabase(
  clusterUrl = process.env.TEST_DATABASE_URL
) {
  const dataDir = mkdtempSync(join(tmpdir(), "nurse-call-"));
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  let databaseUrl;
  if (clusterUrl) {
    await administer(clusterUrl, `create database ${name}`);
    databaseUrl = new URL(`/${name}`, clusterUrl).href;
  }
  return {
    dataDir,
    databaseUrl,
    location: locateDatabase(dataDir, databaseUrl),
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (clusterUrl)
        await administer(clusterUrl, `drop database ${name} with (force)`);
    },
  };
}
