import { z } from "zod";
import { requiredTextSchema } from "./common.schema";
import { coded } from "./phrases/phrase";

/** Most urgent first. */
export const PRIORITIES = [
  "emergency",
  "urgent",
  "assistance",
  "routine",
] as const;
export const prioritySchema = z.enum(PRIORITIES, coded("field.priority"));
export type Priority = z.output<typeof prioritySchema>;

const secondsSchema = z
  .int(coded("field.seconds_not_whole"))
  .min(1, coded("field.seconds_too_few"))
  .max(86_400, coded("field.seconds_too_many"));

export const outcomeCodeSchema = requiredTextSchema("outcome", 40);

export const siteSettingsSchema = z.object({
  maxEscalationLevel: z
    .int()
    .min(1, coded("field.escalation_level"))
    .max(3, coded("field.escalation_level")),
  escalateAfterSec: z.record(prioritySchema, secondsSchema),
  deliverWithinSec: z.record(prioritySchema, secondsSchema),
  completeWithinSec: z.record(prioritySchema, secondsSchema),
  duressRealertSec: secondsSchema,
  ringSec: secondsSchema,
  outcomeCodes: z
    .array(outcomeCodeSchema)
    .min(1, coded("field.outcomes_too_few"))
    .max(30, coded("field.outcomes_too_many"))
    .refine(
      (codes) => new Set(codes).size === codes.length,
      coded("field.outcomes_repeated")
    ),
});
export type SiteSettings = z.output<typeof siteSettingsSchema>;

export const CLEARED_AT_BEDSIDE = "cleared_at_bedside";

export const DEFAULT_SITE_SETTINGS: SiteSettings = {
  maxEscalationLevel: 3,
  escalateAfterSec: {
    emergency: 30,
    urgent: 120,
    assistance: 300,
    routine: 900,
  },
  deliverWithinSec: { emergency: 5, urgent: 10, assistance: 30, routine: 60 },
  completeWithinSec: {
    emergency: 180,
    urgent: 300,
    assistance: 600,
    routine: 1200,
  },
  duressRealertSec: 30,
  ringSec: 20,
  outcomeCodes: [
    "care_given",
    "referred",
    "no_action_needed",
    "false_alarm",
    "duplicate",
    CLEARED_AT_BEDSIDE,
  ],
};

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = requiredTextSchema("time_zone", 64).refine(
  isTimeZone,
  coded("field.time_zone")
);

export const siteNameSchema = requiredTextSchema("site_name", 80);

export const siteSchema = siteSettingsSchema.extend({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
});
export type Site = z.output<typeof siteSchema>;

const somePrioritiesSchema = z.partialRecord(prioritySchema, secondsSchema);

export const siteChangeSchema = siteSettingsSchema
  .extend({
    name: siteNameSchema,
    timeZone: timeZoneSchema,
    escalateAfterSec: somePrioritiesSchema,
    deliverWithinSec: somePrioritiesSchema,
    completeWithinSec: somePrioritiesSchema,
  })
  .partial();
export type SiteChange = z.output<typeof siteChangeSchema>;
