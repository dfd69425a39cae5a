import {
  copiedRosterSchema,
  copyRosterSchema,
  coverageSchema,
  importFileSchema,
  listOf,
  moveRoomsSchema,
  rosterEntrySchema,
  rosterImportQuerySchema,
  rosterImportResultSchema,
  rosterQuerySchema,
  shiftAssignmentSchema,
} from "@nurse-call/models";
import { describeCoverage } from "../services/coverage.service";
import { importRoster } from "../services/roster/roster-import.service";
import {
  copyRoster,
  listRoster,
  moveRooms,
} from "../services/roster/roster.service";
import { endpoint, whole } from "./endpoint";
import { readImportFile } from "./import-file";

export const rosterController = {
  list: endpoint(
    {
      summary: "List the roster for a day or a week",
      query: rosterQuerySchema,
      answer: listOf(rosterEntrySchema),
    },
    async ({ context, query }) => whole(await listRoster(context, query))
  ),
  copy: endpoint(
    {
      summary: "Copy a day or a week of the roster forward",
      body: copyRosterSchema,
      answer: copiedRosterSchema,
    },
    ({ context, body }) => copyRoster(context, body)
  ),
  import: endpoint(
    {
      summary: "Preview or import a roster from CSV or xlsx",
      body: importFileSchema,
      readBody: readImportFile,
      query: rosterImportQuerySchema,
      answer: rosterImportResultSchema,
    },
    ({ context, body, query }) => importRoster(context, body.file, query)
  ),
  moveRooms: endpoint(
    {
      summary: "Move rooms from one person's shift to another's",
      body: moveRoomsSchema,
      answer: shiftAssignmentSchema,
    },
    ({ context, id, body }) => moveRooms(context, id, body)
  ),
  coverage: endpoint(
    {
      summary: "Show who covers each room, and the gaps to come",
      answer: coverageSchema,
    },
    ({ context }) => describeCoverage(context)
  ),
};
