import type { nurseCallSchema } from "@nurse-call/models";
import type { z } from "zod";
import { callStore } from "../../repositories/nurse-call.repository";
import { listedFor } from "../../rules/nurse-call/audience.rules";
import {
  callDeadlines,
  type CallRecord,
} from "../../rules/nurse-call/nurse-call-record";
import {
  decideCall,
  type CallEvent,
} from "../../rules/nurse-call/nurse-call.rules";
import { maySeePatientOf } from "../../rules/nurse-call/patient.rules";
import { found } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import { union, within, without } from "../../rules/sets";
import { applier } from "../engine/lifecycle";
import { address } from "../engine/ports";
import type { Scope, Tx } from "../engine/transaction";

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

/** A call as one member may see it. */
export function presentCallTo(
  userId: string,
  call: CallRecord,
  world: World
): z.input<typeof nurseCallSchema> {
  const whole = presentCall(call, world);
  if (maySeePatientOf(call, userId, world)) return whole;
  const note = call.raisedBy === userId ? call.note : null;
  return {
    ...whole,
    note,
    patientLabel: "",
    riskFlags: [],
    patientHidden: true,
  };
}

function announce(tx: Tx, before: CallRecord, after: CallRecord): void {
  const { world } = tx;
  const { raisedBy } = after;
  const listedIds = after.state === "completed" ? [] : listedFor(after, world);
  const send = (to: string[], request: z.input<typeof nurseCallSchema>) => {
    const type = "request.changed";
    tx.publish(within(to, listedIds), { type, request, listed: true });
    tx.publish(without(to, listedIds), { type, request, listed: false });
  };
  const watchers = union(
    listedIds,
    listedFor(before, world),
    world.directory.supervisorIds
  );
  // Of these, only its raiser can be off shift without having been told of it.
  send(without(watchers, [raisedBy]), presentCall(after, world));
  if (raisedBy) send([raisedBy], presentCallTo(raisedBy, after, world));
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
