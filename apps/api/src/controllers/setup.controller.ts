import {
  importQuerySchema,
  invitationsSchema,
  listOf,
  newRoomsSchema,
  rolePresetChoiceSchema,
  rolePresetPlanSchema,
  roleSchema,
  roomSchema,
  setupProgressSchema,
  staffImportFileSchema,
  staffImportResultSchema,
} from "@nurse-call/models";
import {
  createRooms,
  inviteThoseNotJoined,
  setupProgress,
} from "../services/directory/setup.service";
import {
  applyRolePreset,
  listRolePresets,
} from "../services/directory/role-preset.service";
import { importStaff } from "../services/accounts/staff-import.service";
import { endpoint, whole } from "./endpoint";
import { readImportFile } from "./import-file";

export const setupController = {
  progress: endpoint(
    {
      summary: "How far the site's set-up has come",
      answer: setupProgressSchema,
    },
    ({ context }) => setupProgress(context)
  ),
  addRooms: endpoint(
    {
      summary: "Add rooms by range",
      body: newRoomsSchema,
      answer: listOf(roomSchema),
      status: 201,
    },
    async ({ context, body }) => whole(await createRooms(context, body))
  ),
  rolePresets: endpoint(
    {
      summary: "See what each preset would do to the site's roles",
      answer: listOf(rolePresetPlanSchema),
    },
    async ({ context }) => whole(await listRolePresets(context))
  ),
  applyRolePreset: endpoint(
    {
      summary: "Set up the roles and duties of a care home or a hospital",
      body: rolePresetChoiceSchema,
      answer: listOf(roleSchema),
    },
    async ({ context, body }) => whole(await applyRolePreset(context, body))
  ),
  importStaff: endpoint(
    {
      summary: "Preview or import staff from CSV or xlsx",
      body: staffImportFileSchema,
      readBody: readImportFile,
      query: importQuerySchema,
      answer: staffImportResultSchema,
    },
    ({ context, body, query }) => importStaff(context, body, query.save)
  ),
  inviteAll: endpoint(
    {
      summary: "Make new join links for everyone who has not joined",
      answer: invitationsSchema,
    },
    async ({ context }) => ({
      invitations: await inviteThoseNotJoined(context),
    })
  ),
};
