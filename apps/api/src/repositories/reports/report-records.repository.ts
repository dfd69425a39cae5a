import type { Period, RecordFilter, ReportType } from "@nurse-call/models";
import { sql } from "kysely";
import type { Db } from "../../db/tables";
import {
  type Position,
  type Selection,
  type SourceFields,
  type SourceRow,
} from "../../rules/reports/report.rules";
import { fromRecords, reportSources } from "./report-sources";

const ABSENT: Record<keyof SourceFields, null> = {
  roomCode: null,
  locationText: null,
  locationParts: null,
  patientLabel: null,
  priority: null,
  reasonIcon: null,
  note: null,
  source: null,
  state: null,
  outcomeCode: null,
  durationSec: null,
  acceptedAt: null,
  arrivedAt: null,
  completedAt: null,
  fromId: null,
  fromName: null,
  toIds: null,
  toName: null,
  handledByName: null,
};

export interface RowPage {
  order: "asc" | "desc";
  limit: number;
  after?: Position;
  only?: RecordFilter;
}

/** A page holds no cursor open, so a slow download keeps nothing waiting. */
export async function reportRows(
  db: Db,
  selection: Selection,
  span: Period,
  { order, limit, after, only }: RowPage
): Promise<SourceRow[]> {
  const { createdAt, unfinished, escalations, fields } =
    reportSources[selection.type];
  const filters = { unfinished, escalated: sql`${escalations} > 0` };
  const [rest, beyond] =
    order === "asc"
      ? [after && { startsAt: Math.max(span.startsAt, after.createdAt) }, ">"]
      : [after && { endsAt: Math.min(span.endsAt, after.createdAt + 1) }, "<"];
  const selected = Object.entries({ ...ABSENT, ...fields }).map(
    ([name, value]) => sql`${value ?? sql`null`} as ${sql.ref(name)}`
  );
  const { rows } = await sql<SourceRow>`select r.id, ${sql.join(selected)},
    ${createdAt} as "createdAt",
    ${escalations} as escalations,
    cast(${unfinished} as integer) as unfinished,
    (select name from wards where id = r."wardId") as "wardName",
    (select '[' || string_agg(details, ',' order by id) || ']' from "auditEvents"
      where "entityId" = r.id and action = 'corrected') as corrections
    ${fromRecords(
      selection,
      { ...span, ...rest },
      only && filters[only],
      after &&
        sql`(${createdAt} <> ${after.createdAt} or r.id ${sql.raw(beyond)} ${after.id})`
    )}
    order by ${createdAt} ${sql.raw(order)}, r.id ${sql.raw(order)} limit ${limit}`.execute(
    db
  );
  return rows;
}

export async function userNames(
  db: Db,
  siteId: string
): Promise<Map<string, string>> {
  const users = await db
    .selectFrom("users")
    .select(["id", "displayName"])
    .where("siteId", "=", siteId)
    .execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}

export async function hasRecord(
  db: Db,
  siteId: string,
  type: ReportType,
  id: string
): Promise<boolean> {
  const table = sql.table(reportSources[type].table);
  const { rows } =
    await sql`select id from ${table} where id = ${id} and "siteId" = ${siteId}`.execute(
      db
    );
  return rows.length > 0;
}
