import { PostgresDialect } from "kysely";
import pg from "pg";

export function postgresDialect(
  url: string,
  onError: (error: Error) => void
): PostgresDialect {
  const types = new pg.TypeOverrides();
  // Times and counts are well inside a safe integer.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 5000,
  });
  // An error event with no listener would end the process.
  pool
    .on("error", onError)
    .on("connect", (client) => client.on("error", onError));
  return new PostgresDialect({ pool });
}
