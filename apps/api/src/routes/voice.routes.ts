import { Hono } from "hono";
import { members } from "../controllers/access";
import type { AppEnv } from "../controllers/http";
import { voiceCallController as calls } from "../controllers/voice-call.controller";
import { voicemailController as voicemail } from "../controllers/voicemail.controller";

export const voiceRoutes = new Hono<AppEnv>()
  .get("/contacts", members, calls.contacts)
  .get("/unread", members, calls.unread)
  .get("/ice-servers", members, calls.iceServers)
  .get("/calls", members, calls.list)
  .post("/calls", members, calls.place)
  .post("/calls/seen", members, calls.seen)
  .get("/calls/:id", members, calls.get)
  .post("/calls/:id/answer", members, calls.answer)
  .post("/calls/:id/decline", members, calls.decline)
  .post("/calls/:id/try-next", members, calls.tryNext)
  .post("/calls/:id/hang-up", members, calls.hangUp)
  .get("/voicemail", members, voicemail.list)
  .post("/voicemail", members, voicemail.leave)
  .post("/voicemail/:id/played", members, voicemail.played)
  .get("/voicemail/:id/audio.m4a", members, voicemail.audio)
  .get("/voicemail/:id/audio.webm", members, voicemail.audio);
