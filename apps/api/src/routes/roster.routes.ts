import { Hono } from "hono";
import { leads, members } from "../controllers/access";
import type { AppEnv } from "../controllers/http";
import { rosterController as roster } from "../controllers/roster.controller";

export const rosterRoutes = new Hono<AppEnv>()
  .get("/roster", leads, roster.list)
  .get("/roster/mine", members, roster.mine)
  .post("/roster/entries/:id/remove", leads, roster.remove)
  .get("/shifts/:id/old-hours", leads, roster.oldHours)
  .post("/shifts/:id/old-hours/move", leads, roster.moveHours)
  .get("/roster/copy", leads, roster.previewCopy)
  .post("/roster/copy", leads, roster.copy)
  .post("/roster/import", leads, roster.import)
  .post("/shift-assignments/:id/move-rooms", leads, roster.moveRooms)
  .get("/coverage", leads, roster.coverage)
  .get("/coverage/uncovered", leads, roster.uncovered);
