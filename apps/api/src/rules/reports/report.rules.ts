import {
  addSiteDays,
  DAY_MS,
  HOUR_MS,
  siteInstant,
  type LocationParts,
  type Period,
  type Priority,
  type ReasonIcon,
  type Report,
  type ReportQuery,
} from "@nurse-call/models";

/** Which of a site's records a report is about. */
export interface Selection extends ReportQuery {
  siteId: string;
  timeZone: string;
}

/** Where a page of records ended. */
export interface Position {
  createdAt: number;
  id: string;
}

/** The fields that each type of record fills in its own way, or not at all. */
export interface SourceFields {
  roomCode: string | null;
  locationText: string | null;
  /** JSON. */
  locationParts: string | null;
  patientLabel: string | null;
  priority: Priority | null;
  reasonIcon: ReasonIcon | null;
  note: string | null;
  source: string | null;
  state: string;
  outcomeCode: string | null;
  durationSec: number | null;
  acceptedAt: number | null;
  arrivedAt: number | null;
  completedAt: number | null;
  fromId: string | null;
  fromName: string | null;
  /** A JSON list of users, in place of `toName`. */
  toIds: string | null;
  toName: string | null;
  handledByName: string | null;
}

export interface SourceRow extends SourceFields, Position {
  wardName: string | null;
  escalations: number;
  unfinished: number;
  /** The details of its corrections, as a JSON list. */
  corrections: string | null;
}

const LONGEST_BY_DAY_MS = 367 * DAY_MS;

function startOfDay(date: string, timeZone: string): number {
  return siteInstant(date, "00:00", timeZone);
}

export function spanOf({ from, to, timeZone }: Selection): Period {
  return {
    startsAt: startOfDay(from, timeZone),
    endsAt: startOfDay(addSiteDays(to, 1), timeZone),
  };
}

function firstOfNextMonth(date: string): string {
  return `${addSiteDays(`${date.slice(0, 7)}-28`, 4).slice(0, 7)}-01`;
}

/** The chart's bars: the hours of one day, which may be 23 or 25, the days of up to a year, or months. */
export function chartPeriods(selection: Selection): {
  unit: Report["series"]["unit"];
  periods: Period[];
} {
  const { from, to, timeZone } = selection;
  const { startsAt, endsAt } = spanOf(selection);
  const longUnit = endsAt - startsAt > LONGEST_BY_DAY_MS ? "month" : "day";
  const unit = from === to ? "hour" : longUnit;

  const starts = [startsAt];
  if (unit === "hour") {
    for (let at = startsAt + HOUR_MS; at < endsAt; at += HOUR_MS)
      starts.push(at);
  } else {
    const next = (date: string) =>
      unit === "day" ? addSiteDays(date, 1) : firstOfNextMonth(date);
    for (let date = next(from); date <= to; date = next(date))
      starts.push(startOfDay(date, timeZone));
  }
  const periods = starts.map((start, index) => ({
    startsAt: start,
    endsAt: starts[index + 1] ?? endsAt,
  }));
  return { unit, periods };
}

function secondsTo(time: number | null, { createdAt }: Position) {
  return time === null ? null : (time - createdAt) / 1000;
}

export function describeRow(row: SourceRow, names: Map<string, string>) {
  const toIds = JSON.parse(row.toIds ?? "[]") as string[];
  const toNames = toIds
    .filter((id) => id !== row.fromId)
    .map((id) => names.get(id));
  const corrections = JSON.parse(row.corrections ?? "[]") as {
    correction: string;
  }[];
  return {
    ...row,
    locationParts: JSON.parse(
      row.locationParts ?? "null"
    ) as LocationParts | null,
    toName: toNames.length > 0 ? toNames.join(", ") : row.toName,
    acceptSec: secondsTo(row.acceptedAt, row),
    arriveSec: secondsTo(row.arrivedAt, row),
    completeSec: secondsTo(row.completedAt, row),
    unfinished: row.unfinished === 1,
    corrected: corrections.length > 0,
    corrections: corrections.map(({ correction }) => correction),
  };
}

export type ReportRow = ReturnType<typeof describeRow>;
