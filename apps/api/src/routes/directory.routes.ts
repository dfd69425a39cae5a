import { Hono } from "hono";
import { admins, leads, members } from "../controllers/access";
import { auditController as audit } from "../controllers/audit.controller";
import {
  assignmentController as assignment,
  roleController as role,
  roomController as room,
  shiftController as shift,
  siteController as site,
  userController as user,
  wardController as ward,
} from "../controllers/directory.controller";
import type { AppEnv } from "../controllers/http";

export const directoryRoutes = new Hono<AppEnv>()
  .get("/sites/:id", members, site.get)
  .patch("/sites/:id", admins, site.change)
  .get("/wards", members, ward.list)
  .post("/wards", admins, ward.create)
  .patch("/wards/:id", admins, ward.change)
  .get("/rooms", members, room.list)
  .post("/rooms", admins, room.create)
  .patch("/rooms/:id", admins, room.change)
  .get("/roles", members, role.list)
  .post("/roles", admins, role.create)
  .patch("/roles/:id", admins, role.change)
  .get("/users", members, user.list)
  .post("/users", admins, user.create)
  .patch("/users/:id", admins, user.change)
  .post("/users/:id/invite", admins, user.invite)
  .get("/assignments", members, assignment.list)
  .post("/assignments", leads, assignment.create)
  .patch("/assignments/:id", leads, assignment.change)
  .get("/shifts", members, shift.list)
  .post("/shifts", leads, shift.create)
  .patch("/shifts/:id", leads, shift.change)
  .get("/audit", leads, audit.list);
