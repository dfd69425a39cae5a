import { sql, type CreateTableBuilder, type Kysely } from "kysely";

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

export function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    ["23505", "SQLITE_CONSTRAINT_UNIQUE"].includes(String(error.code))
  );
}
