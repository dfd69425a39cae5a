import {
  callListQuerySchema,
  completeCallSchema,
  forwardCallSchema,
  listOf,
  nurseCallDetailSchema,
  nurseCallSchema,
  raiseCallSchema,
  tappedSchema,
} from "@nurse-call/models";
import {
  actOnCall,
  completeCall,
  describeCall,
  listCalls,
  raiseCall,
} from "../services/nurse-call/nurse-call.service";
import { endpoint, whole } from "./endpoint";

const answer = nurseCallSchema;

const plainAction = (type: "escalate" | "decline" | "keep", summary: string) =>
  endpoint({ summary, answer }, ({ context, id }) =>
    actOnCall(context, id, { type })
  );

export const nurseCallController = {
  list: endpoint(
    {
      summary: "List unfinished nurse calls",
      query: callListQuerySchema,
      answer: listOf(answer),
    },
    async ({ context, query }) => whole(await listCalls(context, query.scope))
  ),
  get: endpoint(
    {
      summary: "Read a call with its context and timeline",
      answer: nurseCallDetailSchema,
    },
    ({ context, id }) => describeCall(context, id)
  ),
  raise: endpoint(
    {
      summary: "Raise a call for a patient",
      body: raiseCallSchema,
      answer,
      status: 201,
    },
    ({ context, body }) => raiseCall(context, body)
  ),
  accept: endpoint(
    {
      summary: "Accept a call, or take over an overdue one",
      body: tappedSchema,
      answer,
    },
    ({ context, id, body }) =>
      actOnCall(context, id, { type: "accept" }, body.tappedAt)
  ),
  forward: endpoint(
    {
      summary: "Forward a call, or pass a waiting one on",
      body: forwardCallSchema,
      answer,
    },
    ({ context, id, body }) =>
      actOnCall(context, id, { type: "forward", target: body })
  ),
  complete: endpoint(
    {
      summary: "Complete a call with its outcome",
      body: completeCallSchema,
      answer,
    },
    ({ context, id, body }) => completeCall(context, id, body)
  ),
  escalate: plainAction("escalate", "Escalate a call now"),
  decline: plainAction("decline", "Can't attend"),
  keep: plainAction("keep", "Still with it"),
};
