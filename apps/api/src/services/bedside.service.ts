import {
  compareCalls,
  roomCodeKey,
  type BedsideCall,
  type bedsideCallViewSchema,
  type BedsidePlace,
} from "@nurse-call/models";
import type { z } from "zod";
import { unfinishedCallsIn } from "../repositories/nurse-call.repository";
import type { Directory } from "../rules/directory";
import type { CallRecord } from "../rules/nurse-call/call-record";
import { Refusal } from "../rules/refusal";
import {
  read,
  urgently,
  write,
  type Context,
  type KeyHolder,
} from "./engine/context";
import type { Scope } from "./engine/transaction";
import { applyToCall, requireCall } from "./nurse-call.lifecycle";
import { openCall } from "./nurse-call.service";

type Place = Pick<CallRecord, "roomId" | "wardId" | "locationText">;

/** Anything that is not exactly one room in use is passed on as the text that came. */
function locate(
  point: KeyHolder,
  sent: BedsidePlace,
  directory: Directory
): Place {
  const own = directory.get("rooms", point.roomId);
  if (own) {
    return own.active
      ? { roomId: own.id, wardId: own.wardId, locationText: null }
      : { roomId: null, wardId: own.wardId, locationText: own.code };
  }
  const code = sent.roomCode ?? "";
  const [room, ...others] = directory
    .resolveRoomCode(code, [])
    .filter(({ wardId }) => !sent.wardId || wardId === sent.wardId);
  if (room && others.length === 0)
    return { roomId: room.id, wardId: room.wardId, locationText: null };
  return {
    roomId: null,
    wardId: directory.get("wards", sent.wardId)?.id ?? null,
    locationText: code || point.label,
  };
}

/** The unfinished bedside calls from a place, this call point's own first. */
async function callsFrom(
  { db, siteId }: Scope,
  point: KeyHolder,
  place: Place
): Promise<CallRecord[]> {
  const isOwn = (call: CallRecord) => call.callPointId === point.deviceId;
  const isHere = (call: CallRecord) =>
    place.roomId !== null ||
    (isOwn(call) &&
      call.wardId === place.wardId &&
      roomCodeKey(call.locationText ?? "") ===
        roomCodeKey(place.locationText ?? ""));
  return (await unfinishedCallsIn(db, siteId, place.roomId))
    .filter((call) => call.source === "bedside" && isHere(call))
    .sort((a, b) => Number(isOwn(b)) - Number(isOwn(a)) || compareCalls(a, b));
}

function present(
  call: CallRecord,
  { world }: Scope
): z.input<typeof bedsideCallViewSchema> {
  return {
    ...call,
    deliveredCount: call.routing.receivedBy.length,
    attendingName:
      call.state === "accepted"
        ? world.directory.nameOf(call.assigneeId)
        : null,
  };
}

async function answerWithCall(scope: Scope, id: string) {
  return present(await requireCall(scope, id), scope);
}

/** A press from any kind of call point. It knows nothing of HTTP, so other adapters can call it. */
export function pressCallPoint(
  context: Context<KeyHolder>,
  press: BedsideCall
) {
  const { caller: point } = context;
  const { priority, reasonIcon } = press;
  return write(
    urgently(context),
    async (tx) => {
      const place = locate(point, press, tx.world.directory);
      const [call] = await callsFrom(tx, point, place);
      if (call?.callPointId === point.deviceId)
        return (
          await applyToCall(tx, call, { type: "press", priority, reasonIcon })
        ).id;
      return openCall(tx, {
        ...place,
        priority,
        reasonIcon,
        note: null,
        raisedBy: null,
        callPointId: point.deviceId,
      });
    },
    answerWithCall
  );
}

export function clearCallPoint(
  context: Context<KeyHolder>,
  sent: BedsidePlace
) {
  const { caller: point } = context;
  return write(
    urgently(context),
    async (tx) => {
      const [call] = await callsFrom(
        tx,
        point,
        locate(point, sent, tx.world.directory)
      );
      if (!call)
        throw new Refusal(404, "no_call", "There is no call to clear.");
      return (await applyToCall(tx, call, { type: "clear" })).id;
    },
    answerWithCall
  );
}

export async function bedsideStatus(context: Context<KeyHolder>) {
  const { caller: point } = context;
  const scope = await read(context);
  const { directory } = scope.world;
  const [call] = await callsFrom(scope, point, locate(point, {}, directory));
  return {
    roomCode: directory.get("rooms", point.roomId)?.code ?? null,
    call: call ? present(call, scope) : null,
  };
}
