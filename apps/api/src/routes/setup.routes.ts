import { Hono } from "hono";
import { admins } from "../controllers/access";
import type { AppEnv } from "../controllers/http";
import { setupController as setup } from "../controllers/setup.controller";

export const setupRoutes = new Hono<AppEnv>()
  .get("/setup", admins, setup.progress)
  .post("/rooms/range", admins, setup.addRooms)
  .get("/role-presets", admins, setup.rolePresets)
  .post("/role-presets/apply", admins, setup.applyRolePreset)
  .post("/users/import", admins, setup.importStaff)
  .post("/users/invitations", admins, setup.inviteAll);
