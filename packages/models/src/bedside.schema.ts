import { z } from "zod";
import { idSchema, instantSchema, requiredTextSchema } from "./common.schema";
import { nurseCallStateSchema } from "./nurse-call.schema";
import { reasonIconSchema } from "./reason.schema";
import { prioritySchema } from "./site.schema";

const deviceLabelSchema = requiredTextSchema("name", 80);

export const newCallPointSchema = z.object({
  label: deviceLabelSchema,
  /** Left out for a gateway, which names the room in each call. */
  roomId: idSchema.nullish(),
});

export const newDisplaySchema = z.object({
  label: deviceLabelSchema,
  /** Left out for a wall board of the whole site. */
  wardId: idSchema.nullish(),
});

export const deviceChangeSchema = z
  .object({
    label: deviceLabelSchema,
    active: z.boolean(),
    watched: z.boolean(),
  })
  .partial();

/** Something that holds a key and is not a person: a call point or a wall board. */
export const deviceSchema = z.object({
  id: z.string(),
  kind: z.enum(["call_point", "display"]),
  label: z.string(),
  roomId: z.string().nullable(),
  wardId: z.string().nullable(),
  active: z.boolean(),
  /** False from a deactivation until it is paired or given a new key. */
  hasKey: z.boolean(),
  /** Whether the leads are told when its heartbeats stop. */
  watched: z.boolean(),
  faulty: z.boolean(),
  lastHeardAt: instantSchema.nullable(),
});
export type Device = z.output<typeof deviceSchema>;

export const keyedDeviceSchema = deviceSchema.extend({
  key: z.string().nullable(),
});

/** The link is `/ward/#pair=<code>`. */
export const pairingSchema = z.object({
  code: z.string().nullable(),
  expiresAt: instantSchema,
});

export const pairSchema = z.object({ code: z.string().min(1).max(200) });

export const pairedSchema = z.object({
  key: z.string(),
  kind: deviceSchema.shape.kind,
});

const MAX_LOCATION_LENGTH = 120;

const receivedTextSchema = z.coerce
  .string()
  .transform((text) =>
    Array.from(text.replace(/[\p{Cc}\p{Surrogate}]/gu, " ").trim())
      .slice(0, MAX_LOCATION_LENGTH)
      .join("")
  )
  .nullish()
  .catch(null);

const loosely = (value: unknown) =>
  typeof value === "string" ? value.trim().toLowerCase() : value;

const receivedReasonSchema = z
  .preprocess(loosely, reasonIconSchema)
  .catch("other");

/** Never fails: a patient's call is not refused for what a wired system put in it. */
export const bedsideCallSchema = z
  .object({
    priority: z.preprocess(loosely, prioritySchema).catch("urgent"),
    reasonIcon: receivedReasonSchema,
    roomCode: receivedTextSchema,
    wardId: receivedTextSchema,
  })
  .catch({ priority: "urgent", reasonIcon: "other" });
export type BedsideCall = z.output<typeof bedsideCallSchema>;

export const bedsideClearSchema = z.object({
  roomCode: receivedTextSchema,
  wardId: receivedTextSchema,
  /** Leaves the room's other calls. */
  reasonIcon: receivedReasonSchema.nullish(),
  /** As a screen showed them. Leaves any other call, and any pressed since. */
  shown: z.array(z.object({ id: idSchema, pressCount: z.int() })).nullish(),
});
export type BedsideClear = z.output<typeof bedsideClearSchema>;

/** All that a call point may know of a call. */
export const bedsideCallViewSchema = z.object({
  id: z.string(),
  version: z.number(),
  state: nurseCallStateSchema,
  priority: prioritySchema,
  reasonIcons: z.array(reasonIconSchema),
  pressCount: z.number(),
  deliveredCount: z.number(),
  /** Who is on the way, once it is accepted. */
  attendingName: z.string().nullable(),
  createdAt: instantSchema,
});
export type BedsideCallView = z.output<typeof bedsideCallViewSchema>;

export const bedsideStatusSchema = z.object({
  roomCode: z.string().nullable(),
  /** The first of `calls`. */
  call: bedsideCallViewSchema.nullable(),
  /** The present occupant's unfinished calls, most pressing first. */
  calls: z.array(bedsideCallViewSchema),
});
export type BedsideStatus = z.output<typeof bedsideStatusSchema>;
