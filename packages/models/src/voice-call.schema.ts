import { z } from "zod";
import { idSchema, instantSchema, personSchema } from "./common.schema";
import { coded } from "./phrases/phrase";

export const voiceCallTargetSchema = z.object({
  targetType: z.enum(
    ["person", "role", "assignment"],
    coded("field.voice_call_target")
  ),
  targetId: idSchema,
});
export type VoiceCallTarget = z.output<typeof voiceCallTargetSchema>;

export const hangUpSchema = z.object({
  reason: z.enum(["hung_up", "no_audio", "dropped"]).default("hung_up"),
});
export type HangUpReason = z.output<typeof hangUpSchema>["reason"];

/** The record of one voice call. An answered call stays `answered` once it has an `endedAt`. */
export const voiceCallSchema = voiceCallTargetSchema.extend({
  id: z.string(),
  siteId: z.string(),
  version: z.number(),
  callerId: z.string(),
  callerName: z.string(),
  targetName: z.string(),
  state: z.enum(["ringing", "answered", "missed", "voicemail"]),
  answeredBy: z.string().nullable(),
  answeredByName: z.string().nullable(),
  startedAt: instantSchema,
  answeredAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  endReason: z
    .enum(["hung_up", "no_audio", "dropped", "no_answer", "busy", "no_holder"])
    .nullable(),
  /** Whose phones are ringing now, and until when. */
  ringing: personSchema.extend({ until: instantSchema }).nullable(),
  /** Somebody has had their turn and did not answer. */
  wasMissed: z.boolean(),
  hasOtherHolder: z.boolean(),
  /** The first holder. */
  voicemailTo: personSchema.nullable(),
});
export type VoiceCall = z.output<typeof voiceCallSchema>;

/** A role or an assignment, with whom a call to it would ring, in order. */
const postSchema = z.object({
  id: z.string(),
  name: z.string(),
  holderIds: z.array(z.string()),
});

export const contactsSchema = z.object({
  people: z.array(
    personSchema.extend({
      reachable: z.boolean(),
      onBreak: z.boolean(),
      /** What they hold now. Empty off shift. */
      assignments: z.array(z.string()),
      roles: z.array(z.string()),
    })
  ),
  roles: z.array(postSchema.extend({ iconKey: z.string() })),
  assignments: z.array(postSchema),
});
export type Contacts = z.output<typeof contactsSchema>;

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.output<typeof iceServerSchema>;

export const voiceCallSignalSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.enum(["offer", "answer"]),
    sdp: z.string().max(16_000),
  }),
  z.object({
    type: z.literal("candidate"),
    candidate: z.string().max(1000),
    sdpMid: z.string().max(64).nullable(),
  }),
]);
export type VoiceCallSignal = z.output<typeof voiceCallSignalSchema>;

/** What a person has not looked at yet. */
export const unreadSchema = z.object({
  missedCalls: z.number(),
  voicemail: z.number(),
  messages: z.number(),
});
export type Unread = z.output<typeof unreadSchema>;
