import type { Db } from "../db/tables";
import type { OccupantRecord } from "../rules/records";
import { rowDecoder, toRow } from "./record-store";

const fromRow = rowDecoder<OccupantRecord>({ riskFlags: "json" });

export async function findOccupant(
  db: Db,
  roomId: string
): Promise<OccupantRecord | undefined> {
  const row = await db
    .selectFrom("occupants")
    .selectAll()
    .where("roomId", "=", roomId)
    .executeTakeFirst();
  return row && fromRow(row);
}

export async function allOccupants(
  db: Db,
  siteId: string
): Promise<OccupantRecord[]> {
  return (
    await db
      .selectFrom("occupants")
      .selectAll()
      .where("siteId", "=", siteId)
      .execute()
  ).map(fromRow);
}

export async function saveOccupant(
  db: Db,
  occupant: OccupantRecord
): Promise<void> {
  const row = toRow(occupant);
  await db
    .insertInto("occupants")
    .values(row)
    .onConflict((clash) => clash.column("roomId").doUpdateSet(row))
    .execute();
}
