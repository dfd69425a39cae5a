import type { Kysely } from "kysely";
import type { Row } from "../db/row";
import type { Db, Tables } from "../db/tables";
import { chunked } from "../rules/sets";

type FieldsOf<Subject, Value> = {
  [Field in keyof Subject]: NonNullable<Subject[Field]> extends Value
    ? Field
    : never;
}[keyof Subject];

/** Every field that is not stored as it is. */
type Encodings<Subject> = Record<FieldsOf<Subject, boolean>, "boolean"> &
  Record<FieldsOf<Subject, object>, "json">;

type AnyRow = Record<string, unknown>;

// Both databases limit how many values one statement may carry.
const ROWS_A_STATEMENT = 500;

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return chunked(items, ROWS_A_STATEMENT);
}

function encode(value: unknown): unknown {
  if (typeof value === "boolean") return Number(value);
  return typeof value === "object" && value !== null
    ? JSON.stringify(value)
    : value;
}

export function toRow<Subject extends object>(record: Subject): Row<Subject> {
  const row = { ...record } as AnyRow;
  for (const field in row) row[field] = encode(row[field]);
  return row as Row<Subject>;
}

export function rowDecoder<Subject>(
  encodings: Encodings<Subject>
): (row: Row<Subject>) => Subject {
  const fields = Object.entries(encodings);
  return (row) => {
    const record: AnyRow = { ...row };
    for (const [field, encoding] of fields) {
      const value = record[field];
      if (value !== null)
        record[field] =
          encoding === "boolean" ? value === 1 : JSON.parse(value as string);
    }
    return record as Subject;
  };
}

export interface RecordStore<Subject> {
  fromRow: (row: Row<Subject>) => Subject;
  insert(db: Db, ...records: Subject[]): Promise<void>;
  /** Writes the fields that differ. */
  update(db: Db, before: Subject, after: Subject): Promise<void>;
  /** Undefined for another site's record too. */
  find(db: Db, siteId: string, id: string): Promise<Subject | undefined>;
  all(db: Db, siteId: string): Promise<Subject[]>;
}

/** The statements that every table of a site's records needs. */
export function recordStore<Subject extends { id: string; siteId: string }>(
  table: keyof Tables,
  encodings: Encodings<Subject>
): RecordStore<Subject> {
  const fromRow = rowDecoder(encodings);
  // Kysely cannot type a table that is only known by a type parameter.
  const loosely = (db: Db) => db as unknown as Kysely<Record<string, AnyRow>>;
  const name: string = table;
  const ofSite = (db: Db, siteId: string) =>
    loosely(db)
      .selectFrom(name)
      .selectAll()
      .where("siteId", "=", siteId)
      .$castTo<Row<Subject>>();

  return {
    fromRow,
    async insert(db, ...records) {
      for (const batch of inBatches(records))
        await loosely(db).insertInto(name).values(batch.map(toRow)).execute();
    },
    async update(db, before, after) {
      const changes = Object.entries(after).filter(
        ([field, value]) => value !== (before as AnyRow)[field]
      );
      if (changes.length === 0) return;
      await loosely(db)
        .updateTable(name)
        .set(toRow(Object.fromEntries(changes)))
        .where("id", "=", after.id)
        .execute();
    },
    async find(db, siteId, id) {
      const [row] = await ofSite(db, siteId).where("id", "=", id).execute();
      return row && fromRow(row);
    },
    async all(db, siteId) {
      return (await ofSite(db, siteId).execute()).map(fromRow);
    },
  };
}
