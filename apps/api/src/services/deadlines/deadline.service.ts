import {
  deadlineKey,
  earliestDeadlines,
  findDueAt,
} from "../../repositories/deadline.repository";
import type { DeadlineRecord } from "../../rules/engine/records";
import { deadlineHandlers } from "./deadline-handlers";
import type { Engine } from "../engine/engine";

export { deadlineKey };

export function nextDeadlines(
  engine: Engine,
  limit: number
): Promise<DeadlineRecord[]> {
  return earliestDeadlines(engine.db, limit);
}

/** Fires a site's deadlines in one transaction, and returns those that were still due. */
export function fireDeadlines(
  engine: Engine,
  siteId: string,
  deadlines: DeadlineRecord[]
): Promise<DeadlineRecord[]> {
  return engine.transact(siteId, async (tx) => {
    const fired: DeadlineRecord[] = [];
    for (const deadline of deadlines) {
      const { kind, subjectId } = deadline;
      // A person, another node or an earlier handler may have moved it since it was read.
      const moved = tx.deadlines.get(deadlineKey(deadline));
      const dueAt = moved
        ? moved.dueAt
        : await findDueAt(tx.db, kind, subjectId);
      if (dueAt === null || dueAt > tx.now) continue;

      tx.setDeadline(kind, subjectId, null);
      await deadlineHandlers[kind](tx, subjectId);
      fired.push({ ...deadline, dueAt });
    }
    return fired;
  });
}
