import { z } from "zod";
import { idListSchema, idSchema, requiredTextSchema } from "./common.schema";
import { coded } from "./phrases/phrase";
import { REASON_ICONS, reasonIconSchema } from "./reason.schema";

const recordSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  active: z.boolean(),
});

const activeSchema = z.object({ active: z.boolean() });

export const newWardSchema = z.object({
  name: requiredTextSchema("ward_name", 60),
});
export const wardChangeSchema = newWardSchema
  .extend(activeSchema.shape)
  .partial();
export const wardSchema = recordSchema.extend({ name: z.string() });
export type Ward = z.output<typeof wardSchema>;

export const roomCodeSchema = z
  .string(coded("field.room_missing"))
  .trim()
  .regex(/^[A-Za-z0-9-]{1,8}$/, coded("field.room_code"));

/** The form in which two room codes are compared. */
export function roomCodeKey(code: string): string {
  return code.trim().toUpperCase();
}

const naturalOrder = new Intl.Collator("en", { numeric: true });

/** Puts room 2 before room 10. */
export function compareNaturally(left: string, right: string): number {
  return naturalOrder.compare(left, right);
}

export const newRoomSchema = z.object({
  wardId: idSchema,
  code: roomCodeSchema,
});
export const roomChangeSchema = newRoomSchema
  .extend(activeSchema.shape)
  .partial();
export const roomSchema = recordSchema.extend({
  wardId: z.string(),
  code: z.string(),
});
export type Room = z.output<typeof roomSchema>;

export const dutiesSchema = z.object({
  /** A room's holders in this role hear these calls before its other holders. */
  firstFor: z.array(reasonIconSchema).max(REASON_ICONS.length),
  emergencyTeam: z.boolean(),
  duressTeam: z.boolean(),
});
export type Duties = z.output<typeof dutiesSchema>;

export const NO_DUTIES: Duties = {
  firstFor: [],
  emergencyTeam: false,
  duressTeam: false,
};

export const newRoleSchema = z.object({
  name: requiredTextSchema("role_name", 60),
  iconKey: requiredTextSchema("icon", 40),
  ...dutiesSchema.partial().shape,
});
export const roleChangeSchema = newRoleSchema
  .extend(activeSchema.shape)
  .partial();
export const roleSchema = recordSchema.extend({
  name: z.string(),
  iconKey: z.string(),
  ...dutiesSchema.shape,
});
export type Role = z.output<typeof roleSchema>;

export const usernameSchema = requiredTextSchema("username", 64).regex(
  /^\S*$/,
  coded("field.username_spaces")
);

export const passwordSchema = z
  .string(coded("field.new_password_missing"))
  .min(8, coded("field.too_short", { count: 8 }))
  .max(256, coded("field.too_long", { count: 256 }));

export const displayNameSchema = requiredTextSchema("name", 80).regex(
  /^\P{Cc}*$/u,
  coded("field.name_hidden_character")
);

export const newUserSchema = z.object({
  username: usernameSchema,
  displayName: displayNameSchema,
  password: passwordSchema.optional(),
  roleIds: idListSchema(50).optional(),
  isLead: z.boolean().optional(),
  isAdmin: z.boolean().optional(),
});
export const userChangeSchema = newUserSchema
  .extend(activeSchema.shape)
  .partial();
export const userSchema = recordSchema.extend({
  displayName: z.string(),
  /** Null for everyone but the user and administrators. */
  username: z.string().nullable(),
  roleIds: z.array(z.string()),
  isLead: z.boolean(),
  isAdmin: z.boolean(),
});
export type User = z.output<typeof userSchema>;
export const invitedUserSchema = userSchema.extend({
  joinCode: z.string().nullable(),
});

export const newAssignmentSchema = z.object({
  label: requiredTextSchema("assignment_name", 80),
  roomIds: idListSchema(2000),
  roleIds: idListSchema(50).optional(),
  wardId: idSchema.nullish(),
});
export const assignmentChangeSchema = newAssignmentSchema
  .extend(activeSchema.shape)
  .partial();
export const assignmentSchema = recordSchema.extend({
  label: z.string(),
  roomIds: z.array(z.string()),
  roleIds: z.array(z.string()),
  wardId: z.string().nullable(),
});
export type Assignment = z.output<typeof assignmentSchema>;

export const clockTimeSchema = z
  .string(coded("field.time_missing"))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, coded("field.time_format"));

export const newShiftSchema = z.object({
  name: requiredTextSchema("shift_name", 40),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
});
export const shiftChangeSchema = newShiftSchema
  .extend(activeSchema.shape)
  .partial();
/** A daily pattern in the site's time zone. */
export const shiftSchema = recordSchema.extend({
  name: z.string(),
  startTime: z.string(),
  endTime: z.string(),
});
export type Shift = z.output<typeof shiftSchema>;
