import type { Db } from "../db/tables";
import type { AuditRecord } from "../rules/engine/records";
import { inBatches, rowDecoder, toRow } from "./record-store";

export type StoredAuditRecord = AuditRecord & { id: number };

const fromRow = rowDecoder<StoredAuditRecord>({ details: "json" });

export async function insertAudit(
  db: Db,
  records: AuditRecord[]
): Promise<void> {
  for (const batch of inBatches(records))
    await db.insertInto("auditEvents").values(batch.map(toRow)).execute();
}

/** Oldest first. */
export async function auditOf(
  db: Db,
  entityId: string
): Promise<StoredAuditRecord[]> {
  return (
    await db
      .selectFrom("auditEvents")
      .selectAll()
      .where("entityId", "=", entityId)
      .orderBy("id")
      .execute()
  ).map(fromRow);
}

/** Newest first. */
export async function auditPage(
  db: Db,
  siteId: string,
  beforeId: number,
  limit: number
): Promise<StoredAuditRecord[]> {
  const rows = await db
    .selectFrom("auditEvents")
    .selectAll()
    .where("siteId", "=", siteId)
    .where("id", "<", beforeId)
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
  return rows.map(fromRow);
}
