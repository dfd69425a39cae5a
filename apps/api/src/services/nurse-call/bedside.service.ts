import {
  compareNurseCalls,
  phrase,
  roomCodeKey,
  type BedsideCall,
  type bedsideCallViewSchema,
  type BedsideClear,
} from "@nurse-call/models";
import type { z } from "zod";
import {
  callsClearedUnanswered,
  unfinishedNurseCallsIn,
} from "../../repositories/nurse-call.repository";
import type { Directory } from "../../rules/engine/directory";
import {
  callToCarryOn,
  callToJoin,
  CARRY_ON_WITHIN_MS,
} from "../../rules/nurse-call/bedside.rules";
import type { NurseCallRecord } from "../../rules/nurse-call/nurse-call-record";
import { stayIdOf } from "../../rules/nurse-call/occupant.rules";
import { Refusal } from "../../rules/refusal";
import {
  read,
  urgently,
  write,
  type Context,
  type KeyHolder,
} from "../engine/context";
import type { Scope } from "../engine/transaction";
import { applyToNurseCall, requireNurseCall } from "./nurse-call.lifecycle";
import { openNurseCall, patientIn, type Place } from "./raising.service";

/** Anything that is not exactly one room in use is passed on as the text that came. */
function locate(
  point: KeyHolder,
  sent: Pick<BedsideCall, "roomCode" | "wardId">,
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

/** An unmatched place is known only by its call point and the text that came. */
function isFrom(
  call: NurseCallRecord,
  point: KeyHolder,
  place: Place
): boolean {
  return (
    call.source === "bedside" &&
    call.roomId === place.roomId &&
    (place.roomId !== null ||
      (call.callPointId === point.deviceId &&
        call.wardId === place.wardId &&
        roomCodeKey(call.locationText ?? "") ===
          roomCodeKey(place.locationText ?? "")))
  );
}

/** The unfinished bedside calls from a place, most pressing first. */
async function callsFrom(
  { db, siteId }: Scope,
  point: KeyHolder,
  place: Place
): Promise<NurseCallRecord[]> {
  return (await unfinishedNurseCallsIn(db, siteId, place.roomId))
    .filter((call) => isFrom(call, point, place))
    .sort(compareNurseCalls);
}

function present(
  call: NurseCallRecord,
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
  return present(await requireNurseCall(scope, id), scope);
}

/** A press from any kind of call point. It knows nothing of HTTP, so other adapters can call it. */
export function pressCallPoint(context: Context<KeyHolder>, sent: BedsideCall) {
  const { caller: point } = context;
  return write(
    urgently(context),
    async (tx) => {
      const place = locate(point, sent, tx.world.directory);
      const press = {
        ...place,
        ...(await patientIn(tx, place)),
        priority: sent.priority,
        reasonIcon: sent.reasonIcon,
        note: null,
        raisedBy: null,
        callPointId: point.deviceId,
      };
      const joined = callToJoin(press, await callsFrom(tx, point, place));
      if (joined)
        return (await applyToNurseCall(tx, joined, { type: "press" })).id;

      const since = tx.now - CARRY_ON_WITHIN_MS;
      const cleared = (
        await callsClearedUnanswered(tx.db, point.deviceId, since)
      ).filter((call) => isFrom(call, point, place));
      return openNurseCall(tx, press, {
        carriesOn: callToCarryOn(press, cleared),
      });
    },
    answerWithCall
  );
}

export function clearCallPoint(
  context: Context<KeyHolder>,
  sent: BedsideClear
) {
  const { caller: point } = context;
  return write(
    urgently(context),
    async (tx) => {
      const place = locate(point, sent, tx.world.directory);
      const named = (await callsFrom(tx, point, place)).filter(
        ({ reasonIcon }) => reasonIcon === (sent.reasonIcon ?? reasonIcon)
      );
      // One with no call of its own is the room's reset button.
      const own = named.filter((call) => call.callPointId === point.deviceId);
      const wasShown = (call: NurseCallRecord) =>
        sent.shown?.some(
          ({ id, pressCount }) =>
            id === call.id && pressCount === call.pressCount
        );
      const reset = own.length > 0 ? own : named;
      const calls = sent.shown ? named.filter(wasShown) : reset;
      if (!calls[0])
        throw new Refusal(404, "no_call", phrase("nurse_call.none_to_clear"));
      for (const call of calls)
        await applyToNurseCall(tx, call, { type: "clear" });
      return calls[0].id;
    },
    answerWithCall
  );
}

export async function bedsideStatus(context: Context<KeyHolder>) {
  const { caller: point } = context;
  const scope = await read(context);
  const { directory } = scope.world;
  const place = locate(point, {}, directory);
  const { stayId } = await patientIn(scope, place);
  const calls = (await callsFrom(scope, point, place))
    .filter((call) => stayIdOf(call) === stayId)
    .map((call) => present(call, scope));
  return {
    roomCode: directory.get("rooms", point.roomId)?.code ?? null,
    call: calls[0] ?? null,
    calls,
  };
}
