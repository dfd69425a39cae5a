import type { voiceCallSchema } from "@nurse-call/models";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import {
  insertVoiceCallLog,
  liveVoiceCalls,
  markVoiceCallMissed,
  voiceCallStore,
} from "../../repositories/voice-call.repository";
import { found } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import { without } from "../../rules/sets";
import {
  decideVoiceCall,
  occupies,
  otherHoldersOf,
  voiceCallDeadlines,
  type VoiceCallChange,
} from "../../rules/voice/ringing.rules";
import type { VoiceCallRecord } from "../../rules/voice/voice-records";
import { nextVersion, record, type Keeping } from "../engine/recording";
import type { Scope, Tx } from "../engine/transaction";

const voiceCalls: Keeping<VoiceCallRecord> = {
  entityType: "voice_call",
  store: voiceCallStore,
  deadlinesOf: voiceCallDeadlines,
};

export function presentVoiceCall(
  call: VoiceCallRecord,
  { directory }: World
): z.input<typeof voiceCallSchema> {
  const { ringingId, answeredBy, routing } = call;
  const { later, earlier } = otherHoldersOf(call);
  const [firstHolderId] = routing.holderIds;
  return {
    ...call,
    callerName: directory.person(call.callerId).displayName,
    answeredByName: directory.nameOf(answeredBy),
    ringing:
      ringingId === null || routing.ringEndsAt === null
        ? null
        : { ...directory.person(ringingId), until: routing.ringEndsAt },
    wasMissed: without(routing.triedIds, [ringingId, answeredBy]).length > 0,
    hasOtherHolder: later.length + earlier.length > 0,
    voicemailTo: firstHolderId ? directory.person(firstHolderId) : null,
  };
}

/** Those who have the call among their recent calls. */
export function peopleOf(call: VoiceCallRecord): string[] {
  return call.version === 0 ? [] : [call.callerId, ...call.routing.triedIds];
}

async function updateRecentCalls(
  { db }: Tx,
  before: VoiceCallRecord,
  after: VoiceCallRecord
): Promise<void> {
  await insertVoiceCallLog(
    db,
    without(peopleOf(after), peopleOf(before)).map((userId) => ({
      userId,
      callId: after.id,
      isUnseenMiss: false,
    }))
  );
  if (before.state === "ringing" && after.state !== "answered" && after.endedAt)
    await markVoiceCallMissed(db, after);
}

function announce(tx: Tx, before: VoiceCallRecord, after: VoiceCallRecord) {
  const call = presentVoiceCall(after, tx.world);
  const { ringingId } = after;
  const rung =
    ringingId === null || ringingId === before.ringingId ? [] : [ringingId];
  tx.publish(without(peopleOf(after), rung), { type: "call.changed", call });
  tx.publish(rung, { type: "call.incoming", call });
}

/** Applies a decision: the record, the recent calls, the audit log, the deadlines and the frames. */
export async function applyToVoiceCall(
  tx: Tx,
  before: VoiceCallRecord,
  change: VoiceCallChange
): Promise<void> {
  const others = (await liveVoiceCalls(tx.db, tx.siteId)).filter(
    ({ id }) => id !== before.id
  );
  const { call, audit } = decideVoiceCall(before, change, {
    ...tx.world,
    isBusy: (userId) => others.some((other) => occupies(other, userId)),
    unreachableSince: (userId) => tx.presence.unreachableSince(userId),
  });
  if (isDeepStrictEqual(call, before)) return;

  const stored = nextVersion(before, call, audit);
  const { after } = stored;
  await record(tx, voiceCalls, stored);
  await updateRecentCalls(tx, before, after);
  if (audit.length > 0) announce(tx, before, after);
}

export async function requireVoiceCall(
  { db, siteId }: Pick<Scope, "db" | "siteId">,
  id: string
): Promise<VoiceCallRecord> {
  return found(await voiceCallStore.find(db, siteId, id), "call");
}

export async function changeVoiceCall(
  tx: Tx,
  id: string,
  change: VoiceCallChange
): Promise<void> {
  await applyToVoiceCall(tx, await requireVoiceCall(tx, id), change);
}
