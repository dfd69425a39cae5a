import {
  voiceCallTargetSchema,
  contactsSchema,
  hangUpSchema,
  iceServerSchema,
  listOf,
  pageQuerySchema,
  unreadSchema,
  voiceCallSchema,
} from "@nurse-call/models";
import {
  countUnread,
  listContacts,
  seeMissedVoiceCalls,
} from "../services/voice/contact.service";
import {
  actOnVoiceCall,
  describeVoiceCall,
  listVoiceCalls,
  placeVoiceCall,
} from "../services/voice/voice-call.service";
import { endpoint, whole } from "./endpoint";

const answer = voiceCallSchema;

export const voiceCallController = {
  contacts: endpoint(
    {
      summary: "List the people, roles and assignments that can be called",
      answer: contactsSchema,
    },
    ({ context }) => listContacts(context)
  ),
  unread: endpoint(
    {
      summary: "Count new missed calls, voicemail and messages",
      answer: unreadSchema,
    },
    ({ context }) => countUnread(context)
  ),
  iceServers: endpoint(
    {
      summary: "Read the site's TURN server, if it has one",
      answer: listOf(iceServerSchema),
    },
    ({ http }) => whole(http.env.iceServers)
  ),
  list: endpoint(
    {
      summary: "List the caller's recent calls, newest first",
      query: pageQuerySchema,
      answer: listOf(answer),
    },
    ({ context, query }) => listVoiceCalls(context, query)
  ),
  seen: endpoint(
    { summary: "Mark the caller's missed calls as seen", answer: unreadSchema },
    ({ context }) => seeMissedVoiceCalls(context)
  ),
  place: endpoint(
    {
      summary: "Call a person, a role or an assignment",
      body: voiceCallTargetSchema,
      answer,
      status: 201,
    },
    ({ context, body }) => placeVoiceCall(context, body)
  ),
  get: endpoint(
    { summary: "Read a call's record", answer },
    ({ context, id }) => describeVoiceCall(context, id)
  ),
  answer: endpoint({ summary: "Answer a call", answer }, ({ context, id }) =>
    actOnVoiceCall(context, id, { type: "answer" })
  ),
  decline: endpoint({ summary: "Decline a call", answer }, ({ context, id }) =>
    actOnVoiceCall(context, id, { type: "decline" })
  ),
  tryNext: endpoint(
    { summary: "Ring the next holder now", answer },
    ({ context, id }) => actOnVoiceCall(context, id, { type: "tryNext" })
  ),
  hangUp: endpoint(
    { summary: "End a call", body: hangUpSchema, answer },
    ({ context, id, body }) =>
      actOnVoiceCall(context, id, { type: "hangUp", ...body })
  ),
};
