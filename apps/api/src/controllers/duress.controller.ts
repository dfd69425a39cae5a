import {
  cancelDuressSchema,
  duressDetailSchema,
  duressSchema,
  listOf,
  raiseDuressSchema,
  relocateDuressSchema,
  resolveDuressSchema,
  setWhereaboutsSchema,
  whereaboutsSchema,
} from "@nurse-call/models";
import {
  actOnDuress,
  describeDuress,
  getWhereabouts,
  listDuress,
  raiseDuress,
  relocateDuress,
  setWhereabouts,
} from "../services/duress/duress.service";
import { endpoint, whole } from "./endpoint";

const answer = duressSchema;

export const duressController = {
  list: endpoint(
    {
      summary: "List the site's unfinished duress events",
      answer: listOf(answer),
    },
    async ({ context }) => whole(await listDuress(context))
  ),
  get: endpoint(
    {
      summary: "Read a duress event with its timeline",
      answer: duressDetailSchema,
    },
    ({ context, id }) => describeDuress(context, id)
  ),
  raise: endpoint(
    { summary: "Call for help", body: raiseDuressSchema, answer, status: 201 },
    ({ context, body }) => raiseDuress(context, body)
  ),
  selfTest: endpoint(
    { summary: "Test duress on the caller's own phone", answer, status: 201 },
    ({ context }) => raiseDuress(context, {}, true)
  ),
  respond: endpoint({ summary: "Responding", answer }, ({ context, id }) =>
    actOnDuress(context, id, { type: "respond" })
  ),
  decline: endpoint(
    { summary: "Can't respond, or withdraw", answer },
    ({ context, id }) => actOnDuress(context, id, { type: "decline" })
  ),
  resolve: endpoint(
    { summary: "Resolve a duress event", body: resolveDuressSchema, answer },
    ({ context, id, body: { note = null } }) =>
      actOnDuress(context, id, { type: "resolve", note })
  ),
  cancel: endpoint(
    {
      summary: "Cancel the caller's own duress event",
      body: cancelDuressSchema,
      answer,
    },
    ({ context, id, body: { reason = null } }) =>
      actOnDuress(context, id, { type: "cancel", reason })
  ),
  relocate: endpoint(
    {
      summary: "Correct where the raiser is",
      body: relocateDuressSchema,
      answer,
    },
    ({ context, id, body }) => relocateDuress(context, id, body)
  ),
  getWhereabouts: endpoint(
    { summary: "Read the caller's \"I'm in\" room", answer: whereaboutsSchema },
    ({ context }) => getWhereabouts(context)
  ),
  setWhereabouts: endpoint(
    {
      summary: "Set the caller's \"I'm in\" room",
      body: setWhereaboutsSchema,
      answer: whereaboutsSchema,
    },
    ({ context, body }) => setWhereabouts(context, body)
  ),
};
