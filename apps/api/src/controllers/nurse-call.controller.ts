import {
  nurseCallListQuerySchema,
  completeNurseCallSchema,
  forwardNurseCallSchema,
  listOf,
  nurseCallDetailSchema,
  nurseCallSchema,
  raiseNurseCallSchema,
  tappedSchema,
} from "@nurse-call/models";
import {
  actOnNurseCall,
  completeNurseCall,
  describeNurseCall,
  listNurseCalls,
  raiseNurseCall,
} from "../services/nurse-call/nurse-call.service";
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
      summary: "Raise a call for a patient",
      body: raiseNurseCallSchema,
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
  escalate: plainAction("escalate", "Escalate a call now"),
  decline: plainAction("decline", "Can't attend"),
  keep: plainAction("keep", "Still with it"),
};
