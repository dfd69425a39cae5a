import {
  sql,
  type CreateTableBuilder,
  type Kysely,
  type RawBuilder,
} from "kysely";

export type DialectName = "sqlite" | "postgres";

const REFUSAL = "Records are never deleted, and the audit log is never changed";

export function addSequence<Table extends string>(
  table: CreateTableBuilder<Table>,
  dialect: DialectName
) {
  return dialect === "postgres"
    ? table.addColumn("id", "bigserial", (column) => column.primaryKey())
    : table.addColumn("id", "integer", (column) => column.primaryKey());
}

/** Makes the database itself refuse a kind of statement on a table. */
export async function refuse(
  db: Kysely<unknown>,
  dialect: DialectName,
  table: string,
  statement: "delete" | "update"
): Promise<void> {
  const trigger = sql.id(`${table}_refuse_${statement}`);
  if (dialect === "sqlite") {
    await sql`create trigger ${trigger} before ${sql.raw(statement)} on ${sql.table(table)}
      begin select raise(abort, ${sql.lit(REFUSAL)}); end`.execute(db);
    return;
  }
  await sql`create or replace function refuse_statement() returns trigger language plpgsql
    as $$ begin raise exception ${sql.lit(REFUSAL)}; end $$`.execute(db);
  await sql`create trigger ${trigger} before ${sql.raw(statement === "delete" ? "delete or truncate" : statement)}
    on ${sql.table(table)} for each statement execute function refuse_statement()`.execute(
    db
  );
}

/** Interpolates between the two nearest values, and skips nulls. */
export function percentile(
  dialect: DialectName,
  value: RawBuilder<unknown>,
  fraction: number
): RawBuilder<number | null> {
  return dialect === "postgres"
    ? sql`percentile_cont(${sql.lit(fraction)}) within group (order by ${value})`
    : sql`percentile_cont(${value}, ${sql.lit(fraction)})`;
}
