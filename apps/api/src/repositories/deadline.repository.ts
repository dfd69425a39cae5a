import type { Db } from "../db/tables";
import type { DeadlineKind } from "../rules/engine/deadlines";
import type { DeadlineRecord } from "../rules/engine/records";
import { groupBy } from "../rules/sets";
import { inBatches } from "./record-store";

export type DeadlineChange = Omit<DeadlineRecord, "dueAt"> & {
  dueAt: number | null;
};

export function deadlineKey({
  kind,
  subjectId,
}: Pick<DeadlineRecord, "kind" | "subjectId">): string {
  return `${kind} ${subjectId}`;
}

export async function saveDeadlines(
  db: Db,
  changes: DeadlineChange[]
): Promise<void> {
  const cleared = changes.filter(({ dueAt }) => dueAt === null);
  for (const [kind, ofKind] of groupBy(cleared, (change) => change.kind)) {
    for (const batch of inBatches(ofKind.map((change) => change.subjectId))) {
      await db
        .deleteFrom("deadlines")
        .where("kind", "=", kind)
        .where("subjectId", "in", batch)
        .execute();
    }
  }
  for (const batch of inBatches(
    changes.filter((change): change is DeadlineRecord => change.dueAt !== null)
  )) {
    await db
      .insertInto("deadlines")
      .values(batch)
      .onConflict((clash) =>
        clash
          .columns(["kind", "subjectId"])
          .doUpdateSet((row) => ({ dueAt: row.ref("excluded.dueAt") }))
      )
      .execute();
  }
}

export function earliestDeadlines(
  db: Db,
  limit: number
): Promise<DeadlineRecord[]> {
  return db
    .selectFrom("deadlines")
    .selectAll()
    .orderBy("dueAt")
    .limit(limit)
    .execute();
}

export async function findDueAt(
  db: Db,
  kind: DeadlineKind,
  subjectId: string
): Promise<number | null> {
  const row = await db
    .selectFrom("deadlines")
    .select("dueAt")
    .where("kind", "=", kind)
    .where("subjectId", "=", subjectId)
    .executeTakeFirst();
  return row?.dueAt ?? null;
}

export async function postponeDeadlines(
  db: Db,
  kinds: DeadlineKind[],
  until: number
): Promise<void> {
  await db
    .updateTable("deadlines")
    .set({ dueAt: until })
    .where("kind", "in", kinds)
    .where("dueAt", "<", until)
    .execute();
}
