import {
  listOf,
  newVoicemailSchema,
  pageQuerySchema,
  VOICEMAIL_MAX_BYTES,
  voicemailSchema,
} from "@nurse-call/models";
import parseRange from "range-parser";
import { invalid } from "../rules/refusal";
import {
  leaveVoicemail,
  listVoicemail,
  markPlayed,
  voicemailAudio,
} from "../services/voice/voicemail.service";
import { endpoint } from "./endpoint";
import type { Http } from "./http";
import { limitBody } from "./request-body";

const UNSATISFIABLE = -1;

async function readUpload(http: Http): Promise<unknown> {
  await limitBody(http, VOICEMAIL_MAX_BYTES);
  const form = await http.req.formData().catch(() => {
    throw invalid("audio", "voicemail.not_multipart");
  });
  const audio = form.get("audio");
  return {
    ...Object.fromEntries(form),
    audio:
      audio instanceof Blob ? new Uint8Array(await audio.arrayBuffer()) : null,
  };
}

/** A `Range` that cannot be read, or that asks for several parts, gets the whole clip. */
function sendInRange(http: Http, bytes: Buffer, mediaType: string): Response {
  const size = bytes.length;
  const ranges = parseRange(size, http.req.header("Range") ?? "");
  if (ranges === UNSATISFIABLE) {
    const message = "That range is outside the recording.";
    return http.json({ error: { code: "bad_range", message } }, 416, {
      "Content-Range": `bytes */${size}`,
    });
  }
  const range =
    Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1
      ? ranges[0]
      : undefined;
  const headers = {
    "Content-Type": mediaType,
    "Accept-Ranges": "bytes",
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
  };
  if (!range) return http.body(new Uint8Array(bytes), 200, headers);
  const { start, end } = range;
  return http.body(new Uint8Array(bytes.subarray(start, end + 1)), 206, {
    ...headers,
    "Content-Range": `bytes ${start}-${end}/${size}`,
  });
}

export const voicemailController = {
  leave: endpoint(
    {
      summary: "Leave a voicemail for a call's first holder",
      body: newVoicemailSchema,
      readBody: readUpload,
      answer: voicemailSchema,
      status: 201,
    },
    ({ context, body }) => leaveVoicemail(context, body)
  ),
  list: endpoint(
    {
      summary: "List the caller's voicemail, newest first",
      query: pageQuerySchema,
      answer: listOf(voicemailSchema),
    },
    ({ context, query }) => listVoicemail(context, query)
  ),
  played: endpoint(
    { summary: "Mark a voicemail as played", answer: voicemailSchema },
    ({ context, id }) => markPlayed(context, id)
  ),
  audio: endpoint(
    { summary: "Fetch a voicemail's audio, whole or by Range" },
    async ({ context, id, http }) => {
      const { bytes, mediaType } = await voicemailAudio(context, id);
      return sendInRange(http, bytes, mediaType);
    }
  ),
};
