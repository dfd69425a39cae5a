import type {
  AuditEvent,
  ReportRange,
  ReportRecord,
  ReportType,
} from "@nurse-call/models";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { t } from "i18next";
import { outcomeLabel, wordingFor } from "@/lib/i18n/wording";
import { formatDuration } from "@/lib/time/format";
import {
  locationOf,
  timelineValues as duressValues,
} from "@/services/duress/duress-wording";
import {
  placeOf,
  timelineValues as callValues,
} from "@/services/nurse-call/wording";

type FigureName =
  | "completed"
  | "abandoned"
  | "unfinished"
  | "escalated"
  | "accept"
  | "arrive"
  | "complete";

/** Empty for a figure that means nothing for the type. */
export function figureLabel(type: ReportType, figure: FigureName): string {
  return t(`reports.type.${type}.${figure}`, { defaultValue: "" });
}

function inUnits(exact: number): string {
  const whole = Math.round(exact);
  if (exact < 10)
    return t("common.duration.seconds", { seconds: Number(exact.toFixed(1)) });
  const seconds = whole % 60;
  if (whole < 60 || whole >= 3600 || seconds === 0)
    return formatDuration(whole * 1000);
  return t("reports.figures.minutes", {
    minutes: (whole - seconds) / 60,
    seconds,
  });
}

/** "4.2 s", "45 s", "1 min 5 s", "1 h 5 min". A line never breaks before a unit. */
export function formatSeconds(exact: number | null): string {
  return exact === null ? "–" : inUnits(exact).replace(/(\d) /g, "$1\u00a0");
}

export function describeRange({ from, to }: ReportRange): string {
  const day = (date: string) => format(parseISO(date), "d MMM yyyy");
  return from === to
    ? day(from)
    : t("reports.filter.range", { from: day(from), to: day(to) });
}

export function joinParts(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function recordTitle(type: ReportType, record: ReportRecord): string {
  const { reasonIcon, fromName, toName } = record;
  if (reasonIcon)
    return joinParts(placeOf(record), t(`common.reason.${reasonIcon}`));
  if (type === "duress") return joinParts(fromName, locationOf(record));
  return joinParts(
    t("reports.records.between", { from: fromName, to: toName }),
    record.roomCode && placeOf(record)
  );
}

export function recordResult(type: ReportType, record: ReportRecord): string {
  return type === "nurse_call" && record.outcomeCode !== null
    ? outcomeLabel(record.outcomeCode)
    : wordingFor("reports.state", record.state);
}

/** Puts the codes in any type's audit event into words. */
export function recordTimelineValues(
  event: AuditEvent
): Record<string, string> {
  const { entityType, details } = event;
  if (entityType === "nurse_call") return callValues(event);
  if (entityType === "duress") return duressValues(event);
  return typeof details.reason === "string"
    ? { reason: wordingFor("reports.endReason", details.reason) }
    : {};
}
