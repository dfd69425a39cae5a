import { Hono } from "hono";
import { members } from "../controllers/access";
import type { AppEnv } from "../controllers/http";
import { messageController as messages } from "../controllers/message.controller";

export const messageRoutes = new Hono<AppEnv>()
  .get("/messages", members, messages.list)
  .post("/messages", members, messages.send)
  .patch("/messages/:id", members, messages.edit)
  .get("/threads", members, messages.listThreads)
  .get("/threads/:id", members, messages.getThread)
  .post("/threads/:id/read", members, messages.readThread);
