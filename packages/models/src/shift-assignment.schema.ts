import { z } from "zod";
import {
  idListSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  optionalTextSchema,
} from "./common.schema";
import { coded } from "./phrases/phrase";

export const SHIFT_WARNING_MINUTES = 10;
export const MAX_SHIFT_DAYS = 14;
/** Typed hours that come to more than this are most often a slip, such as 3:30 for 15:30. */
export const LONG_SHIFT_HOURS = 16;

export const shiftAssignmentSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  userId: z.string(),
  userName: z.string(),
  assignmentId: z.string(),
  shiftId: z.string().nullable(),
  label: z.string(),
  roomIds: z.array(z.string()),
  roleIds: z.array(z.string()),
  wardId: z.string().nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  /** False once somebody has ended it. One that ran out stays true. */
  active: z.boolean(),
  /** Its holder started or confirmed it on a phone. */
  confirmed: z.boolean(),
  breakEndsAt: instantSchema.nullable(),
  coverUserId: z.string().nullable(),
  coverName: z.string().nullable(),
});
export type ShiftAssignment = z.output<typeof shiftAssignmentSchema>;

/** A shift as a lead planned it. Nothing that its holder does changes this. */
export const plannedShiftSchema = shiftAssignmentSchema.pick({
  id: true,
  assignmentId: true,
  shiftId: true,
  label: true,
  roomIds: true,
  startsAt: true,
  endsAt: true,
});
export type PlannedShift = z.output<typeof plannedShiftSchema>;

export const listedShiftSchema = shiftAssignmentSchema.extend({
  /** Among the caller's own: the rostered shift that it is worked for. */
  plan: plannedShiftSchema.nullish(),
  /** The caller's own sign-in last started or confirmed it, so logging out ends it. */
  endsWithLogOut: z.boolean(),
  /** Its holder has a phone that is connected and can sound. */
  reachable: z.boolean(),
});
export type ListedShift = z.output<typeof listedShiftSchema>;

export type OwnShift = ShiftAssignment & { plan?: PlannedShift | null };

export const startShiftSchema = z
  .object({
    assignmentId: idSchema,
    shiftId: idSchema.nullish(),
    startsAt: instantInputSchema.nullish(),
    endsAt: instantInputSchema.nullish(),
    userId: idSchema.nullish(),
    /** "Change rooms": this record ends as the new one starts, with no gap. */
    replacesId: idSchema.nullish(),
  })
  .refine((start) => start.shiftId ?? start.endsAt, {
    path: ["shiftId"],
    error: coded("field.shift_or_end"),
  });
export type StartShift = z.output<typeof startShiftSchema>;

export const extendShiftSchema = z.object({ endsAt: instantInputSchema });

export const takeBreakSchema = z.object({
  minutes: z
    .int(coded("field.break_not_whole"))
    .min(1, coded("field.break_too_short"))
    .max(240, coded("field.break_too_long")),
  coverUserId: idSchema.nullish(),
});

/** A lead's change to one person's copy of an assignment. */
export const adjustShiftSchema = z.object({
  label: optionalTextSchema("assignment_name", 80),
  roomIds: idListSchema(2000).optional(),
  /** Unlike `roomIds`, these leave the other rooms as they stand. */
  addRoomIds: idListSchema(2000).optional(),
  removeRoomIds: idListSchema(2000).optional(),
  roleIds: idListSchema(50).optional(),
  startsAt: instantInputSchema.optional(),
  endsAt: instantInputSchema.optional(),
});
export type AdjustShift = z.output<typeof adjustShiftSchema>;
