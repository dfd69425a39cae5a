import { Hono } from "hono";
import { members } from "../controllers/access";
import { authController as auth } from "../controllers/auth.controller";
import { deliveryController as delivery } from "../controllers/delivery.controller";
import type { AppEnv } from "../controllers/http";

export const authRoutes = new Hono<AppEnv>()
  .get("/auth/welcome", auth.welcome)
  .post("/auth/login", auth.login)
  .post("/auth/logout", auth.logout)
  .post("/auth/first-run", auth.firstRun)
  .post("/auth/join", auth.join)
  .get("/auth/me", members, auth.me)
  .post("/auth/password", members, auth.changePassword)
  .post("/notification-test", members, delivery.test);
