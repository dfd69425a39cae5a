import {
  adjustShiftSchema,
  extendShiftSchema,
  listedShiftSchema,
  listOf,
  shiftAssignmentSchema,
  startShiftSchema,
  takeBreakSchema,
} from "@nurse-call/models";
import { z } from "zod";
import {
  changeShiftAssignment,
  listShiftAssignments,
} from "../services/shifts/shift-assignment.service";
import { startShift } from "../services/shifts/shift-start.service";
import { endpoint, whole } from "./endpoint";

const answer = shiftAssignmentSchema;
const listQuerySchema = z.object({
  scope: z.enum(["on_shift", "mine"]).default("on_shift"),
});

export const shiftAssignmentController = {
  list: endpoint(
    {
      summary: "List who is on shift, or the caller's own shifts",
      query: listQuerySchema,
      answer: listOf(listedShiftSchema),
    },
    async ({ context, query }) =>
      whole(await listShiftAssignments(context, query.scope))
  ),
  start: endpoint(
    {
      summary: "Start, confirm or roster a shift",
      body: startShiftSchema,
      answer,
      status: 201,
    },
    ({ context, body }) => startShift(context, body)
  ),
  adjust: endpoint(
    {
      summary: "Change one person's rooms, roles or times",
      body: adjustShiftSchema,
      answer,
    },
    ({ context, id, body }) =>
      changeShiftAssignment(context, id, { type: "adjust", changes: body })
  ),
  end: endpoint({ summary: "End a shift", answer }, ({ context, id }) =>
    changeShiftAssignment(context, id, { type: "end", why: "ended" })
  ),
  extend: endpoint(
    { summary: "Extend a shift", body: extendShiftSchema, answer },
    ({ context, id, body }) =>
      changeShiftAssignment(context, id, {
        type: "extend",
        endsAt: body.endsAt,
      })
  ),
  shorten: endpoint(
    { summary: "Bring a shift's end forward", body: extendShiftSchema, answer },
    ({ context, id, body: { endsAt } }) =>
      changeShiftAssignment(context, id, { type: "shorten", endsAt })
  ),
  takeBreak: endpoint(
    { summary: "Take a break", body: takeBreakSchema, answer },
    ({ context, id, body: { minutes, coverUserId = null } }) =>
      changeShiftAssignment(context, id, {
        type: "break",
        minutes,
        coverUserId,
      })
  ),
  resume: endpoint({ summary: "End a break", answer }, ({ context, id }) =>
    changeShiftAssignment(context, id, { type: "resume" })
  ),
};
