import { Hono } from "hono";
import { leads } from "../controllers/access";
import type { AppEnv } from "../controllers/http";
import { rosterController as roster } from "../controllers/roster.controller";

export const rosterRoutes = new Hono<AppEnv>()
  .get("/roster", leads, roster.list)
  .post("/roster/copy", leads, roster.copy)
  .post("/roster/import", leads, roster.import)
  .post("/shift-assignments/:id/move-rooms", leads, roster.moveRooms)
  .get("/coverage", leads, roster.coverage);
