import { z } from "zod";
import { idSchema, instantSchema } from "./common.schema";
import {
  patientLabelSchema,
  RISK_FLAGS,
  riskFlagSchema,
} from "./nurse-call.schema";

export const occupantSchema = z.object({
  roomId: z.string(),
  /** New for each person in the room, so that nobody sees an earlier one's calls. */
  stayId: z.string(),
  patientLabel: z.string(),
  riskFlags: z.array(riskFlagSchema),
});
export type Occupant = z.output<typeof occupantSchema>;

export const occupantDetailSchema = occupantSchema.extend({
  unfinishedCallCount: z.number(),
  /** Who has just left, while that can be undone. */
  discharged: z
    .object({ patientLabel: z.string(), endedAt: instantSchema })
    .nullable(),
});
export type OccupantDetail = z.output<typeof occupantDetailSchema>;

/** The stay that the sender's screen showed. If the room has moved on, nothing is changed. */
export const seenStaySchema = z.object({ stayId: idSchema.optional() });
export type SeenStay = z.output<typeof seenStaySchema>;

export const occupantChangeSchema = seenStaySchema.extend({
  patientLabel: patientLabelSchema,
  riskFlags: z.array(riskFlagSchema).max(RISK_FLAGS.length).optional(),
  /** Whether a changed name is still the same person. Left out, it is someone new. */
  samePerson: z.boolean().optional(),
});
export type OccupantChange = z.output<typeof occupantChangeSchema>;

/** A name that is given for the first time, or differs only in case or accents, raises no doubt. */
export function mayBeSomeoneElse(label: string, newLabel: string): boolean {
  return (
    label !== "" &&
    label.localeCompare(newLabel, "en", { sensitivity: "base" }) !== 0
  );
}
