import { z } from "zod";
import { idSchema } from "./common.schema";
import { messageSchema } from "./message.schema";
import { voiceCallSignalSchema, voiceCallSchema } from "./voice-call.schema";
import { voicemailSchema } from "./voicemail.schema";

/** Passed as it is between the two devices of an answered call. */
const signalFrameSchema = z.object({
  type: z.literal("call.signal"),
  callId: idSchema,
  signal: voiceCallSignalSchema,
});

/** Frames for voice calls, voicemail and messages. */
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
  z.object({ type: z.literal("message.new"), message: messageSchema }),
] as const;
