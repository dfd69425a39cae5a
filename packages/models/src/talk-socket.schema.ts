/** Frames for voice calls, voicemail and messages. */
export const talkClientFrames = [] as const;
export const talkServerFrames = [] as const;
