import { Hono } from "hono";
import { admins, callPoints, leads } from "../controllers/access";
import {
  bedsideController as bedside,
  callPointController as callPoint,
  displayController as display,
} from "../controllers/device.controller";
import type { AppEnv } from "../controllers/http";

export const deviceRoutes = new Hono<AppEnv>()
  .get("/call-points", leads, callPoint.list)
  .post("/call-points", admins, callPoint.create)
  .patch("/call-points/:id", admins, callPoint.change)
  .post("/call-points/:id/key", admins, callPoint.newKey)
  .post("/call-points/:id/pairing", admins, callPoint.offerPairing)
  .get("/displays", admins, display.list)
  .post("/displays", admins, display.create)
  .patch("/displays/:id", admins, display.change)
  .post("/displays/:id/key", admins, display.newKey)
  .post("/displays/:id/pairing", admins, display.offerPairing)
  .post("/pair", bedside.pair)
  .post("/bedside/calls", callPoints, bedside.press)
  .post("/bedside/clear", callPoints, bedside.clear)
  .post("/bedside/heartbeat", callPoints, bedside.heartbeat)
  .get("/bedside/status", callPoints, bedside.status);
