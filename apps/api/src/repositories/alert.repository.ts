import type { Db } from "../db/tables";
import type { AlertRecord, ReceiptRecord } from "../rules/engine/records";
import { inBatches, recordStore, rowDecoder } from "./record-store";

export const alertStore = recordStore<AlertRecord>("alerts", {
  names: "json",
  values: "json",
  audience: "json",
  sounding: "json",
});

/** An alert without its audience, which can be a thousand ids long. */
export type AlertHead = Omit<AlertRecord, "audience" | "sounding">;

const headFromRow = rowDecoder<AlertHead>({ names: "json", values: "json" });

export async function alertsAbout(
  db: Db,
  subjectId: string
): Promise<AlertRecord[]> {
  const rows = await db
    .selectFrom("alerts")
    .selectAll()
    .where("subjectId", "=", subjectId)
    .orderBy("createdAt")
    .execute();
  return rows.map(alertStore.fromRow);
}

export async function soundingAbout(
  db: Db,
  subjectId: string
): Promise<{ id: string; sounding: string[] }[]> {
  const rows = await db
    .selectFrom("alerts")
    .select(["id", "sounding"])
    .where("subjectId", "=", subjectId)
    .where("sounding", "is not", null)
    .$narrowType<{ sounding: string }>()
    .execute();
  return rows.map(({ id, sounding }) => ({
    id,
    sounding: JSON.parse(sounding) as string[],
  }));
}

export async function soundingFor(
  db: Db,
  siteId: string,
  userId: string
): Promise<AlertHead[]> {
  const rows = await db
    .selectFrom("alerts")
    .select([
      "id",
      "siteId",
      "kind",
      "subjectId",
      "reason",
      "names",
      "values",
      "createdAt",
    ])
    .where("siteId", "=", siteId)
    .where("sounding", "is not", null)
    .where("sounding", "like", `%${userId}%`)
    .execute();
  return rows.map(headFromRow).sort((a, b) => a.createdAt - b.createdAt);
}

export async function setSounding(
  db: Db,
  id: string,
  userIds: string[]
): Promise<void> {
  const sounding = userIds.length > 0 ? JSON.stringify(userIds) : null;
  await db
    .updateTable("alerts")
    .set({ sounding })
    .where("id", "=", id)
    .execute();
}

/** A device's first acknowledgement of an alert is the one that is kept. Gives the times of those. */
export async function insertReceipts(
  db: Db,
  receipts: ReceiptRecord[]
): Promise<number[]> {
  const times: number[] = [];
  for (const batch of inBatches(receipts)) {
    const kept = await db
      .insertInto("receipts")
      .values(batch)
      .onConflict((clash) => clash.doNothing())
      .returning("at")
      .execute();
    times.push(...kept.map(({ at }) => at));
  }
  return times;
}

export function receiptsAbout(
  db: Db,
  subjectId: string
): Promise<ReceiptRecord[]> {
  return db
    .selectFrom("receipts")
    .innerJoin("alerts", "alerts.id", "receipts.alertId")
    .selectAll("receipts")
    .where("subjectId", "=", subjectId)
    .orderBy("receipts.at")
    .execute();
}
