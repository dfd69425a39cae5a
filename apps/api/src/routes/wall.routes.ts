import { Hono } from "hono";
import { displays } from "../controllers/access";
import type { AppEnv } from "../controllers/http";
import { wallController } from "../controllers/wall.controller";

export const wallRoutes = new Hono<AppEnv>().get(
  "/wall",
  displays,
  wallController.read
);
