import type {
  NewVoicemail,
  PageQuery,
  voicemailSchema,
} from "@nurse-call/models";
import { fileTypeFromBuffer } from "file-type/core";
import { randomUUID } from "node:crypto";
import type { z } from "zod";
import {
  lastInboxPosition,
  inboxPage,
  insertAudio,
  readAudio,
  voicemailStore,
} from "../../repositories/voicemail.repository";
import { conflict, forbidden, found, invalid } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import type { VoicemailRecord } from "../../rules/voice/voice-records";
import { read, write, type Context } from "../engine/context";
import { pageDown } from "../engine/pagination";
import type { Scope } from "../engine/transaction";
import { applyToVoiceCall, requireVoiceCall } from "./voice-call.lifecycle";

type Format = VoicemailRecord["format"];

// Android and Safari label their audio as plain MP4.
const FORMATS: Record<string, Format> = {
  m4a: "m4a",
  mp4: "m4a",
  webm: "webm",
};
const MEDIA_TYPES = { m4a: "audio/mp4", webm: "audio/webm" };

function present(
  voicemail: VoicemailRecord,
  { directory }: World
): z.input<typeof voicemailSchema> {
  return {
    ...voicemail,
    fromName: directory.person(voicemail.fromUserId).displayName,
    // iOS picks its decoder by the extension.
    audioRef: `/voicemail/${voicemail.id}/audio.${voicemail.format}`,
  };
}

async function requireVoicemail({ db, siteId }: Scope, id: string) {
  return found(await voicemailStore.find(db, siteId, id), "voicemail");
}

async function answerWithVoicemail(scope: Scope, id: string) {
  return present(await requireVoicemail(scope, id), scope.world);
}

export async function leaveVoicemail(
  context: Context,
  { callRecordId, durationSec, audio }: NewVoicemail
) {
  const format = FORMATS[(await fileTypeFromBuffer(audio))?.ext ?? ""];
  if (!format) throw invalid("audio", "voicemail.wrong_format");

  return write(
    context,
    async (tx) => {
      const call = await requireVoiceCall(tx, callRecordId);
      if (call.callerId !== context.caller.userId)
        throw forbidden("voicemail.only_caller");
      const [toUserId] = call.routing.holderIds;
      if (!toUserId || !tx.world.directory.getActive("users", toUserId))
        throw conflict("no_holder", "voicemail.no_recipient");
      await applyToVoiceCall(tx, call, { type: "leaveVoicemail" });

      const voicemail: VoicemailRecord = {
        id: randomUUID(),
        siteId: tx.siteId,
        wardId: call.wardId,
        callRecordId,
        fromUserId: call.callerId,
        toUserId,
        position: (await lastInboxPosition(tx.db, toUserId)) + 1,
        format,
        durationSec,
        played: false,
        playedAt: null,
        createdAt: tx.now,
      };
      await voicemailStore.insert(tx.db, voicemail);
      await insertAudio(tx.db, voicemail.id, audio);
      tx.audit("voicemail", voicemail.id, "left", { toUserId, durationSec });
      tx.publish([toUserId], {
        type: "voicemail.new",
        voicemail: present(voicemail, tx.world),
      });
      return voicemail.id;
    },
    answerWithVoicemail
  );
}

export async function listVoicemail(context: Context, query: PageQuery) {
  const { db, world } = await read(context);
  return pageDown(query, {
    load: (before, limit) =>
      inboxPage(db, context.caller.userId, before, limit),
    numberOf: ({ position }) => position,
    present: (voicemail) => present(voicemail, world),
  });
}

export function markPlayed(context: Context, id: string) {
  const { userId } = context.caller;
  return write(
    context,
    async (tx) => {
      const voicemail = await requireVoicemail(tx, id);
      if (voicemail.toUserId !== userId)
        throw forbidden("voicemail.not_in_inbox");
      if (voicemail.played) return id;
      await voicemailStore.update(tx.db, voicemail, {
        ...voicemail,
        played: true,
        playedAt: tx.now,
      });
      tx.audit("voicemail", id, "played");
      tx.markStale("talk", [userId]);
      return id;
    },
    answerWithVoicemail
  );
}

export async function voicemailAudio(context: Context, id: string) {
  const scope = await read(context);
  const { fromUserId, toUserId, format } = await requireVoicemail(scope, id);
  if (![fromUserId, toUserId].includes(context.caller.userId))
    throw forbidden("voicemail.private");
  return {
    mediaType: MEDIA_TYPES[format],
    bytes: await readAudio(scope.db, id),
  };
}
