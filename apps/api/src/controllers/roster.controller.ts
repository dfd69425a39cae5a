import {
  copiedRosterSchema,
  copyPreviewSchema,
  copyRosterSchema,
  coverageQuerySchema,
  coverageSchema,
  listOf,
  moveRoomsSchema,
  oldHoursSchema,
  plannedShiftSchema,
  rosterEntrySchema,
  rosterImportFileSchema,
  rosterImportQuerySchema,
  rosterImportResultSchema,
  rosterQuerySchema,
  shiftAssignmentSchema,
  uncoveredSchema,
} from "@nurse-call/models";
import {
  describeCoverage,
  listUncovered,
} from "../services/shifts/coverage-view.service";
import { importRoster } from "../services/roster/roster-import.service";
import {
  countOldHours,
  moveToNewHours,
} from "../services/roster/old-hours.service";
import {
  copyRoster,
  previewCopy,
} from "../services/roster/roster-copy.service";
import {
  listOwnRoster,
  listRoster,
  moveRooms,
  takeOffRoster,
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
  mine: endpoint(
    {
      summary: "List the caller's own shifts for the next four weeks",
      answer: listOf(shiftAssignmentSchema),
    },
    async ({ context }) => whole(await listOwnRoster(context))
  ),
  copy: endpoint(
    {
      summary: "Copy a day or a week of the roster forward",
      body: copyRosterSchema,
      answer: copiedRosterSchema,
    },
    ({ context, body }) => copyRoster(context, body)
  ),
  previewCopy: endpoint(
    {
      summary: "Say what a copy would add, and whom it would leave out",
      query: copyRosterSchema,
      answer: copyPreviewSchema,
    },
    ({ context, query }) => previewCopy(context, query)
  ),
  remove: endpoint(
    {
      summary: "Take a planned shift off the roster",
      answer: plannedShiftSchema,
    },
    ({ context, id }) => takeOffRoster(context, id)
  ),
  oldHours: endpoint(
    {
      summary: "Count the coming shifts that still have a Shift's former hours",
      answer: oldHoursSchema,
    },
    ({ context, id }) => countOldHours(context, id)
  ),
  moveHours: endpoint(
    {
      summary: "Move those rostered on a Shift to its present hours",
      answer: oldHoursSchema,
    },
    ({ context, id }) => moveToNewHours(context, id)
  ),
  import: endpoint(
    {
      summary: "Preview or import a roster from CSV or xlsx",
      body: rosterImportFileSchema,
      readBody: readImportFile,
      query: rosterImportQuerySchema,
      answer: rosterImportResultSchema,
    },
    ({ context, body, query }) =>
      importRoster(context, body.file, {
        save: query.save,
        choices: { dateOrder: query.dateOrder, ...body.choices },
      })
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
      query: coverageQuerySchema,
      answer: coverageSchema,
    },
    ({ context, query }) => describeCoverage(context, query.wardId)
  ),
  uncovered: endpoint(
    {
      summary: "List the rooms with no reachable holder, by ward",
      answer: uncoveredSchema,
    },
    async ({ context }) => {
      const { wards, shortfalls } = await listUncovered(context);
      return { ...whole(wards), shortfalls };
    }
  ),
};
