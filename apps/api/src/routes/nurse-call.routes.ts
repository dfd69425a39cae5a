import { Hono } from "hono";
import { leads, members } from "../controllers/access";
import type { AppEnv } from "../controllers/http";
import { nurseCallController as call } from "../controllers/nurse-call.controller";
import { occupantController as occupant } from "../controllers/occupant.controller";

export const nurseCallRoutes = new Hono<AppEnv>()
  .get("/requests", members, call.list)
  .post("/requests", members, call.raise)
  .get("/requests/:id", members, call.get)
  .post("/requests/:id/accept", members, call.accept)
  .post("/requests/:id/forward", members, call.forward)
  .post("/requests/:id/complete", members, call.complete)
  .post("/requests/:id/escalate", members, call.escalate)
  .post("/requests/:id/decline", members, call.decline)
  .post("/requests/:id/keep", members, call.keep)
  .post("/requests/:id/help", members, call.help)
  .post("/requests/:id/join", members, call.join)
  .post("/requests/:id/arrive", members, call.arrive)
  .get("/routing-preview", leads, call.preview)
  .get("/occupants", members, occupant.list)
  .get("/rooms/:id/occupant", members, occupant.get)
  .patch("/rooms/:id/occupant", members, occupant.change)
  .post("/rooms/:id/discharge", members, occupant.discharge)
  .post("/rooms/:id/undo-discharge", members, occupant.undoDischarge);
