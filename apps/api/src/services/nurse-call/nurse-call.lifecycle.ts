import type { nurseCallSchema } from "@nurse-call/models";
import type { z } from "zod";
import { nurseCallStore } from "../../repositories/nurse-call.repository";
import { listedFor } from "../../rules/nurse-call/audience.rules";
import {
  awaitsHelp,
  nurseCallDeadlines,
  type NurseCallRecord,
} from "../../rules/nurse-call/nurse-call-record";
import {
  decideNurseCall,
  type NurseCallEvent,
} from "../../rules/nurse-call/nurse-call.rules";
import { stayIdOf } from "../../rules/nurse-call/occupant.rules";
import { maySeePatientOf } from "../../rules/nurse-call/patient.rules";
import { found } from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import { union, within, without } from "../../rules/sets";
import type { Context } from "../engine/context";
import { applier } from "../engine/lifecycle";
import { address } from "../engine/ports";
import type { Scope, Tx } from "../engine/transaction";

export function presentNurseCall(
  call: NurseCallRecord,
  { directory }: World
): z.input<typeof nurseCallSchema> {
  const { summons } = call.routing;
  return {
    ...call,
    stayId: stayIdOf(call),
    roomCode: directory.get("rooms", call.roomId)?.code ?? null,
    wardName: directory.get("wards", call.wardId)?.name ?? null,
    assigneeName: directory.nameOf(call.assigneeId),
    toRoleName: directory.get("roles", call.toRoleId)?.name ?? null,
    helpAskedBy: summons ? directory.person(summons.askerId) : null,
    raisedAsHelp: call.routing.raisedAsHelp ?? false,
    awaitsHelp: awaitsHelp(call),
    helpers: summons?.helperIds.map((id) => directory.person(id)) ?? [],
    deliveredCount: call.routing.receivedBy.length,
  };
}

/** A call as one member may see it. */
export function presentNurseCallTo(
  userId: string,
  call: NurseCallRecord,
  world: World
): z.input<typeof nurseCallSchema> {
  const whole = presentNurseCall(call, world);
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

function announce(
  tx: Tx,
  before: NurseCallRecord,
  after: NurseCallRecord
): void {
  const { world } = tx;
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
  // Of these, only those who raised it or asked for help can be off shift without having been told.
  const askers = union(
    [after, before].flatMap(({ routing }) => routing.summons?.askerId ?? []),
    after.raisedBy ? [after.raisedBy] : []
  );
  send(without(watchers, askers), presentNurseCall(after, world));
  for (const id of askers) send([id], presentNurseCallTo(id, after, world));
  tx.markStale("ward", [
    address.walls(tx.siteId),
    ...(after.roomId ? [address.bedside(after.roomId)] : []),
    ...(after.callPointId ? [after.callPointId] : []),
  ]);
}

export const applyToNurseCall = applier<NurseCallRecord, NurseCallEvent>({
  entityType: "nurse_call",
  alertKind: "request",
  store: nurseCallStore,
  decide: decideNurseCall,
  deadlinesOf: nurseCallDeadlines,
  payloadOf: (call, world) => ({ request: presentNurseCall(call, world) }),
  announce,
});

export async function requireNurseCall(
  { db, siteId }: Scope,
  id: string
): Promise<NurseCallRecord> {
  return found(await nurseCallStore.find(db, siteId, id), "call");
}

export async function changeNurseCall(
  tx: Tx,
  id: string,
  event: NurseCallEvent
): Promise<void> {
  await applyToNurseCall(tx, await requireNurseCall(tx, id), event);
}

export function answerWithCall({ caller }: Context) {
  return async (scope: Scope, id: string) =>
    presentNurseCallTo(
      caller.userId,
      await requireNurseCall(scope, id),
      scope.world
    );
}
