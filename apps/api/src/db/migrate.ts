import { Migrator, sql, type Migration } from "kysely";
import type { Database } from "./database";
import { migrations } from "./migrations";

export const APPLIED_MIGRATIONS = "select name from kysely_migration";

/** Which migrations a database still needs. One from a later release is refused. */
export function missingMigrations(applied: { name: string }[]): string[] {
  const names = applied.map(({ name }) => name);
  const unknown = names.filter((name) => !(name in migrations));
  if (unknown.length > 0)
    throw new Error(
      `The database is newer than this server: it has ${unknown.join(", ")}. ` +
        "Nothing was changed. Upgrade Nurse Call, or restore a backup made by this version."
    );
  return Object.keys(migrations).filter((name) => !names.includes(name));
}

export async function needsMigrating({ db }: Database): Promise<boolean> {
  const applied = await sql
    .raw<{ name: string }>(APPLIED_MIGRATIONS)
    .execute(db)
    // A new database has no such table. Any other fault comes up again in the migration.
    .catch(() => ({ rows: [] }));
  return missingMigrations(applied.rows).length > 0;
}

export async function migrate(database: Database): Promise<void> {
  if (!(await needsMigrating(database))) return;
  const { db, dialect } = database;
  const steps = Object.entries(migrations).map(
    ([name, up]): [string, Migration] => [
      name,
      { up: (tx) => up(tx as Parameters<typeof up>[0], dialect) },
    ]
  );
  const provider = {
    getMigrations: () => Promise.resolve(Object.fromEntries(steps)),
  };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error)
    throw new Error(
      "The database could not be opened and brought up to date.",
      {
        cause: error,
      }
    );
}
