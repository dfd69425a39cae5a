import type { Db } from "../db/tables";
import type { DeviceRecord } from "../rules/engine/records";
import { recordStore } from "./record-store";

export const deviceStore = recordStore<DeviceRecord>("devices", {
  active: "boolean",
  watched: "boolean",
  faulty: "boolean",
});

export async function findActiveDevice(
  db: Db,
  keyHash: string
): Promise<DeviceRecord | undefined> {
  const row = await db
    .selectFrom("devices")
    .selectAll()
    .where("keyHash", "=", keyHash)
    .where("active", "=", 1)
    .executeTakeFirst();
  return row && deviceStore.fromRow(row);
}
