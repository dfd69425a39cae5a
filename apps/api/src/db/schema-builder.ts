import { sql, type ColumnDefinitionBuilder, type Kysely } from "kysely";

type ColumnType = "text" | "integer" | "bigint";

/** A type, with `?` if it may be null, or `>table` for a reference to that table's id. */
type ColumnSpec = `${ColumnType | `>${string}`}${"" | "?"}`;

/** Starts a table whose columns are written one word each. Times are `bigint` milliseconds. */
export function defineTable(
  db: Kysely<unknown>,
  name: string,
  columns: Record<string, ColumnSpec>
) {
  return Object.entries(columns).reduce((table, [columnName, spec]) => {
    const bare = spec.replace("?", "");
    const target = bare.startsWith(">") ? bare.slice(1) : null;
    const constrain = (column: ColumnDefinitionBuilder) => {
      const linked =
        target === null ? column : column.references(`${target}.id`);
      if (columnName === "id") return linked.notNull().primaryKey();
      return spec.endsWith("?") ? linked : linked.notNull();
    };
    return table.addColumn(
      columnName,
      sql.raw(target === null ? bare : "text"),
      constrain
    );
  }, db.schema.createTable(name));
}

export function defineIndex(
  db: Kysely<unknown>,
  table: string,
  columns: string[],
  suffix = ""
) {
  return db.schema
    .createIndex(`${table}_${columns.join("_")}${suffix}`)
    .on(table)
    .columns(columns);
}
