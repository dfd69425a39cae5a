import {
  listOf,
  occupantChangeSchema,
  occupantDetailSchema,
  occupantSchema,
  seenStaySchema,
} from "@nurse-call/models";
import {
  changeOccupant,
  describeOccupant,
  discharge,
  listOccupants,
  undoDischarge,
} from "../services/nurse-call/occupant.service";
import { endpoint, whole } from "./endpoint";

const answer = occupantDetailSchema;

export const occupantController = {
  list: endpoint(
    { summary: "List the rooms' occupants", answer: listOf(occupantSchema) },
    async ({ context }) => whole(await listOccupants(context))
  ),
  get: endpoint(
    { summary: "Read a room's occupant", answer },
    ({ context, id }) => describeOccupant(context, id)
  ),
  change: endpoint(
    {
      summary: "Set a room's occupant and risk flags",
      body: occupantChangeSchema,
      answer,
    },
    ({ context, id, body }) => changeOccupant(context, id, body)
  ),
  discharge: endpoint(
    { summary: "Clear a room's occupant", body: seenStaySchema, answer },
    ({ context, id, body }) => discharge(context, id, body)
  ),
  undoDischarge: endpoint(
    {
      summary: "Bring back the occupant who was last discharged",
      body: seenStaySchema,
      answer,
    },
    ({ context, id, body }) => undoDischarge(context, id, body)
  ),
};
