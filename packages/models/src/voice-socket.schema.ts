import { z } from "zod";
import { idSchema } from "./common.schema";
import { voiceCallSignalSchema, voiceCallSchema } from "./voice-call.schema";
import { voicemailSchema } from "./voicemail.schema";

/** Passed as it is between the two devices of an answered call. */
const signalFrameSchema = z.object({
  type: z.literal("call.signal"),
  callId: idSchema,
  signal: voiceCallSignalSchema,
});

export const voiceClientFrames = [
  signalFrameSchema,
  /** This device is still in the call. Sent at each ping. */
  z.object({ type: z.literal("call.alive"), callId: idSchema }),
] as const;

export const voiceServerFrames = [
  signalFrameSchema,
  z.object({ type: z.literal("call.incoming"), call: voiceCallSchema }),
  z.object({ type: z.literal("call.changed"), call: voiceCallSchema }),
  z.object({ type: z.literal("voicemail.new"), voicemail: voicemailSchema }),
] as const;
