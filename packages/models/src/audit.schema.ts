import { z } from "zod";
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  personSchema,
} from "./common.schema";

export const auditEventSchema = z.object({
  id: z.string(),
  entityType: z.string(),
  entityId: z.string(),
  action: z.string(),
  /** Null when the server or a call point acted. */
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  at: instantSchema,
  details: z.record(z.string(), z.json()),
});
export type AuditEvent = z.output<typeof auditEventSchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  entityId: idSchema.optional(),
});

/** One round of sounding, with when each of a person's devices acknowledged it. */
export const alertRoundSchema = z.object({
  id: z.string(),
  reason: z.string(),
  at: instantSchema,
  audience: z.array(
    personSchema.extend({ receivedAt: z.array(instantSchema) })
  ),
});
export type AlertRound = z.output<typeof alertRoundSchema>;
