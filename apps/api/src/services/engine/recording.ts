import type { RecordStore } from "../../repositories/record-store";
import type { Deadlines } from "../../rules/engine/deadlines";
import type { AuditEntry } from "../../rules/engine/decision";
import type { Tx } from "./transaction";

/** How the engine keeps one kind of record. */
export interface Keeping<Subject> {
  entityType: string;
  store: RecordStore<Subject>;
  deadlinesOf: (record: Subject) => Deadlines;
}

interface Change<Subject> {
  /** Null for a record that is not stored yet. */
  before: Subject | null;
  after: Subject;
  audit: AuditEntry[];
}

/** Stores what was decided: each record, its deadlines and its audit entries. */
export async function record<Subject extends { id: string }>(
  tx: Tx,
  { entityType, store, deadlinesOf }: Keeping<Subject>,
  ...changes: Change<Subject>[]
): Promise<void> {
  const created = changes.filter(({ before }) => before === null);
  await store.insert(tx.db, ...created.map(({ after }) => after));
  for (const { before, after, audit } of changes) {
    if (before) await store.update(tx.db, before, after);
    tx.moveDeadlines(
      after.id,
      before ? deadlinesOf(before) : {},
      deadlinesOf(after)
    );
    for (const { action, details } of audit)
      tx.audit(entityType, after.id, action, details);
  }
}

/** The change to a record whose version is 0 until it is first stored, and rises each time. */
export function nextVersion<Subject extends { version: number }>(
  before: Subject,
  decided: Subject,
  audit: AuditEntry[]
): Change<Subject> {
  return {
    before: before.version === 0 ? null : before,
    after: { ...decided, version: before.version + 1 },
    audit,
  };
}
