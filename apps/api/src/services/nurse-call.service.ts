import { compareCalls, type RaiseCall, type Room } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import {
  callsInRoomBetween,
  unfinishedCalls,
} from "../repositories/nurse-call.repository";
import { findOccupant } from "../repositories/occupant.repository";
import { listedFor } from "../rules/nurse-call/audience.rules";
import {
  unroutedCall,
  type CallOrigin,
  type CallRecord,
} from "../rules/nurse-call/call-record";
import { foresee, type CallAction } from "../rules/nurse-call/nurse-call.rules";
import { mayBeSamePatient } from "../rules/occupant.rules";
import { conflict, forbidden, found, invalid } from "../rules/refusal";
import type { World } from "../rules/roster";
import { alertRoundsOf, timelineOf } from "./audit.service";
import {
  isSupervisor,
  read,
  urgently,
  write,
  type Context,
} from "./engine/context";
import type { Scope, Tx } from "./engine/transaction";
import {
  applyToCall,
  changeCall,
  presentCall,
  requireCall,
} from "./nurse-call.lifecycle";

const PRIOR_CALLS_MS = 24 * 3_600_000;

type Intake = Omit<
  CallOrigin,
  "id" | "siteId" | "stayId" | "riskFlags" | "patientLabel"
> & { patientLabel?: string | null };

/** The one way in for a call, whoever or whatever raised it. */
export async function openCall(tx: Tx, intake: Intake): Promise<string> {
  const occupant =
    intake.roomId === null
      ? undefined
      : await findOccupant(tx.db, intake.roomId);
  const call = unroutedCall(
    {
      ...intake,
      id: randomUUID(),
      siteId: tx.siteId,
      stayId: occupant?.stayId ?? null,
      patientLabel: intake.patientLabel ?? occupant?.patientLabel ?? "",
      riskFlags: occupant?.riskFlags ?? [],
    },
    tx.now
  );
  return (await applyToCall(tx, call, { type: "raise" })).id;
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
    throw conflict(
      "ambiguous_room",
      `More than one ward has a room ${code}. Choose which one.`,
      { roomIds: rooms.map(({ id }) => id) }
    );
  }
  return rooms[0];
}

function roomToRaiseIn(
  userId: string,
  { roomId, roomCode }: RaiseCall,
  world: World
): Room {
  if (roomId) {
    const room = found(world.directory.get("rooms", roomId), "room");
    if (!room.active)
      throw invalid("roomId", `Room ${room.code} is not in use.`);
    return room;
  }
  const room = roomTypedBy(userId, roomCode ?? "", world);
  if (!room)
    throw invalid("roomCode", `There is no room ${roomCode}.`, "unknown_room");
  return room;
}

async function answerWithCall(scope: Scope, id: string) {
  return presentCall(await requireCall(scope, id), scope.world);
}

export function raiseCall(context: Context, input: RaiseCall) {
  const { userId } = context.caller;
  return write(
    urgently(context, input.tappedAt),
    (tx) => {
      const room = roomToRaiseIn(userId, input, tx.world);
      const { priority, reasonIcon, patientLabel, note = null } = input;
      return openCall(tx, {
        priority,
        reasonIcon,
        patientLabel,
        note,
        roomId: room.id,
        wardId: room.wardId,
        locationText: null,
        raisedBy: userId,
        callPointId: null,
      });
    },
    answerWithCall
  );
}

export function actOnCall(
  context: Context,
  id: string,
  action: CallAction,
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
          "person or role"
        );
      }
      await changeCall(tx, id, { ...action, actor: context.caller });
      return id;
    },
    answerWithCall
  );
}

export async function listCalls(context: Context, which: "mine" | "site") {
  const { caller } = context;
  if (which === "site" && !isSupervisor(caller))
    throw forbidden(
      "Only leads and administrators see the whole site's calls."
    );
  const { db, siteId, world } = await read(context);
  const calls = await unfinishedCalls(db, siteId);
  const shown =
    which === "site"
      ? calls
      : calls.filter((call) => listedFor(call, world).includes(caller.userId));
  return shown.sort(compareCalls).map((call) => presentCall(call, world));
}

async function priorCallsOf(
  { db }: Scope,
  call: CallRecord
): Promise<CallRecord[]> {
  if (call.roomId === null) return [];
  const calls = await callsInRoomBetween(
    db,
    call.roomId,
    call.createdAt - PRIOR_CALLS_MS,
    call.createdAt
  );
  return calls.filter(
    (other) =>
      other.id !== call.id &&
      other.stayId === call.stayId &&
      mayBeSamePatient(other.patientLabel, call.patientLabel)
  );
}

export async function describeCall(context: Context, id: string) {
  const scope = await read(context);
  const call = await requireCall(scope, id);
  return {
    ...presentCall(call, scope.world),
    timeline: await timelineOf(scope, id),
    alerts: await alertRoundsOf(scope, id),
    priorCalls: (await priorCallsOf(scope, call)).map((prior) =>
      presentCall(prior, scope.world)
    ),
    next: foresee(call, scope.world),
  };
}
