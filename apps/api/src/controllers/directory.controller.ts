import {
  assignmentChangeSchema,
  assignmentSchema,
  invitedUserSchema,
  listOf,
  newAssignmentSchema,
  newRoleSchema,
  newRoomSchema,
  newShiftSchema,
  newUserSchema,
  newWardSchema,
  roleChangeSchema,
  roleSchema,
  roomChangeSchema,
  roomSchema,
  shiftChangeSchema,
  shiftSchema,
  siteChangeSchema,
  siteSchema,
  userChangeSchema,
  userSchema,
  wardChangeSchema,
  wardSchema,
} from "@nurse-call/models";
import * as directory from "../services/directory/directory.service";
import { changeSite, getSite } from "../services/directory/site.service";
import {
  changeUser,
  createUser,
  inviteUser,
  listUsers,
} from "../services/accounts/user.service";
import { endpoint, whole } from "./endpoint";

export const siteController = {
  get: endpoint(
    { summary: "Read the site's settings", answer: siteSchema },
    ({ context, id }) => getSite(context, id)
  ),
  change: endpoint(
    {
      summary: "Change the site's settings",
      body: siteChangeSchema,
      answer: siteSchema,
    },
    ({ context, id, body }) => changeSite(context, id, body)
  ),
};

export const userController = {
  list: endpoint(
    { summary: "List users", answer: listOf(userSchema) },
    async ({ context }) => whole(await listUsers(context))
  ),
  create: endpoint(
    {
      summary: "Add a user",
      body: newUserSchema,
      answer: invitedUserSchema,
      status: 201,
    },
    ({ context, body }) => createUser(context, body)
  ),
  change: endpoint(
    {
      summary: "Change or deactivate a user",
      body: userChangeSchema,
      answer: userSchema,
    },
    ({ context, id, body }) => changeUser(context, id, body)
  ),
  invite: endpoint(
    {
      summary: "Reset a user's password with a new join code",
      answer: invitedUserSchema,
    },
    ({ context, id }) => inviteUser(context, id)
  ),
};

export const wardController = {
  list: endpoint(
    { summary: "List wards", answer: listOf(wardSchema) },
    async ({ context }) => whole(await directory.listRecords(context, "wards"))
  ),
  create: endpoint(
    {
      summary: "Add a ward",
      body: newWardSchema,
      answer: wardSchema,
      status: 201,
    },
    ({ context, body }) => directory.createWard(context, body)
  ),
  change: endpoint(
    {
      summary: "Change or deactivate a ward",
      body: wardChangeSchema,
      answer: wardSchema,
    },
    ({ context, id, body }) => directory.changeWard(context, id, body)
  ),
};

export const roomController = {
  list: endpoint(
    { summary: "List rooms", answer: listOf(roomSchema) },
    async ({ context }) => whole(await directory.listRecords(context, "rooms"))
  ),
  create: endpoint(
    {
      summary: "Add a room",
      body: newRoomSchema,
      answer: roomSchema,
      status: 201,
    },
    ({ context, body }) => directory.createRoom(context, body)
  ),
  change: endpoint(
    {
      summary: "Change or deactivate a room",
      body: roomChangeSchema,
      answer: roomSchema,
    },
    ({ context, id, body }) => directory.changeRoom(context, id, body)
  ),
};

export const roleController = {
  list: endpoint(
    { summary: "List roles", answer: listOf(roleSchema) },
    async ({ context }) => whole(await directory.listRecords(context, "roles"))
  ),
  create: endpoint(
    {
      summary: "Add a role",
      body: newRoleSchema,
      answer: roleSchema,
      status: 201,
    },
    ({ context, body }) => directory.createRole(context, body)
  ),
  change: endpoint(
    {
      summary: "Change or deactivate a role",
      body: roleChangeSchema,
      answer: roleSchema,
    },
    ({ context, id, body }) => directory.changeRole(context, id, body)
  ),
};

export const assignmentController = {
  list: endpoint(
    { summary: "List assignments", answer: listOf(assignmentSchema) },
    async ({ context }) =>
      whole(await directory.listRecords(context, "assignments"))
  ),
  create: endpoint(
    {
      summary: "Add an assignment",
      body: newAssignmentSchema,
      answer: assignmentSchema,
      status: 201,
    },
    ({ context, body }) => directory.createAssignment(context, body)
  ),
  change: endpoint(
    {
      summary: "Change or deactivate an assignment",
      body: assignmentChangeSchema,
      answer: assignmentSchema,
    },
    ({ context, id, body }) => directory.changeAssignment(context, id, body)
  ),
};

export const shiftController = {
  list: endpoint(
    { summary: "List shift patterns", answer: listOf(shiftSchema) },
    async ({ context }) => whole(await directory.listRecords(context, "shifts"))
  ),
  create: endpoint(
    {
      summary: "Add a shift pattern",
      body: newShiftSchema,
      answer: shiftSchema,
      status: 201,
    },
    ({ context, body }) => directory.createShiftPattern(context, body)
  ),
  change: endpoint(
    {
      summary: "Change or deactivate a shift pattern",
      body: shiftChangeSchema,
      answer: shiftSchema,
    },
    ({ context, id, body }) => directory.changeShiftPattern(context, id, body)
  ),
};
