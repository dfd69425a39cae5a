import BetterSqlite from "better-sqlite3";
import { SqliteAdapter, SqliteDialect, type SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";

class TransactionalAdapter extends SqliteAdapter {
  // SQLite can roll a migration back, although Kysely assumes not.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }
}

export function sqliteDialect(
  file: string,
  options: BetterSqlite.Options = {}
): SqliteDialect {
  const connection = new BetterSqlite(file, options);
  connection.pragma("journal_mode = WAL");
  // A reopened file falls back to NORMAL, which can lose an acknowledged write.
  connection.pragma("synchronous = FULL");
  // Without this, INSERT OR REPLACE gets past the triggers that refuse deletes.
  connection.pragma("recursive_triggers = ON");
  // A report passes each page once, so the usual 16 MB of cache would only be memory.
  if (options.readonly) connection.pragma("cache_size = -1000");

  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  return new TransactionalDialect({
    database: {
      prepare: (text) => statements.memo(text),
      close: () => connection.close(),
      // A full disk rolls back by itself. Kysely must know, or its own rollback hides the cause.
      get inTransaction() {
        return connection.inTransaction;
      },
    },
  });
}
