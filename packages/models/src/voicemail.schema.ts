import { z } from "zod";
import { idSchema, instantSchema } from "./common.schema";
import { coded } from "./phrases/phrase";

export const VOICEMAIL_MIN_SEC = 1;
export const VOICEMAIL_MAX_SEC = 60;
export const VOICEMAIL_MAX_BYTES = 2 * 1024 * 1024;

const LENGTH = coded("field.voicemail_length", {
  min: VOICEMAIL_MIN_SEC,
  count: VOICEMAIL_MAX_SEC,
});

/** The fields of the multipart upload. */
export const newVoicemailSchema = z.object({
  callRecordId: idSchema,
  durationSec: z.coerce
    .number(LENGTH)
    .min(VOICEMAIL_MIN_SEC, LENGTH)
    .max(VOICEMAIL_MAX_SEC, LENGTH)
    .transform(Math.round),
  audio: z.instanceof(Uint8Array, { error: coded("field.voicemail_audio") }),
});
export type NewVoicemail = z.output<typeof newVoicemailSchema>;

export const voicemailSchema = z.object({
  id: z.string(),
  callRecordId: z.string(),
  fromUserId: z.string(),
  fromName: z.string(),
  toUserId: z.string(),
  /** A path that takes the bearer token and `Range`. */
  audioRef: z.string(),
  durationSec: z.number(),
  played: z.boolean(),
  createdAt: instantSchema,
});
export type Voicemail = z.output<typeof voicemailSchema>;
