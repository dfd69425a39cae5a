import { PostgresDialect } from "kysely";
import pg from "pg";

// A node that freezes or loses power inside a transaction gives its site's lock up after this.
const IDLE_IN_TRANSACTION_MS = 3000;

export function connectionSettings(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    fallback_application_name: "nurse-call",
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

export function connectPostgres(
  url: string,
  onError: (error: Error) => void
): { dialect: PostgresDialect; sever: () => void } {
  const types = new pg.TypeOverrides();
  // Times and counts are well inside a safe integer.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connectionSettings(url),
    types,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS,
    // A call for help at night should not wait for a new connection.
    min: 2,
  });
  const clients = new Set<pg.PoolClient>();
  // The pool ends without waiting for its connections to close, and how they do is no news.
  const report = (error: Error) => pool.ending || onError(error);
  // An error event with no listener would end the process.
  pool
    .on("error", () => undefined)
    .on("connect", (client) => clients.add(client.on("error", report)))
    .on("remove", (client) => clients.delete(client));
  return {
    dialect: new PostgresDialect({ pool }),
    sever() {
      for (const client of clients) client.connection.stream.destroy();
    },
  };
}
