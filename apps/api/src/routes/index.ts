import { Hono } from "hono";
import type { AppEnv } from "../controllers/http";
import { authRoutes } from "./auth.routes";
import { deviceRoutes } from "./device.routes";
import { directoryRoutes } from "./directory.routes";
import { duressRoutes } from "./duress.routes";
import { nurseCallRoutes } from "./nurse-call.routes";
import { reportRoutes } from "./report.routes";
import { setupRoutes } from "./setup.routes";
import { shiftAssignmentRoutes } from "./shift-assignment.routes";
import { wallRoutes } from "./wall.routes";
import { rosterRoutes } from "./roster.routes";
import { messageRoutes } from "./message.routes";
import { voiceRoutes } from "./voice.routes";

export const apiRoutes = new Hono<AppEnv>()
  .route("/", authRoutes)
  .route("/", wallRoutes)
  .route("/", directoryRoutes)
  .route("/", setupRoutes)
  .route("/", shiftAssignmentRoutes)
  .route("/", rosterRoutes)
  .route("/", nurseCallRoutes)
  .route("/", duressRoutes)
  .route("/", voiceRoutes)
  .route("/", messageRoutes)
  .route("/", reportRoutes)
  .route("/", deviceRoutes);

export type AppType = typeof apiRoutes;
