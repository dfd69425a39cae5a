import { z } from "zod";
import { instantSchema } from "./common.schema";
import { locationPartsSchema } from "./duress-location";
import { duressSchema } from "./duress.schema";
import { awaitsAnswer, nurseCallSchema } from "./nurse-call.schema";

/** Visitors walk past a wall board, so it gets no patient's name, risk flag or note. */
const wallCallSchema = nurseCallSchema.pick({
  id: true,
  roomId: true,
  roomCode: true,
  wardId: true,
  wardName: true,
  locationText: true,
  priority: true,
  reasonIcon: true,
  state: true,
  assigneeName: true,
  escalationLevel: true,
  overdue: true,
  help: true,
  awaitsHelp: true,
  deliveredCount: true,
  createdAt: true,
});
export type WallCall = z.output<typeof wallCallSchema>;

/** Nobody has taken it, or whoever did needs help or has held it too long. */
export function needsSomeone(
  call: Pick<WallCall, "state" | "overdue" | "awaitsHelp">
): boolean {
  return awaitsAnswer(call) || call.overdue;
}

const wallDuressSchema = duressSchema
  .pick({ id: true, state: true, pressedAt: true, createdAt: true })
  .extend({
    place: z.string().nullable(),
    placeParts: locationPartsSchema.nullable().default(null),
  });
export type WallDuress = z.output<typeof wallDuressSchema>;

export const wallSchema = z.object({
  /** The board's ward, or its site. */
  title: z.string(),
  wholeSite: z.boolean(),
  timeZone: z.string(),
  serverTime: instantSchema,
  /** Those that need someone first; within that by priority, then age. */
  calls: z.array(wallCallSchema),
  duress: z.array(wallDuressSchema),
  /** Rooms with no reachable holder. */
  uncovered: z.array(
    z.object({ wardName: z.string(), roomCodes: z.array(z.string()) })
  ),
});
export type Wall = z.output<typeof wallSchema>;
