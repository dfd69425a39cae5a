import { z } from "zod";
import { idListSchema, idSchema, requiredTextSchema } from "./common.schema";

const recordSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  active: z.boolean(),
});

const activeSchema = z.object({ active: z.boolean() });

export const newWardSchema = z.object({
  name: requiredTextSchema("The ward's name", 60),
});
export const wardChangeSchema = newWardSchema
  .extend(activeSchema.shape)
  .partial();
export const wardSchema = recordSchema.extend({ name: z.string() });
export type Ward = z.output<typeof wardSchema>;

export const roomCodeSchema = z
  .string("Enter a room.")
  .trim()
  .regex(
    /^[A-Za-z0-9-]{1,8}$/,
    "A room is 1 to 8 letters, digits or hyphens, such as 12B."
  );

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

export const newRoleSchema = z.object({
  name: requiredTextSchema("The role's name", 60),
  iconKey: requiredTextSchema("The icon", 40),
});
export const roleChangeSchema = newRoleSchema
  .extend(activeSchema.shape)
  .partial();
export const roleSchema = recordSchema.extend({
  name: z.string(),
  iconKey: z.string(),
});
export type Role = z.output<typeof roleSchema>;

export const usernameSchema = requiredTextSchema("The username", 64).regex(
  /^\S*$/,
  "A username has no spaces."
);

export const passwordSchema = z
  .string("Enter a password.")
  .min(8, "Use at least 8 characters.")
  .max(256, "Use at most 256 characters.");

export const displayNameSchema = requiredTextSchema("The name", 80).regex(
  /^\P{Cc}*$/u,
  "The name has a hidden character. Type it again."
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
  label: requiredTextSchema("The assignment's name", 80),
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
  .string("Enter a time.")
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Give the time as HH:MM, such as 07:30.");

export const newShiftSchema = z.object({
  name: requiredTextSchema("The shift's name", 40),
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
