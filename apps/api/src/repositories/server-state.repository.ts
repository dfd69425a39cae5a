import type { Db } from "../db/tables";
import type { ServerState } from "../rules/operations/clock.rules";

export function readServerState(db: Db): Promise<ServerState> {
  return db.selectFrom("serverState").selectAll().executeTakeFirstOrThrow();
}

export async function writeServerState(
  db: Db,
  changes: Partial<ServerState>
): Promise<void> {
  await db.updateTable("serverState").set(changes).execute();
}

/** Moves the deadlines, and the other working state that counts a length of time. */
export async function moveWorkingState(db: Db, byMs: number): Promise<void> {
  await db
    .updateTable("deadlines")
    .set((row) => ({ dueAt: row("dueAt", "+", byMs) }))
    .where("kind", "!=", "shift.step")
    .execute();
  await db
    .updateTable("sessions")
    .set((row) => ({ lastSeenAt: row("lastSeenAt", "+", byMs) }))
    .where("endedBy", "is", null)
    .execute();
  await db
    .updateTable("codes")
    .set((row) => ({ expiresAt: row("expiresAt", "+", byMs) }))
    .execute();
  await db
    .updateTable("whereabouts")
    .set((row) => ({ setAt: row("setAt", "+", byMs) }))
    .execute();
  await db
    .updateTable("devices")
    .set((row) => ({ lastHeardAt: row("lastHeardAt", "+", byMs) }))
    .execute();
}
