import { dial, leaveVoicemail } from "../support/voice";
import type { PermissionTable } from "./table";

const placeVoiceCall = ({ people }) => dial(people.ana, "person", people.lee);
const call = async (ward) => (await placeVoiceCall(ward)).id;
const voicemail = async (ward) =>
  (await leaveVoicemail(ward.people.ana, await placeVoiceCall(ward))).id;

export const voicePermissions: PermissionTable = {
  "GET /contacts": { who: "members" },
  "GET /unread": { who: "members" },
  "GET /ice-servers": { who: "members" },
  "GET /calls": { who: "members" },
  "POST /calls": { who: "members" },
  "POST /calls/seen": { who: "members" },
  "GET /calls/:id": { who: "members", id: call },
  "POST /calls/:id/answer": { who: "members", id: call },
  "POST /calls/:id/decline": { who: "members", id: call },
  "POST /calls/:id/try-next": { who: "members", id: call },
  "POST /calls/:id/hang-up": { who: "members", id: call },

  "GET /voicemail": { who: "members" },
  "POST /voicemail": { who: "members" },
  "POST /voicemail/:id/played": { who: "members", id: voicemail },
  "GET /voicemail/:id/audio.m4a": { who: "members", id: voicemail },
  "GET /voicemail/:id/audio.webm": { who: "members", id: voicemail },

  "FRAME call.signal": {
    who: "members",
    body: async (ward) => ({
      callId: await call(ward),
      signal: { type: "offer", sdp: "v=0" },
    }),
  },
  "FRAME call.alive": {
    who: "members",
    body: async (ward) => ({ callId: await call(ward) }),
  },
};
