import type { Occupant, OccupantChange } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import {
  allOccupants,
  findOccupant,
  saveOccupant,
} from "../repositories/occupant.repository";
import { mayBeSamePatient } from "../rules/occupant.rules";
import { found } from "../rules/refusal";
import { union } from "../rules/sets";
import { write, type Context } from "./engine/context";
import { address } from "./engine/ports";
import type { Scope, Tx } from "./engine/transaction";

const vacant = (roomId: string): Occupant => ({
  roomId,
  patientLabel: "",
  riskFlags: [],
});

async function answerWithOccupant(
  { db }: Scope,
  roomId: string
): Promise<Occupant> {
  return (await findOccupant(db, roomId)) ?? vacant(roomId);
}

async function record(
  tx: Tx,
  occupant: Occupant,
  stayId: string,
  action: string
): Promise<string> {
  const { roomId, patientLabel, riskFlags } = occupant;
  found(tx.world.directory.get("rooms", roomId), "room");
  await saveOccupant(tx.db, { ...occupant, siteId: tx.siteId, stayId });
  tx.audit("room", roomId, action, { patientLabel, riskFlags });
  tx.markStale("directory", [address.staff(tx.siteId)]);
  return roomId;
}

export async function listOccupants({
  engine,
  caller,
}: Context): Promise<Occupant[]> {
  const occupants = await allOccupants(engine.db, caller.siteId);
  return occupants.filter(
    ({ patientLabel, riskFlags }) => patientLabel !== "" || riskFlags.length > 0
  );
}

export function changeOccupant(
  context: Context,
  roomId: string,
  change: OccupantChange
) {
  return write(
    context,
    async (tx) => {
      const current = await findOccupant(tx.db, roomId);
      const before = current ?? vacant(roomId);
      const patientLabel =
        change.patientLabel === undefined
          ? before.patientLabel
          : (change.patientLabel ?? "");
      const riskFlags = union(change.riskFlags ?? before.riskFlags);
      // Another name, or none, starts another stay, in case the discharge was forgotten.
      const isSameStay =
        mayBeSamePatient(before.patientLabel, patientLabel) &&
        (patientLabel !== "" || before.patientLabel === "");
      const stayId = current && isSameStay ? current.stayId : randomUUID();
      return record(
        tx,
        { roomId, patientLabel, riskFlags },
        stayId,
        "occupant_changed"
      );
    },
    answerWithOccupant
  );
}

export function discharge(context: Context, roomId: string) {
  return write(
    context,
    (tx) => record(tx, vacant(roomId), randomUUID(), "discharged"),
    answerWithOccupant
  );
}
