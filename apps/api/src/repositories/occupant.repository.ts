import type { Db } from "../db/tables";
import type { OccupantRecord } from "../rules/nurse-call/occupant.rules";
import { rowDecoder, toRow } from "./record-store";

const fromRow = rowDecoder<OccupantRecord>({
  riskFlags: "json",
  former: "json",
});

export async function occupantOf(
  db: Db,
  siteId: string,
  roomId: string
): Promise<OccupantRecord> {
  const row = await db
    .selectFrom("occupants")
    .selectAll()
    .where("roomId", "=", roomId)
    .executeTakeFirst();
  if (row) return fromRow(row);
  // Until someone is first discharged from a room, its stay has the room's own id.
  const stay = { stayId: roomId, patientLabel: "", riskFlags: [] };
  return { ...stay, siteId, roomId, former: null };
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
