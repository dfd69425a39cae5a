import { z } from "zod";
import { alertSchema } from "./alert.schema";
import { secretSchema } from "./auth.schema";
import { idSchema, instantSchema } from "./common.schema";
import { duressSchema } from "./duress.schema";
import { messageSchema } from "./message.schema";
import { phraseSchema } from "./phrases/phrase";
import { nurseCallSchema } from "./nurse-call.schema";
import { voiceClientFrames, voiceServerFrames } from "./voice-socket.schema";

export const PING_EVERY_MS = 10_000;
export const SILENCE_LIMIT_MS = 30_000;
export const HELLO_WITHIN_MS = 5_000;
export const CLOSE_UNAUTHORISED = 4401;
export const MAX_FRAME_BYTES = 64 * 1024;

export const READINESS_FAULTS = [
  "notifications",
  "sound",
  "battery_optimisation",
  "low_battery",
] as const;
export type ReadinessFault = (typeof READINESS_FAULTS)[number];

export const clientFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hello"), token: secretSchema }),
  z.object({ type: z.literal("pong") }),
  z.object({ type: z.literal("ack"), alertId: idSchema }),
  /** What stands between this phone and sounding. Sent after `ready` and on each change. */
  z.object({
    type: z.literal("readiness"),
    faults: z.array(z.enum(READINESS_FAULTS)).max(READINESS_FAULTS.length),
  }),
  /** The app is about to be suspended: stop counting on it until it connects again. */
  z.object({ type: z.literal("leaving") }),
  ...voiceClientFrames,
]);
export type ClientFrame = z.output<typeof clientFrameSchema>;

// The defaults are for a server that is older than the app.
const pulse = {
  serverTime: instantSchema,
  /** False while the server cannot store anything, so that every press and action fails. */
  takingCalls: z.boolean().default(true),
};

export const serverFrameSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("ready"),
    /** Under another one, the store may have been restored: records may be gone, and versions lower. */
    runId: z.string().default(""),
    ...pulse,
  }),
  z.object({ type: z.literal("ping"), ...pulse }),
  alertSchema,
  z.object({ type: z.literal("alert.ended"), alertId: z.string() }),
  z.object({
    type: z.literal("request.changed"),
    request: nurseCallSchema,
    /** Whether it belongs in this person's own list now. Leads get every call, for the board. */
    listed: z.boolean(),
  }),
  z.object({ type: z.literal("duress.changed"), duress: duressSchema }),
  /** Something without a frame of its own changed: fetch it again. */
  z.object({
    type: z.literal("stale"),
    topic: z.enum(["directory", "shifts", "devices", "ward", "talk"]),
  }),
  z.object({
    type: z.literal("error"),
    message: z.string(),
    phrase: phraseSchema.optional(),
  }),
  ...voiceServerFrames,
  z.object({ type: z.literal("message.new"), message: messageSchema }),
]);
export type ServerFrame = z.output<typeof serverFrameSchema>;
/** A frame as the server builds it, before the allow-list has been applied. */
export type ServerFrameInput = z.input<typeof serverFrameSchema>;
