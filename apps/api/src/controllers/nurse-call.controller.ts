import {
  nurseCallListQuerySchema,
  completeNurseCallSchema,
  forwardNurseCallSchema,
  listOf,
  nurseCallDetailSchema,
  nurseCallSchema,
  askForHelpSchema,
  newNurseCallSchema,
  routingPreviewSchema,
  routingQuerySchema,
  tappedSchema,
} from "@nurse-call/models";
import {
  actOnNurseCall,
  askForHelpOn,
  completeNurseCall,
} from "../services/nurse-call/acting.service";
import {
  describeNurseCall,
  listNurseCalls,
  previewRouting,
} from "../services/nurse-call/nurse-call.service";
import { raiseNurseCall } from "../services/nurse-call/raising.service";
import { endpoint, whole } from "./endpoint";

const answer = nurseCallSchema;

const plainAction = (type: "escalate" | "decline" | "keep", summary: string) =>
  endpoint({ summary, answer }, ({ context, id }) =>
    actOnNurseCall(context, id, { type })
  );

export const nurseCallController = {
  list: endpoint(
    {
      summary: "List unfinished nurse calls",
      query: nurseCallListQuerySchema,
      answer: listOf(answer),
    },
    async ({ context, query }) =>
      whole(await listNurseCalls(context, query.scope))
  ),
  get: endpoint(
    {
      summary: "Read a call with its context and timeline",
      answer: nurseCallDetailSchema,
    },
    ({ context, id }) => describeNurseCall(context, id)
  ),
  raise: endpoint(
    {
      summary: "Raise a call for a patient, or call for help",
      body: newNurseCallSchema,
      answer,
      status: 201,
    },
    ({ context, body }) => raiseNurseCall(context, body)
  ),
  accept: endpoint(
    {
      summary: "Accept a call, or take over an overdue one",
      body: tappedSchema,
      answer,
    },
    ({ context, id, body }) =>
      actOnNurseCall(context, id, { type: "accept" }, body.tappedAt)
  ),
  forward: endpoint(
    {
      summary: "Forward a call, or pass a waiting one on",
      body: forwardNurseCallSchema,
      answer,
    },
    ({ context, id, body }) =>
      actOnNurseCall(context, id, { type: "forward", target: body })
  ),
  complete: endpoint(
    {
      summary: "Complete a call with its outcome",
      body: completeNurseCallSchema,
      answer,
    },
    ({ context, id, body }) => completeNurseCall(context, id, body)
  ),
  help: endpoint(
    {
      summary: "Ask for a hand or the emergency team on a call",
      body: askForHelpSchema,
      answer,
    },
    ({ context, id, body }) => askForHelpOn(context, id, body)
  ),
  join: endpoint(
    { summary: "I'm coming", body: tappedSchema, answer },
    ({ context, id, body }) =>
      actOnNurseCall(context, id, { type: "join" }, body.tappedAt)
  ),
  arrive: endpoint(
    { summary: "I'm here", body: tappedSchema, answer },
    ({ context, id, body }) =>
      actOnNurseCall(context, id, { type: "arrive" }, body.tappedAt)
  ),
  preview: endpoint(
    {
      summary: "See who would be told of a call, at each level",
      query: routingQuerySchema,
      answer: routingPreviewSchema,
    },
    ({ context, query }) => previewRouting(context, query)
  ),
  escalate: plainAction("escalate", "Escalate a call now"),
  decline: plainAction("decline", "Can't attend"),
  keep: plainAction("keep", "Still with it"),
};
