import type { Priority, ReportFigures } from "@nurse-call/models";
import type { Database } from "../../db/database";
import {
  countsIn,
  figuresOf,
  inSnapshot,
} from "../../repositories/reports/report-figures.repository";
import {
  reportRows,
  userNames,
  type RowPage,
} from "../../repositories/reports/report-records.repository";
import {
  chartPeriods,
  describeRow,
  spanOf,
  type Position,
  type Selection,
} from "../../rules/reports/report.rules";
import { csvHeading, csvLines } from "./report-csv";

const CSV_PAGE_ROWS = 200;

function figures(
  database: Database,
  {
    selection,
    priorities,
  }: { selection: Selection; priorities: readonly Priority[] }
) {
  const span = spanOf(selection);
  const { unit, periods } = chartPeriods(selection);
  return inSnapshot(database, async (snapshot) => {
    const byPriority: Partial<Record<Priority, ReportFigures>> = {};
    for (const priority of priorities)
      byPriority[priority] = await figuresOf(
        snapshot,
        selection,
        span,
        priority
      );
    return {
      ...(await figuresOf(snapshot, selection, span)),
      byPriority:
        priorities.length > 0
          ? (byPriority as Required<typeof byPriority>)
          : null,
      series: { unit, points: await countsIn(snapshot, selection, periods) },
    };
  });
}

async function records(
  { db }: Database,
  { selection, page }: { selection: Selection; page: RowPage }
) {
  const found = await reportRows(db, selection, spanOf(selection), {
    ...page,
    limit: page.limit + 1,
  });
  const names = found.some(({ toIds }) => toIds !== null)
    ? await userNames(db, selection.siteId)
    : new Map<string, string>();
  const rows = found.slice(0, page.limit).map((row) => describeRow(row, names));
  const last = found.length > page.limit ? rows.at(-1) : undefined;
  return { rows, next: last && { createdAt: last.createdAt, id: last.id } };
}

async function csvPage(
  database: Database,
  { selection, after }: { selection: Selection; after?: Position }
) {
  const { type, timeZone } = selection;
  const { rows, next } = await records(database, {
    selection,
    page: { order: "asc", limit: CSV_PAGE_ROWS, after },
  });
  const heading = after ? "" : csvHeading(type);
  return { text: heading + csvLines(type, rows, timeZone), next };
}

/**
 * All of a report's reading and formatting. It runs off the thread that sends alerts, and
 * loads no schema, which keeps its own thread small.
 */
export const reportJobs = { figures, records, csvPage };

export type ReportJob = keyof typeof reportJobs;
export type JobInput<Job extends ReportJob> = Parameters<
  (typeof reportJobs)[Job]
>[1];
export type JobOutput<Job extends ReportJob> = Awaited<
  ReturnType<(typeof reportJobs)[Job]>
>;

export interface ReportLane {
  /** Jobs run one at a time. One whose caller has gone by its turn is dropped. */
  run<Job extends ReportJob>(
    job: Job,
    input: JobInput<Job>,
    signal: AbortSignal
  ): Promise<JobOutput<Job>>;
}

/** Figures over many days take seconds, so they queue apart from pages and a single day. */
export type ReportLanes = Record<"quick" | "slow", ReportLane>;
