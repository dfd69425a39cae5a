import { Hono } from "hono";
import { members } from "../controllers/access";
import { duressController as duress } from "../controllers/duress.controller";
import type { AppEnv } from "../controllers/http";

export const duressRoutes = new Hono<AppEnv>()
  .get("/duress", members, duress.list)
  .post("/duress", members, duress.raise)
  .post("/duress/test", members, duress.selfTest)
  .get("/duress/:id", members, duress.get)
  .post("/duress/:id/respond", members, duress.respond)
  .post("/duress/:id/decline", members, duress.decline)
  .post("/duress/:id/resolve", members, duress.resolve)
  .post("/duress/:id/cancel", members, duress.cancel)
  .post("/duress/:id/location", members, duress.relocate)
  .get("/whereabouts", members, duress.getWhereabouts)
  .post("/whereabouts", members, duress.setWhereabouts);
