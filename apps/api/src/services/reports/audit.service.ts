import type {
  alertRoundSchema,
  auditEventSchema,
  auditQuerySchema,
} from "@nurse-call/models";
import type { z } from "zod";
import {
  alertsAbout,
  receiptsAbout,
} from "../../repositories/alert.repository";
import {
  auditOf,
  auditPage,
  type StoredAuditRecord,
} from "../../repositories/audit.repository";
import { groupBy } from "../../rules/sets";
import { read, type Context } from "../engine/context";
import { pageDown } from "../engine/pagination";
import type { Scope } from "../engine/transaction";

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

/** What a message said is for its participants alone. */
function shownTo(userId: string, event: AuditView): AuditView {
  const { participantIds } = event.details;
  return Array.isArray(participantIds) && !participantIds.includes(userId)
    ? { ...event, details: {} }
    : event;
}

/** One record's whole history oldest first, or the site's a page at a time, newest first. */
export async function listAudit(
  context: Context,
  { entityId, ...page }: z.output<typeof auditQuerySchema>
) {
  const scope = await read(context);
  const shown = (event: AuditView) => shownTo(context.caller.userId, event);
  if (entityId !== undefined) {
    const timeline = await timelineOf(scope, entityId);
    return { items: timeline.map(shown), nextCursor: null };
  }
  return pageDown(page, {
    load: (before, limit) => auditPage(scope.db, scope.siteId, before, limit),
    numberOf: ({ id }) => id,
    present: (record) => shown(present(record, scope)),
  });
}
