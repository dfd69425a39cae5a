import type {
  alertRoundSchema,
  auditEventSchema,
  auditQuerySchema,
} from "@nurse-call/models";
import type { z } from "zod";
import { alertsAbout, receiptsAbout } from "../repositories/alert.repository";
import {
  auditOf,
  auditPage,
  type StoredAuditRecord,
} from "../repositories/audit.repository";
import { invalid } from "../rules/refusal";
import { groupBy } from "../rules/sets";
import { read, type Context } from "./engine/context";
import type { Scope } from "./engine/transaction";

type AuditView = z.input<typeof auditEventSchema>;

function present(record: StoredAuditRecord, { world }: Scope): AuditView {
  return {
    ...record,
    id: String(record.id),
    actorName: world.directory.nameOf(record.actorId),
  };
}

/** Oldest first. */
export async function timelineOf(
  scope: Scope,
  entityId: string
): Promise<AuditView[]> {
  const records = await auditOf(scope.db, entityId);
  return records
    .filter(({ siteId }) => siteId === scope.siteId)
    .map((record) => present(record, scope));
}

/** Who was alerted about a call or event, and when each of their devices acknowledged. */
export async function alertRoundsOf(
  { db, world }: Scope,
  subjectId: string
): Promise<z.input<typeof alertRoundSchema>[]> {
  const receipts = groupBy(
    await receiptsAbout(db, subjectId),
    ({ alertId, userId }) => alertId + userId
  );
  return (await alertsAbout(db, subjectId)).map(
    ({ id, reason, createdAt, audience }) => ({
      id,
      reason,
      at: createdAt,
      audience: audience.map((userId) => ({
        ...world.directory.person(userId),
        receivedAt: (receipts.get(id + userId) ?? []).map(({ at }) => at),
      })),
    })
  );
}

/** One record's whole history oldest first, or the site's a page at a time, newest first. */
export async function listAudit(
  context: Context,
  { entityId, cursor, limit }: z.output<typeof auditQuerySchema>
) {
  const scope = await read(context);
  if (entityId !== undefined)
    return { items: await timelineOf(scope, entityId), nextCursor: null };

  const beforeId = Number(cursor ?? Number.MAX_SAFE_INTEGER);
  if (!Number.isSafeInteger(beforeId))
    throw invalid("cursor", "Use the nextCursor of the last page.");
  const records = await auditPage(scope.db, scope.siteId, beforeId, limit + 1);
  const items = records.slice(0, limit).map((record) => present(record, scope));
  return {
    items,
    nextCursor: records.length > limit ? (items.at(-1)?.id ?? null) : null,
  };
}
