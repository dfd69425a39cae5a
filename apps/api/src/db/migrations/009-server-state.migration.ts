import { sql, type Kysely } from "kysely";
import { defineTable } from "../schema-builder";

/** The one row in which nodes, and one start and the next, agree on the time. */
export async function createServerState(db: Kysely<unknown>): Promise<void> {
  await defineTable(db, "serverState", {
    id: "text",
    runId: "text",
    stepCount: "integer",
    steppedMs: "bigint",
    lastStepMs: "bigint",
    lastStepAt: "bigint",
    bootId: "text",
    bootedAt: "bigint",
    runningAt: "bigint",
  }).execute();
  await sql`insert into "serverState" values ('only', '', 0, 0, 0, 0, '', 0, 0)`.execute(
    db
  );
}
