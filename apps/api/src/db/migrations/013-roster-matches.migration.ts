import type { Kysely } from "kysely";
import { defineIndex, defineTable } from "../schema-builder";

export async function createRosterMatches(db: Kysely<unknown>): Promise<void> {
  await defineTable(db, "rosterMatches", {
    siteId: ">sites",
    kind: "text",
    text: "text",
    meaning: "text",
  }).execute();
  await defineIndex(db, "rosterMatches", ["siteId", "kind", "text"])
    .unique()
    .execute();
}
