import type { Period, Priority, ReportFigures } from "@nurse-call/models";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../db/database";
import { percentile } from "../../db/dialect";
import type { Selection } from "../../rules/reports/report.rules";
import { fromRecords, reportSources } from "./report-sources";

type Reader = Pick<Database, "db" | "dialect">;

/** Every statement of `work` sees the same records, so that the parts of a report add up. */
export function inSnapshot<Result>(
  { db, dialect }: Reader,
  work: (snapshot: Reader) => Promise<Result>
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute((snapshot) => work({ db: snapshot, dialect }));
}

export async function figuresOf(
  { db, dialect }: Reader,
  selection: Selection,
  span: Period,
  priority?: Priority
): Promise<ReportFigures> {
  const { createdAt, completed, unfinished, escalations, fields } =
    reportSources[selection.type];
  const secondsTo = (
    time: RawBuilder<unknown> | undefined,
    fraction: number
  ) =>
    time
      ? sql`round(10 * ${percentile(dialect, sql`${time} - ${createdAt}`, fraction)}) / 10000`
      : null;
  const { rows } = await sql<Omit<ReportFigures, "abandonedCount">>`select
    count(*) as count,
    count(*) filter (where ${completed}) as "completedCount",
    count(*) filter (where ${unfinished}) as "unfinishedCount",
    count(*) filter (where ${escalations} > 0) as "escalatedCount",
    ${secondsTo(fields.acceptedAt, 0.5)} as "medianAcceptSec",
    ${secondsTo(fields.acceptedAt, 0.9)} as "p90AcceptSec",
    count(${fields.arrivedAt ?? sql`null`}) as "arrivedCount",
    ${secondsTo(fields.arrivedAt, 0.5)} as "medianArriveSec",
    ${secondsTo(fields.arrivedAt, 0.9)} as "p90ArriveSec",
    ${secondsTo(fields.completedAt, 0.5)} as "medianCompleteSec",
    ${secondsTo(fields.completedAt, 0.9)} as "p90CompleteSec"
    ${fromRecords(selection, span, priority && sql`r.priority = ${priority}`)}`.execute(
    db
  );
  const [figures] = rows;
  if (!figures) throw new Error("An aggregate gave no row.");
  const { count, completedCount, unfinishedCount } = figures;
  return {
    ...figures,
    abandonedCount: count - completedCount - unfinishedCount,
  };
}

/** Each count is one run of the index, which needs no sorting and no time zone in SQL. */
export async function countsIn(
  { db }: Reader,
  selection: Selection,
  periods: Period[]
): Promise<{ startsAt: number; count: number }[]> {
  const values = periods.map(
    ({ startsAt, endsAt }) =>
      sql`(cast(${startsAt} as bigint), cast(${endsAt} as bigint))`
  );
  const each = { startsAt: sql`periods.starts`, endsAt: sql`periods.ends` };
  const { rows } = await sql<{ startsAt: number; count: number }>`
    with periods (starts, ends) as (values ${sql.join(values)})
    select starts as "startsAt", (select count(*) ${fromRecords(selection, each)}) as count
    from periods order by starts`.execute(db);
  return rows;
}
