import { Kysely } from "kysely";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import type { DialectName } from "./dialect";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";
import type { Db, Tables } from "./tables";

export type DatabaseLocation =
  { dialect: "sqlite"; file: string } | { dialect: "postgres"; url: string };

export interface Database {
  db: Db;
  dialect: DialectName;
  location: DatabaseLocation;
}

/** PostgreSQL when there is a URL, and otherwise SQLite in the data folder. */
export function locateDatabase(
  dataDir: string,
  databaseUrl?: string
): DatabaseLocation {
  if (databaseUrl) return { dialect: "postgres", url: databaseUrl };
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return { dialect: "sqlite", file: join(dataDir, "nurse-call.sqlite") };
}

export function openDatabase(
  location: DatabaseLocation,
  onError: (error: Error) => void
): Database {
  const dialect =
    location.dialect === "sqlite"
      ? sqliteDialect(location.file)
      : postgresDialect(location.url, onError);
  return {
    db: new Kysely<Tables>({ dialect }),
    dialect: location.dialect,
    location,
  };
}
