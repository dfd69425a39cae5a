import BetterSqlite from "better-sqlite3";
import {
  closeSync,
  existsSync,
  fsyncSync,
  openSync,
  renameSync,
  rmSync,
} from "node:fs";
import { dirname, resolve } from "node:path";
import {
  claimFolderOf,
  prepareDataFolder,
  requireStoreIn,
  sqliteFileIn,
} from "./data-folder";
import { APPLIED_MIGRATIONS, missingMigrations } from "./migrate";

function reading<Result>(
  file: string,
  work: (store: BetterSqlite.Database) => Result
): Result {
  const store = new BetterSqlite(file, { readonly: true, fileMustExist: true });
  try {
    return work(store);
  } finally {
    store.close();
  }
}

/** Reads every page, and gives the migrations that the store has had. */
function verify(file: string): { name: string }[] {
  try {
    return reading(file, (store) => {
      const verdict = store.pragma("quick_check(1)", { simple: true });
      if (verdict !== "ok") throw new Error(String(verdict));
      return store.prepare<[], { name: string }>(APPLIED_MIGRATIONS).all();
    });
  } catch (cause) {
    throw new Error(`${file} is not a whole Nurse Call backup.`, { cause });
  }
}

function flushToDisk(path: string): void {
  const descriptor = openSync(path, "r");
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** One snapshot of `source`, whatever is being written to it. `target` appears whole or not at all. */
function copyStore(source: string, target: string): void {
  const partial = resolve(`${target}.${process.pid}.partial`);
  try {
    reading(source, (store) => store.prepare("vacuum into ?").run(partial));
    flushToDisk(partial);
    renameSync(partial, target);
    if (process.platform !== "win32") flushToDisk(dirname(target));
  } catch (cause) {
    throw new Error(`${target} could not be written.`, { cause });
  } finally {
    rmSync(partial, { force: true });
  }
}

export function backUp(dataDir: string, target: string): void {
  const source = requireStoreIn(dataDir);
  if (existsSync(target))
    throw new Error(`${target} already exists. Give the backup a new name.`);
  copyStore(source, target);
}

export function restore(source: string, dataDir: string): void {
  const target = sqliteFileIn(dataDir);
  const refuseToOverwrite = () => {
    // A log that was left behind would be played into the restored file.
    if (existsSync(target) || existsSync(`${target}-wal`))
      throw new Error(
        `${dataDir} already holds data. Restore into an empty folder, or move that one aside.`
      );
  };
  refuseToOverwrite();
  missingMigrations(verify(source));
  prepareDataFolder(dataDir);
  const release = claimFolderOf(target);
  try {
    refuseToOverwrite();
    copyStore(source, target);
  } finally {
    release();
  }
}
