import { Hono } from "hono";
import { leads, members } from "../controllers/access";
import type { AppEnv } from "../controllers/http";
import { shiftAssignmentController as shift } from "../controllers/shift-assignment.controller";

export const shiftAssignmentRoutes = new Hono<AppEnv>()
  .get("/shift-assignments", members, shift.list)
  .post("/shift-assignments", members, shift.start)
  .patch("/shift-assignments/:id", leads, shift.adjust)
  .post("/shift-assignments/:id/end", members, shift.end)
  .post("/shift-assignments/:id/extend", members, shift.extend)
  .post("/shift-assignments/:id/shorten", members, shift.shorten)
  .post("/shift-assignments/:id/break", members, shift.takeBreak)
  .post("/shift-assignments/:id/resume", members, shift.resume);
