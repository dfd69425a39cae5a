import type { Kysely } from "kysely";
import { defineIndex, defineTable } from "../schema-builder";

/** Both tables are working state, not records. */
export async function createRoster(db: Kysely<unknown>): Promise<void> {
  await defineTable(db, "coverageLapses", {
    siteId: ">sites",
    lapses: "text",
  }).execute();
  await defineIndex(db, "coverageLapses", ["siteId"]).unique().execute();
  await defineTable(db, "rosterBatches", {
    jobId: "text",
    position: "integer",
    actorId: "text",
    postings: "text",
    tellIds: "text",
    createdAt: "bigint",
  }).execute();
  await defineIndex(db, "rosterBatches", ["jobId", "position"])
    .unique()
    .execute();
}
