import { Kysely } from "kysely";
import { prepareDataFolder, sqliteFileIn } from "./data-folder";
import type { DialectName } from "./dialect";
import { isOutOfSpace } from "../lib/store-faults";
import { connectPostgres } from "./postgres";
import { sqliteDialect } from "./sqlite";
import type { Db, Tables } from "./tables";

export type DatabaseLocation =
  { dialect: "sqlite"; file: string } | { dialect: "postgres"; url: string };

export interface Database {
  db: Db;
  dialect: DialectName;
  location: DatabaseLocation;
  /** Set by any statement that fails for want of space. The health check clears it. */
  hasRunOutOfSpace: boolean;
  /** Fails the queries that are waiting on a server that has gone silent. */
  sever?: () => void;
}

/** PostgreSQL when there is a URL, and otherwise SQLite in the data folder. */
export function locateDatabase(
  dataDir: string,
  databaseUrl?: string
): DatabaseLocation {
  if (databaseUrl) return { dialect: "postgres", url: databaseUrl };
  prepareDataFolder(dataDir);
  return { dialect: "sqlite", file: sqliteFileIn(dataDir) };
}

export function openDatabase(
  location: DatabaseLocation,
  onError: (error: Error) => void,
  sqliteOptions?: { readonly: boolean }
): Database {
  const { dialect, sever } =
    location.dialect === "sqlite"
      ? {
          dialect: sqliteDialect(location.file, sqliteOptions),
          sever: undefined,
        }
      : connectPostgres(location.url, onError);
  const database: Database = {
    db: new Kysely<Tables>({
      dialect,
      log(event) {
        if (event.level === "error" && isOutOfSpace(event.error))
          database.hasRunOutOfSpace = true;
      },
    }),
    dialect: location.dialect,
    location,
    hasRunOutOfSpace: false,
    sever,
  };
  return database;
}
