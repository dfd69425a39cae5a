import {
  isLeadOrAdmin,
  voiceCallSchema,
  type VoiceCallSignal,
  type VoiceCallTarget,
  type HangUpReason,
  type PageQuery,
  type ServerFrame,
} from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import {
  voiceCallLogPage,
  liveVoiceCalls,
} from "../../repositories/voice-call.repository";
import type { Directory } from "../../rules/engine/directory";
import { canBeReached } from "../../rules/shifts/reach.rules";
import { forbidden, found, invalid } from "../../rules/refusal";
import { ownWardOf, ringingOrder } from "../../rules/voice/holders.rules";
import { occupies } from "../../rules/voice/ringing.rules";
import type { VoiceCallRecord } from "../../rules/voice/voice-records";
import { read, write, type Context, type Member } from "../engine/context";
import type { Engine } from "../engine/engine";
import { pageDown } from "../engine/pagination";
import { address } from "../engine/ports";
import type { Scope, Tx } from "../engine/transaction";
import {
  applyToVoiceCall,
  changeVoiceCall,
  peopleOf,
  presentVoiceCall,
  requireVoiceCall,
} from "./voice-call.lifecycle";

const TARGET_LISTS = {
  person: "users",
  role: "roles",
  assignment: "assignments",
} as const;

function nameOfTarget(
  { targetType, targetId }: VoiceCallTarget,
  directory: Directory
): string {
  const target = found(
    directory.get(TARGET_LISTS[targetType], targetId),
    targetType
  );
  const name =
    "displayName" in target
      ? target.displayName
      : "label" in target
        ? target.label
        : target.name;
  if (!target.active)
    throw invalid("targetId", "directory.no_longer_active", { name });
  return name;
}

function newCall(
  tx: Tx,
  caller: Member,
  target: VoiceCallTarget
): VoiceCallRecord {
  const { userId, sessionId } = caller;
  const { world, presence } = tx;
  if (target.targetId === userId)
    throw invalid("targetId", "voice_call.yourself");
  return {
    ...target,
    id: randomUUID(),
    siteId: tx.siteId,
    version: 0,
    wardId: ownWardOf(userId, world),
    callerId: userId,
    targetName: nameOfTarget(target, world.directory),
    state: "ringing",
    ringingId: null,
    answeredBy: null,
    startedAt: tx.now,
    answeredAt: null,
    endedAt: null,
    endReason: null,
    routing: {
      holderIds: ringingOrder(target, userId, world, (id) =>
        canBeReached(presence, id)
      ),
      triedIds: [],
      declinedIds: [],
      ringEndsAt: null,
      ends: [{ userId, sessionId, heardAt: tx.now }],
    },
  };
}

async function answerWithCall(scope: Scope, id: string) {
  return presentVoiceCall(await requireVoiceCall(scope, id), scope.world);
}

/** A person is in one call at a time, so placing one puts down whatever they were in. */
export function placeVoiceCall(context: Context, target: VoiceCallTarget) {
  const actor = context.caller;
  return write(
    context,
    async (tx) => {
      const call = newCall(tx, actor, target);
      for (const earlier of await liveVoiceCalls(tx.db, tx.siteId)) {
        if (occupies(earlier, actor.userId))
          await applyToVoiceCall(tx, earlier, {
            type: "hangUp",
            actor,
            reason: "hung_up",
          });
      }
      await applyToVoiceCall(tx, call, { type: "place" });
      return call.id;
    },
    answerWithCall
  );
}

export function actOnVoiceCall(
  context: Context,
  id: string,
  action:
    | { type: "answer" | "decline" | "tryNext" }
    | { type: "hangUp"; reason: HangUpReason }
) {
  return write(
    context,
    async (tx) => {
      await changeVoiceCall(tx, id, { ...action, actor: context.caller });
      return id;
    },
    answerWithCall
  );
}

export async function describeVoiceCall(context: Context, id: string) {
  const { caller } = context;
  const scope = await read(context);
  const call = await requireVoiceCall(scope, id);
  if (!isLeadOrAdmin(caller) && !peopleOf(call).includes(caller.userId))
    throw forbidden("voice_call.not_a_party");
  return presentVoiceCall(call, scope.world);
}

export async function listVoiceCalls(context: Context, query: PageQuery) {
  const { db, world } = await read(context);
  return pageDown(query, {
    load: (before, limit) =>
      voiceCallLogPage(db, context.caller.userId, before, limit),
    numberOf: ({ position }) => position,
    present: (call) => presentVoiceCall(call, world),
  });
}

/** For a phone that has just connected. */
export async function voiceCallsRingingFor(
  engine: Engine,
  { siteId, userId }: Member
): Promise<ServerFrame[]> {
  const live = await liveVoiceCalls(engine.db, siteId);
  const call = live.find(({ ringingId }) => ringingId === userId);
  if (!call) return [];
  const { world } = await engine.read(siteId);
  return [
    {
      type: "call.incoming",
      call: voiceCallSchema.parse(presentVoiceCall(call, world)),
    },
  ];
}

/** The device at the other end, or undefined once the call is over. */
async function otherEndOf(
  { db }: Engine,
  { siteId, sessionId }: Member,
  callId: string
) {
  const { routing, endedAt } = await requireVoiceCall({ db, siteId }, callId);
  if (!routing.ends.some((end) => end.sessionId === sessionId))
    throw forbidden("voice_call.other_device");
  return endedAt === null
    ? routing.ends.find((end) => end.sessionId !== sessionId)
    : undefined;
}

export async function relaySignal(
  engine: Engine,
  sender: Member,
  { callId, signal }: { callId: string; signal: VoiceCallSignal }
): Promise<void> {
  const other = await otherEndOf(engine, sender, callId);
  if (other)
    await engine.send([address.session(other.sessionId)], {
      type: "call.signal",
      callId,
      signal,
    });
}

export async function keepVoiceCallAlive(
  engine: Engine,
  actor: Member,
  callId: string
): Promise<void> {
  if (await otherEndOf(engine, actor, callId))
    await engine.transact(actor.siteId, (tx) =>
      changeVoiceCall(tx, callId, { type: "alive", actor })
    );
}
