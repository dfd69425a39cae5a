import BetterSqlite from "better-sqlite3";

/** How many rows each table of a SQLite file has. */
export function countRows(file: string): Record<string, number> {
  const store = new BetterSqlite(file, { readonly: true });
  const ask = (query: string) => store.prepare(query).pluck().all();
  const tables = ask(
    "select name from sqlite_schema where type = 'table' and name not like 'sqlite%'"
  );
  const counts = tables.map((table) => [
    table,
    ask(`select count(*) from "${table}"`)[0],
  ]);
  store.close();
  return Object.fromEntries(counts);
}
