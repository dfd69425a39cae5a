import {
  compareNurseCalls,
  DAY_MS,
  isLeadOrAdmin,
  type RoutingQuery,
} from "@nurse-call/models";
import {
  callsInRoomBetween,
  unfinishedNurseCalls,
} from "../../repositories/nurse-call.repository";
import { listedFor } from "../../rules/nurse-call/audience.rules";
import { foresee, rehearse } from "../../rules/nurse-call/foresight.rules";
import {
  unroutedNurseCall,
  type NurseCallRecord,
} from "../../rules/nurse-call/nurse-call-record";
import {
  isSamePatient,
  maySeePatientOf,
} from "../../rules/nurse-call/patient.rules";
import { forbidden, found } from "../../rules/refusal";
import { read, type Context } from "../engine/context";
import type { Scope } from "../engine/transaction";
import { alertRoundsOf, timelineOf } from "../reports/audit.service";
import { unavailableFor } from "./availability.service";
import {
  presentNurseCall,
  presentNurseCallTo,
  requireNurseCall,
} from "./nurse-call.lifecycle";
import { patientIn } from "./raising.service";

const PRIOR_CALLS_MS = DAY_MS;

export async function listNurseCalls(context: Context, which: "mine" | "site") {
  const { caller } = context;
  if (which === "site" && !isLeadOrAdmin(caller))
    throw forbidden("access.site_calls");
  const { db, siteId, world } = await read(context);
  const calls = await unfinishedNurseCalls(db, siteId);
  const shown =
    which === "site"
      ? calls
      : calls.filter((call) => listedFor(call, world).includes(caller.userId));
  return shown
    .sort(compareNurseCalls)
    .map((call) => presentNurseCallTo(caller.userId, call, world));
}

async function priorCallsOf(
  scope: Scope,
  call: NurseCallRecord
): Promise<NurseCallRecord[]> {
  if (call.roomId === null) return [];
  const calls = await callsInRoomBetween(
    scope.db,
    call.roomId,
    call.createdAt - PRIOR_CALLS_MS,
    call.createdAt
  );
  const { patientLabel } = await patientIn(scope, call, call.createdAt);
  return calls.filter(
    (other) => other.id !== call.id && isSamePatient(call, other, patientLabel)
  );
}

export async function describeNurseCall(context: Context, id: string) {
  const scope = await read(context);
  const call = await requireNurseCall(scope, id);
  const { userId } = context.caller;
  const priorCalls = maySeePatientOf(call, userId, scope.world)
    ? await priorCallsOf(scope, call)
    : [];
  return {
    ...presentNurseCallTo(userId, call, scope.world),
    timeline: await timelineOf(scope, id),
    alerts: await alertRoundsOf(scope, id),
    priorCalls: priorCalls.map((prior) => presentNurseCall(prior, scope.world)),
    next: foresee(call, scope.world),
  };
}

export async function previewRouting(context: Context, query: RoutingQuery) {
  const scope = await read(context);
  const { siteId, world, now } = scope;
  const { wardId } = found(world.directory.get("rooms", query.roomId), "room");
  const call = unroutedNurseCall(
    {
      ...query,
      ...(await patientIn(scope, query)),
      id: "",
      siteId,
      wardId,
      locationText: null,
      note: null,
      raisedBy: null,
      callPointId: null,
    },
    now
  );
  const unavailable = await unavailableFor(scope, call);
  return rehearse(call, { type: "raise", unavailable }, world);
}
