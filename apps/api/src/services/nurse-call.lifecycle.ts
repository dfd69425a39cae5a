import type { nurseCallSchema } from "@nurse-call/models";
import type { z } from "zod";
import { callStore } from "../repositories/nurse-call.repository";
import { listedFor } from "../rules/nurse-call/audience.rules";
import {
  callDeadlines,
  type CallRecord,
} from "../rules/nurse-call/call-record";
import {
  decideCall,
  type CallEvent,
} from "../rules/nurse-call/nurse-call.rules";
import { found } from "../rules/refusal";
import type { World } from "../rules/roster";
import { union, without } from "../rules/sets";
import { applier } from "./engine/lifecycle";
import { address } from "./engine/ports";
import type { Scope, Tx } from "./engine/transaction";

export function presentCall(
  call: CallRecord,
  { directory }: World
): z.input<typeof nurseCallSchema> {
  return {
    ...call,
    roomCode: directory.get("rooms", call.roomId)?.code ?? null,
    wardName: directory.get("wards", call.wardId)?.name ?? null,
    assigneeName: directory.nameOf(call.assigneeId),
    toRoleName: directory.get("roles", call.toRoleId)?.name ?? null,
    deliveredCount: call.routing.receivedBy.length,
  };
}

function announce(tx: Tx, before: CallRecord, after: CallRecord): void {
  const { world } = tx;
  const request = presentCall(after, world);
  const listed = after.state === "completed" ? [] : listedFor(after, world);
  const watchers = union(
    listedFor(before, world),
    world.directory.supervisorIds,
    after.raisedBy ? [after.raisedBy] : []
  );
  tx.publish(listed, { type: "request.changed", request, listed: true });
  tx.publish(without(watchers, listed), {
    type: "request.changed",
    request,
    listed: false,
  });
  tx.markStale("ward", [
    address.walls(tx.siteId),
    ...(after.roomId ? [address.bedside(after.roomId)] : []),
    ...(after.callPointId ? [after.callPointId] : []),
  ]);
}

export const applyToCall = applier<CallRecord, CallEvent>({
  entityType: "nurse_call",
  alertKind: "request",
  store: callStore,
  decide: decideCall,
  deadlinesOf: callDeadlines,
  payloadOf: (call, world) => ({ request: presentCall(call, world) }),
  announce,
});

export async function requireCall(
  { db, siteId }: Scope,
  id: string
): Promise<CallRecord> {
  return found(await callStore.find(db, siteId, id), "call");
}

export async function changeCall(
  tx: Tx,
  id: string,
  event: CallEvent
): Promise<void> {
  await applyToCall(tx, await requireCall(tx, id), event);
}
