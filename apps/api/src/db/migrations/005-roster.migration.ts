import type { Kysely } from "kysely";
import { defineTable } from "../schema-builder";

/** Both tables are working state, not records. */
export async function createRoster(db: Kysely<unknown>): Promise<void> {
  await defineTable(db, "coverageLapses", { siteId: ">sites", lapses: "text" })
    .addPrimaryKeyConstraint("coverage_lapses_key", ["siteId"])
    .execute();
  await defineTable(db, "rosterBatches", {
    jobId: "text",
    position: "integer",
    actorId: "text",
    postings: "text",
    tellIds: "text",
    createdAt: "bigint",
  })
    .addPrimaryKeyConstraint("roster_batches_key", ["jobId", "position"])
    .execute();
}
