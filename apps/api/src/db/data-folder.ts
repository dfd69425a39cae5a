import BetterSqlite from "better-sqlite3";
import { chmodSync, existsSync, mkdirSync, statSync } from "node:fs";
import { dirname, join, resolve } from "node:path";

const OWNER_ONLY = 0o700;
const SHARED_BY_DESIGN = 0o1000;

export function sqliteFileIn(dataDir: string): string {
  return resolve(dataDir, "nurse-call.sqlite");
}

export function requireStoreIn(dataDir: string): string {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file))
    throw new Error(
      `There is no data in ${dataDir}. Name the folder with --data.`
    );
  return file;
}

/** Makes the folder if need be, and closes it to everyone but its owner. */
export function prepareDataFolder(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true, mode: OWNER_ONLY });
  if (statSync(dataDir).mode & SHARED_BY_DESIGN)
    throw new Error(
      `Everyone shares ${dataDir}. Give the data a folder of its own.`
    );
  chmodSync(dataDir, OWNER_ONLY);
}

/**
 * Claims the folder of a SQLite file, and returns how to release it. The claim is the operating
 * system's lock on an empty database, so it ends with the process, however that ends.
 */
export function claimFolderOf(file: string): () => void {
  const folder = dirname(file);
  const lock = new BetterSqlite(join(folder, "server.lock"), { timeout: 500 });
  try {
    lock.exec("pragma journal_mode = MEMORY; begin exclusive");
  } catch (error) {
    lock.close();
    throw (error as { code?: string }).code === "SQLITE_BUSY"
      ? new Error(`Another server is already using ${folder}. Stop it first.`)
      : error;
  }
  return () => void lock.close();
}
