import {
  formatRoomRange,
  phrase,
  PRIORITY_OF_HELP,
  type NewNurseCall,
  type RaiseNurseCall,
  type Room,
} from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { occupantOf } from "../../repositories/occupant.repository";
import { likelyLocation } from "../../rules/duress/location.rules";
import type { World } from "../../rules/engine/roster";
import {
  unroutedNurseCall,
  type NurseCallOrigin,
} from "../../rules/nurse-call/nurse-call-record";
import type { Raising } from "../../rules/nurse-call/nurse-call.rules";
import { stayAt } from "../../rules/nurse-call/occupant.rules";
import { found, invalid, Refusal, refusedField } from "../../rules/refusal";
import { locate } from "../duress/duress.service";
import { timeOfTap, urgently, write, type Context } from "../engine/context";
import type { Scope, Tx } from "../engine/transaction";
import { unavailableFor } from "./availability.service";
import { answerWithCall, applyToNurseCall } from "./nurse-call.lifecycle";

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
  raising: Raising = {}
): Promise<string> {
  const call = unroutedNurseCall(
    { ...intake, id: randomUUID(), siteId: tx.siteId },
    raising.pressMissedOn?.pressedAgainAt ?? tx.now
  );
  const help = raising.help?.kind ?? null;
  const unavailable = await unavailableFor(tx, { ...call, help });
  const event = { type: "raise", ...raising, unavailable } as const;
  return (await applyToNurseCall(tx, call, event)).id;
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

function placeOf({ id, wardId }: Room): Place {
  return { roomId: id, wardId, locationText: null };
}

/** A call for help is never refused for its room. With none, it goes out from where its asker probably is. */
async function placeToHelp(
  tx: Tx,
  userId: string,
  { roomId, roomCode }: NewNurseCall
): Promise<Place> {
  const { directory, staffing } = tx.world;
  const typed = directory.resolveRoomCode(
    roomCode ?? "",
    staffing.wardsOf(userId)
  );
  const location = await locate(
    tx,
    userId,
    typed.length === 1
      ? { roomId: typed[0]?.id }
      : { roomId, locationText: roomId ? null : roomCode }
  );
  // A call shows its room as a fact, so one that she has left will not do.
  const { wardId, locationParts, ...known } =
    location.locationKind === "last_in_room"
      ? likelyLocation(userId, null, tx.world)
      : location;
  const room = directory.get("rooms", known.roomId);
  if (room) return placeOf(room);
  // Names and codes alone, so that it reads in any language.
  const { wards = [], text } = locationParts ?? {};
  const areas = wards.map(({ wardName, roomCodes }) =>
    `${wardName} ${formatRoomRange(roomCodes)}`.trim()
  );
  return { roomId: null, wardId, locationText: text ?? areas.join("; ") };
}

export function raiseNurseCall(context: Context, input: NewNurseCall) {
  const { userId } = context.caller;
  return write(
    urgently(context, input.tappedAt),
    async (tx) => {
      const place = input.help
        ? await placeToHelp(tx, userId, input)
        : placeOf(roomToRaiseIn(userId, input, tx.world));
      const tappedAt = timeOfTap(context, input.tappedAt);
      const patient = await patientIn(tx, place, tappedAt);
      const intake = {
        ...place,
        ...patient,
        patientLabel: input.patientLabel ?? patient.patientLabel,
        priority: input.help
          ? (input.priority ?? PRIORITY_OF_HELP[input.help])
          : input.priority,
        reasonIcon: input.reasonIcon ?? "other",
        note: input.note ?? null,
        raisedBy: userId,
        callPointId: null,
      };
      const help = input.help
        ? { kind: input.help, askerId: userId }
        : undefined;
      return openNurseCall(tx, intake, { help });
    },
    answerWithCall(context)
  );
}
