import type { ReportType } from "@nurse-call/models";
import { sql, type RawBuilder } from "kysely";
import type { Tables } from "../../db/tables";
import type { Selection, SourceFields } from "../../rules/reports/report.rules";

type Sql = RawBuilder<unknown>;

/** How one type of record answers a report's questions. Its table is always called `r`. */
interface ReportSource {
  table: keyof Tables;
  reported?: Sql;
  createdAt: Sql;
  completed: Sql;
  unfinished: Sql;
  escalations: Sql;
  /** A field that is left out is null. */
  fields: Partial<Record<keyof SourceFields, Sql>>;
}

function columns(...names: (keyof SourceFields)[]) {
  return Object.fromEntries(names.map((name) => [name, sql.ref(`r.${name}`)]));
}

function nameOf(userColumn: string): Sql {
  return sql`(select "displayName" from users where id = ${sql.ref(`r.${userColumn}`)})`;
}

const roomCode = sql`(select code from rooms where id = r."roomId")`;

export const reportSources: Record<ReportType, ReportSource> = {
  nurse_call: {
    table: "nurseCalls",
    createdAt: sql`r."createdAt"`,
    completed: sql`r."completedAt" is not null`,
    unfinished: sql`r."completedAt" is null`,
    escalations: sql`r."escalationLevel"`,
    fields: {
      ...columns("locationText", "patientLabel", "note", "source", "state"),
      ...columns("priority", "reasonIcon", "outcomeCode"),
      ...columns("acceptedAt", "arrivedAt", "completedAt"),
      roomCode,
      fromName: nameOf("raisedBy"),
      handledByName: nameOf("assigneeId"),
    },
  },
  duress: {
    table: "duressEvents",
    reported: sql`r."isTest" = 0`,
    createdAt: sql`r."createdAt"`,
    completed: sql`r.state = 'resolved'`,
    unfinished: sql`r."resolvedAt" is null`,
    escalations: sql`r."realertCount"`,
    fields: {
      ...columns("locationText", "locationParts", "state"),
      roomCode,
      note: sql`r."closingNote"`,
      acceptedAt: sql`r."respondedAt"`,
      completedAt: sql`(case when r.state = 'resolved' then r."resolvedAt" end)`,
      fromName: nameOf("raisedBy"),
      toIds: sql`r."responderIds"`,
      handledByName: nameOf("resolvedBy"),
    },
  },
  call: {
    table: "voiceCalls",
    createdAt: sql`r."startedAt"`,
    completed: sql`(r."answeredAt" is not null and r."endedAt" is not null)`,
    unfinished: sql`r."endedAt" is null`,
    escalations: sql`0`,
    fields: {
      ...columns("state"),
      outcomeCode: sql`r."endReason"`,
      acceptedAt: sql`r."answeredAt"`,
      completedAt: sql`(case when r."answeredAt" is not null then r."endedAt" end)`,
      fromName: nameOf("callerId"),
      toName: sql`r."targetName"`,
      handledByName: nameOf("answeredBy"),
    },
  },
  voicemail: {
    table: "voicemails",
    createdAt: sql`r."createdAt"`,
    completed: sql`r.played = 1`,
    unfinished: sql`r.played = 0`,
    escalations: sql`0`,
    fields: {
      ...columns("durationSec"),
      state: sql`(case r.played when 1 then 'played' else 'unplayed' end)`,
      fromName: nameOf("fromUserId"),
      toName: nameOf("toUserId"),
    },
  },
  message: {
    table: "messages",
    createdAt: sql`r."createdAt"`,
    completed: sql`true`,
    unfinished: sql`false`,
    escalations: sql`0`,
    fields: {
      ...columns("roomCode"),
      state: sql`(case when r."editedAt" is null then 'sent' else 'edited' end)`,
      fromId: sql`r."fromUserId"`,
      fromName: nameOf("fromUserId"),
      toIds: sql`(select "participantIds" from threads where id = r."threadId")`,
    },
  },
};

/** `from … where …` for a selection's records between two instants. */
export function fromRecords(
  { siteId, type, ward }: Selection,
  span: Record<"startsAt" | "endsAt", number | Sql>,
  ...narrowing: (Sql | undefined)[]
): Sql {
  const { table, reported, createdAt } = reportSources[type];
  const conditions = [
    sql`r."siteId" = ${siteId}`,
    sql`${createdAt} >= ${span.startsAt} and ${createdAt} < ${span.endsAt}`,
    ward === undefined ? undefined : sql`r."wardId" = ${ward}`,
    reported,
    ...narrowing,
  ].filter((condition) => condition !== undefined);
  return sql`from ${sql.table(table)} r where ${sql.join(conditions, sql` and `)}`;
}
