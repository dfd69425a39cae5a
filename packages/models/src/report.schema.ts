import { z } from "zod";
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  requiredTextSchema,
} from "./common.schema";
import { reasonIconSchema } from "./reason.schema";
import { prioritySchema } from "./site.schema";
import { locationPartsSchema } from "./duress-location";
import { coded } from "./phrases/phrase";

export const REPORT_TYPES = [
  "nurse_call",
  "duress",
  "call",
  "voicemail",
  "message",
] as const;
const reportTypeSchema = z.enum(
  REPORT_TYPES,
  coded("field.report_type", { types: REPORT_TYPES.join(", ") })
);
export type ReportType = z.output<typeof reportTypeSchema>;

const reportDateSchema = z.iso
  .date({ error: coded("field.report_date"), abort: true })
  .refine(
    (date) => date >= "1970" && date < "2200",
    coded("field.report_year")
  );

/** The site's own dates, both included. */
export const reportRangeSchema = z
  .object({ from: reportDateSchema, to: reportDateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: coded("field.report_range"),
  });
export type ReportRange = z.output<typeof reportRangeSchema>;

export const reportQuerySchema = reportRangeSchema.safeExtend({
  ward: idSchema.optional(),
  type: reportTypeSchema.default("nurse_call"),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

export function reportFileName({ type, from, to }: ReportQuery): string {
  const dates = from === to ? from : `${from}-to-${to}`;
  return `${type.replace("_", "-")}-report-${dates}.csv`;
}

const recordFilterSchema = z.enum(["unfinished", "escalated"]);
export type RecordFilter = z.output<typeof recordFilterSchema>;

export const reportRecordsQuerySchema = reportQuerySchema.safeExtend({
  ...pageQuerySchema.shape,
  only: recordFilterSchema.optional(),
});
export type ReportRecordsQuery = z.output<typeof reportRecordsQuerySchema>;

/** Null when no record has that time. */
const secondsSchema = z.number().nullable();

const figuresSchema = z.object({
  count: z.number(),
  completedCount: z.number(),
  unfinishedCount: z.number(),
  /** Ended without completing: a cancelled duress event, or a voice call that nobody answered. */
  abandonedCount: z.number(),
  escalatedCount: z.number(),
  medianAcceptSec: secondsSchema,
  p90AcceptSec: secondsSchema,
  /** Nurse calls on which somebody said "I'm here". */
  arrivedCount: z.number(),
  medianArriveSec: secondsSchema,
  p90ArriveSec: secondsSchema,
  medianCompleteSec: secondsSchema,
  p90CompleteSec: secondsSchema,
});
export type ReportFigures = z.output<typeof figuresSchema>;

export const reportSchema = figuresSchema.extend({
  type: reportTypeSchema,
  from: z.string(),
  to: z.string(),
  ward: z.string().nullable(),
  /** Only nurse calls have a priority. */
  byPriority: z.record(prioritySchema, figuresSchema).nullable(),
  series: z.object({
    unit: z.enum(["hour", "day", "month"]),
    points: z.array(z.object({ startsAt: instantSchema, count: z.number() })),
  }),
});
export type Report = z.output<typeof reportSchema>;

/** A record of any type, as a report lists it. What a message or voicemail said is never in it. */
export const reportRecordSchema = z.object({
  id: z.string(),
  createdAt: instantSchema,
  wardName: z.string().nullable(),
  roomCode: z.string().nullable(),
  locationText: z.string().nullable(),
  locationParts: locationPartsSchema.nullable().default(null),
  priority: prioritySchema.nullable(),
  reasonIcon: reasonIconSchema.nullable(),
  state: z.string(),
  unfinished: z.boolean(),
  /** Who raised, rang or wrote. */
  fromName: z.string().nullable(),
  /** Whom it was addressed to. */
  toName: z.string().nullable(),
  /** Who holds it, or who finished or answered it. */
  handledByName: z.string().nullable(),
  acceptSec: secondsSchema,
  arriveSec: secondsSchema,
  completeSec: secondsSchema,
  /** A nurse call's level, or how often a duress event alerted again. */
  escalations: z.number(),
  outcomeCode: z.string().nullable(),
  corrected: z.boolean(),
});
export type ReportRecord = z.output<typeof reportRecordSchema>;

export const correctionSchema = z.object({
  type: reportTypeSchema,
  recordId: idSchema,
  text: requiredTextSchema("correction", 500),
});
export type Correction = z.output<typeof correctionSchema>;
