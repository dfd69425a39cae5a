import {
  idSchema,
  PRIORITIES,
  type Correction,
  type ReportQuery,
  type ReportRecordsQuery,
  type ReportType,
} from "@nurse-call/models";
import { hasRecord } from "../../repositories/reports/report-records.repository";
import { found, invalid, notFound } from "../../rules/refusal";
import type { Position, Selection } from "../../rules/reports/report.rules";
import { timelineOf } from "./audit.service";
import { read, write, type Context } from "../engine/context";
import type { ReportLanes } from "./report-jobs";

export interface ReportContext extends Context {
  lanes: ReportLanes;
  /** Aborts when the caller goes away. */
  signal: AbortSignal;
}

const ENTITY_TYPES: Record<ReportType, string> = {
  nurse_call: "nurse_call",
  duress: "duress",
  call: "voice_call",
  voicemail: "voicemail",
  message: "message",
};

async function select(
  context: Context,
  { from, to, ward, type }: ReportQuery
): Promise<Selection> {
  const { directory } = (await read(context)).world;
  if (ward !== undefined) found(directory.get("wards", ward), "ward");
  const { id: siteId, timeZone } = directory.site;
  return { siteId, timeZone, from, to, ward, type };
}

export async function readReport(context: ReportContext, query: ReportQuery) {
  const { lanes, signal } = context;
  const selection = await select(context, query);
  const lane = query.from === query.to ? lanes.quick : lanes.slow;
  const priorities = query.type === "nurse_call" ? PRIORITIES : [];
  const figures = await lane.run("figures", { selection, priorities }, signal);
  return { ...query, ward: query.ward ?? null, ...figures };
}

function positionOf(cursor: string): Position {
  const [, time, id = ""] = /^(\d{1,15})_(.*)$/.exec(cursor) ?? [];
  if (!idSchema.safeParse(id).success)
    throw invalid("cursor", "request.bad_cursor");
  return { createdAt: Number(time), id };
}

/** Newest first. */
export async function listReportRecords(
  context: ReportContext,
  { cursor, limit, only, ...query }: ReportRecordsQuery
) {
  const after = cursor === undefined ? undefined : positionOf(cursor);
  const selection = await select(context, query);
  const { rows, next } = await context.lanes.quick.run(
    "records",
    { selection, page: { order: "desc", limit, after, only } },
    context.signal
  );
  return {
    items: rows,
    nextCursor: next ? `${next.createdAt}_${next.id}` : null,
  };
}

/** Oldest first. The export is in the audit log before its first byte leaves. */
export async function exportReport(
  context: ReportContext,
  query: ReportQuery
): Promise<AsyncIterable<Uint8Array>> {
  const { lanes, signal } = context;
  const selection = await select(context, query);
  const { siteId, from, to, type, ward = null } = selection;
  const pageAfter = (after?: Position) =>
    lanes.quick.run("csvPage", { selection, after }, signal);

  // Read now, while a failure can still be answered as one.
  let page = await pageAfter();
  await write(
    context,
    (tx) => {
      tx.audit("report", siteId, "exported", { type, from, to, ward });
      return Promise.resolve(siteId);
    },
    () => undefined
  );
  return (async function* () {
    yield Buffer.from(page.text);
    while (page.next) {
      page = await pageAfter(page.next);
      yield Buffer.from(page.text);
    }
  })();
}

/** The record and its figures stay as they were. The correction stands beside them. */
export function addCorrection(
  context: Context,
  { type, recordId, text }: Correction
) {
  return write(
    context,
    async (tx) => {
      if (!(await hasRecord(tx.db, tx.siteId, type, recordId)))
        throw notFound("record");
      tx.audit(ENTITY_TYPES[type], recordId, "corrected", { correction: text });
      return recordId;
    },
    async (scope) =>
      found(
        (await timelineOf(scope, recordId)).findLast(
          ({ action, actorId, details }) =>
            action === "corrected" &&
            actorId === context.caller.userId &&
            details.correction === text
        ),
        "correction"
      )
  );
}
