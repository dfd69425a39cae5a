import {
  compareNurseCalls,
  DAY_MS,
  isLeadOrAdmin,
  phrase,
  type CompleteNurseCall,
  type RaiseNurseCall,
  type Room,
} from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import {
  callsInRoomBetween,
  unfinishedNurseCalls,
} from "../../repositories/nurse-call.repository";
import { occupantOf } from "../../repositories/occupant.repository";
import { listedFor } from "../../rules/nurse-call/audience.rules";
import { hasUnseenPress } from "../../rules/nurse-call/bedside.rules";
import {
  unroutedNurseCall,
  type NurseCallOrigin,
  type NurseCallRecord,
} from "../../rules/nurse-call/nurse-call-record";
import { formerHolderNotice } from "../../rules/nurse-call/holder-notice.rules";
import {
  foresee,
  type NurseCallAction,
  type Forerunner,
} from "../../rules/nurse-call/nurse-call.rules";
import {
  isSamePatient,
  maySeePatientOf,
} from "../../rules/nurse-call/patient.rules";
import { stayAt } from "../../rules/nurse-call/occupant.rules";
import {
  forbidden,
  found,
  invalid,
  Refusal,
  refusedField,
} from "../../rules/refusal";
import type { World } from "../../rules/engine/roster";
import { alertRoundsOf, timelineOf } from "../reports/audit.service";
import { notify } from "../engine/alerting";
import {
  read,
  timeOfTap,
  urgently,
  write,
  type Context,
  type Member,
} from "../engine/context";
import type { Scope, Tx } from "../engine/transaction";
import {
  applyToNurseCall,
  presentNurseCall,
  presentNurseCallTo,
  requireNurseCall,
} from "./nurse-call.lifecycle";

const PRIOR_CALLS_MS = DAY_MS;

export type Place = Pick<NurseCallOrigin, "roomId" | "wardId" | "locationText">;
type Patient = Pick<NurseCallOrigin, "stayId" | "patientLabel" | "riskFlags">;

/** Whose call one from this place would have been, at that time. */
export async function patientIn(
  { db, siteId, now }: Scope,
  { roomId }: Pick<Place, "roomId">,
  at = now
): Promise<Patient> {
  return roomId === null
    ? { stayId: null, patientLabel: "", riskFlags: [] }
    : stayAt(await occupantOf(db, siteId, roomId), at);
}

/** The one way in for a call, whoever or whatever raised it. */
export async function openNurseCall(
  tx: Tx,
  intake: Omit<NurseCallOrigin, "id" | "siteId">,
  forerunner: Forerunner = {}
): Promise<string> {
  const call = unroutedNurseCall(
    { ...intake, id: randomUUID(), siteId: tx.siteId },
    forerunner.pressMissedOn?.pressedAgainAt ?? tx.now
  );
  return (await applyToNurseCall(tx, call, { type: "raise", ...forerunner }))
    .id;
}

/** The room that a member means by a typed code, if there is one. It asks when there are several. */
export function roomTypedBy(
  userId: string,
  code: string,
  world: World
): Room | undefined {
  const rooms = world.directory.resolveRoomCode(
    code,
    world.staffing.wardsOf(userId)
  );
  if (rooms.length > 1) {
    throw new Refusal(
      409,
      "ambiguous_room",
      phrase("directory.room_ambiguous", { room: code }),
      { roomIds: rooms.map(({ id }) => id) }
    );
  }
  return rooms[0];
}

function roomToRaiseIn(
  userId: string,
  { roomId, roomCode }: RaiseNurseCall,
  world: World
): Room {
  if (roomId) {
    const room = found(world.directory.get("rooms", roomId), "room");
    if (!room.active)
      throw invalid("roomId", "directory.room_not_in_use", { room: room.code });
    return room;
  }
  const typed = roomCode ?? "";
  const room = roomTypedBy(userId, typed, world);
  if (!room)
    throw refusedField(
      "unknown_room",
      "roomCode",
      phrase("directory.room_unknown", { room: typed })
    );
  return room;
}

function answerWithCall({ caller }: Context) {
  return async (scope: Scope, id: string) =>
    presentNurseCallTo(
      caller.userId,
      await requireNurseCall(scope, id),
      scope.world
    );
}

export function raiseNurseCall(context: Context, input: RaiseNurseCall) {
  const { userId } = context.caller;
  return write(
    urgently(context, input.tappedAt),
    async (tx) => {
      const room = roomToRaiseIn(userId, input, tx.world);
      const { priority, reasonIcon, note = null } = input;
      const place = {
        roomId: room.id,
        wardId: room.wardId,
        locationText: null,
      };
      const patient = await patientIn(
        tx,
        place,
        timeOfTap(context, input.tappedAt)
      );
      return openNurseCall(tx, {
        ...place,
        ...patient,
        patientLabel: input.patientLabel ?? patient.patientLabel,
        priority,
        reasonIcon,
        note,
        raisedBy: userId,
        callPointId: null,
      });
    },
    answerWithCall(context)
  );
}

async function act(tx: Tx, actor: Member, id: string, action: NurseCallAction) {
  const before = await requireNurseCall(tx, id);
  const after = await applyToNurseCall(tx, before, { ...action, actor });
  const notice = formerHolderNotice(before, after, actor.userId, tx.world);
  // Its own subject, since the call's would end it with the call's alerts.
  if (notice) await notify(tx, `holder:${id}`, notice);
  return after;
}

export function actOnNurseCall(
  context: Context,
  id: string,
  action: Exclude<NurseCallAction, { type: "complete" }>,
  tappedAt?: number
) {
  return write(
    urgently(context, tappedAt),
    async (tx) => {
      if (action.type === "forward") {
        const { toUserId, toRoleId } = action.target;
        found(
          tx.world.directory.get("users", toUserId) ??
            tx.world.directory.get("roles", toRoleId),
          "person_or_role"
        );
      }
      await act(tx, context.caller, id, action);
      return id;
    },
    answerWithCall(context)
  );
}

export function completeNurseCall(
  context: Context,
  id: string,
  { outcomeCode, ...seen }: CompleteNurseCall
) {
  return write(
    urgently(context, seen.tappedAt),
    async (tx) => {
      const action = { type: "complete", outcomeCode } as const;
      const call = await act(tx, context.caller, id, action);
      const tappedAt = timeOfTap(context, seen.tappedAt);
      if (hasUnseenPress(call, { ...seen, tappedAt })) {
        // The patient raised it, not whoever completed the last.
        tx.actorId = null;
        await openNurseCall(tx, call, { pressMissedOn: call });
      }
      return id;
    },
    answerWithCall(context)
  );
}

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
