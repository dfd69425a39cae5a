import type { Kysely } from "kysely";
import { defineIndex, defineTable } from "../schema-builder";

/** The row that the health check writes, and the indexes that pruning reads. */
export async function createOperations(db: Kysely<unknown>): Promise<void> {
  await defineTable(db, "probes", { id: "text", filler: "text" }).execute();
  await defineIndex(db, "idempotencyKeys", ["createdAt"]).execute();
  await defineIndex(db, "sessions", ["lastSeenAt"]).execute();
}
