import {
  importQuerySchema,
  invitationsSchema,
  listOf,
  newRoomsSchema,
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
