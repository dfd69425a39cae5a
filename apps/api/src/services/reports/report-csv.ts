import { tzOffset } from "@date-fns/tz";
import { MINUTE_MS, type ReportType } from "@nurse-call/models";
import Papa from "papaparse";
import type { ReportRow } from "../../rules/reports/report.rules";

type Cell = string | number | null;
type Column = (row: ReportRow, inSiteTime: (at: number) => string) => Cell;

// Where the comma is the decimal sign, Excel starts a new cell at each semicolon and line break.
const FORMULA_START = /(?<=^|[;\r\n])(?=["\s]*[=+\-@])/g;
// Excel reads 007 as 7, 3-4 as a date and 1E5 as 100000. It leaves 12 and 12B alone.
const MISREAD_CODE =
  /^(?![1-9]\d*[a-z]?$)(?=.*[\d-]|true$|false$)[a-z\d-]{1,8}$/i;

function asText(text: string | null): Cell {
  return text?.replace(FORMULA_START, "'") ?? null;
}

function asCode(code: string | null): Cell {
  return code !== null && MISREAD_CODE.test(code) ? `="${code}"` : asText(code);
}

function time(
  field: "createdAt" | "acceptedAt" | "arrivedAt" | "completedAt"
): Column {
  return (row, inSiteTime) =>
    row[field] === null ? null : inSiteTime(row[field]);
}

const id: Column = (row) => row.id;
const state: Column = (row) => row.state;
const ward: Column = (row) => asCode(row.wardName);
const room: Column = (row) => asCode(row.roomCode);
const location: Column = (row) => asCode(row.locationText);
const from: Column = (row) => asText(row.fromName);
const to: Column = (row) => asText(row.toName);
const handledBy: Column = (row) => asText(row.handledByName);
const note: Column = (row) => asText(row.note);
const outcome: Column = (row) => asText(row.outcomeCode);
const corrections: Column = (row) => asText(row.corrections.join(" | "));
const createdAt = time("createdAt");

const COLUMNS: Record<ReportType, Record<string, Column>> = {
  nurse_call: {
    id,
    createdAt,
    ward,
    room,
    location,
    patientLabel: (row) => asText(row.patientLabel),
    priority: (row) => row.priority,
    reason: (row) => row.reasonIcon,
    source: (row) => row.source,
    raisedBy: from,
    state,
    assignee: handledBy,
    acceptedAt: time("acceptedAt"),
    completedAt: time("completedAt"),
    acceptSec: (row) => row.acceptSec,
    completeSec: (row) => row.completeSec,
    escalationLevel: (row) => row.escalations,
    outcome,
    note,
    corrections,
    arrivedAt: time("arrivedAt"),
    arriveSec: (row) => row.arriveSec,
  },
  duress: {
    id,
    createdAt,
    ward,
    room,
    location,
    raisedBy: from,
    state,
    responders: to,
    closedBy: handledBy,
    respondedAt: time("acceptedAt"),
    resolvedAt: time("completedAt"),
    respondSec: (row) => row.acceptSec,
    resolveSec: (row) => row.completeSec,
    realerts: (row) => row.escalations,
    note,
    corrections,
  },
  call: {
    id,
    startedAt: createdAt,
    ward,
    from,
    to,
    state,
    answeredBy: handledBy,
    answeredAt: time("acceptedAt"),
    completedAt: time("completedAt"),
    answerSec: (row) => row.acceptSec,
    completeSec: (row) => row.completeSec,
    endReason: outcome,
    corrections,
  },
  voicemail: {
    id,
    createdAt,
    ward,
    from,
    to,
    durationSec: (row) => row.durationSec,
    state,
    corrections,
  },
  message: { id, createdAt, ward, room, from, to, state, corrections },
};

/** `2027-07-06T10:00:00+01:00`. Asking the zone is slow, and its answer holds for a quarter of an hour. */
function siteTimeFormatter(timeZone: string): (at: number) => string {
  const offsets = new Map<number, { ms: number; text: string }>();
  return (at) => {
    const quarter = Math.floor(at / (15 * MINUTE_MS));
    let offset = offsets.get(quarter);
    if (!offset) {
      const ms = tzOffset(timeZone, new Date(at)) * MINUTE_MS;
      const size = new Date(Math.abs(ms)).toISOString().slice(11, 16);
      offsets.set(
        quarter,
        (offset = { ms, text: (ms < 0 ? "-" : "+") + size })
      );
    }
    return new Date(at + offset.ms).toISOString().slice(0, 19) + offset.text;
  };
}

function lines(rows: Cell[][]): string {
  return rows.length === 0 ? "" : `${Papa.unparse(rows)}\r\n`;
}

/** Without the byte order mark, Excel reads accents in the computer's old code page. */
export function csvHeading(type: ReportType): string {
  return Papa.BYTE_ORDER_MARK + lines([Object.keys(COLUMNS[type])]);
}

export function csvLines(
  type: ReportType,
  rows: ReportRow[],
  timeZone: string
): string {
  const columns = Object.values(COLUMNS[type]);
  const inSiteTime = siteTimeFormatter(timeZone);
  return lines(rows.map((row) => columns.map((cell) => cell(row, inSiteTime))));
}
