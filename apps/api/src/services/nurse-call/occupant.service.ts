import {
  phrase,
  type Occupant,
  type OccupantChange,
  type occupantDetailSchema,
  type SeenStay,
} from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import type { z } from "zod";
import { unfinishedNurseCallsIn } from "../../repositories/nurse-call.repository";
import {
  allOccupants,
  occupantOf,
  saveOccupant,
} from "../../repositories/occupant.repository";
import type { NurseCallRecord } from "../../rules/nurse-call/nurse-call-record";
import {
  discharged,
  edited,
  isBlank,
  maySeePatients,
  readmitted,
  stayIdOf,
  stayOf,
  undoable,
  type OccupantRecord,
} from "../../rules/nurse-call/occupant.rules";
import { conflict, found, Refusal } from "../../rules/refusal";
import { read, write, type Context } from "../engine/context";
import { address } from "../engine/ports";
import type { Scope, Tx } from "../engine/transaction";
import { applyToNurseCall } from "./nurse-call.lifecycle";

function requireAccess({ caller }: Context, { world }: Scope): void {
  if (!maySeePatients(caller.userId, world))
    throw new Refusal(403, "off_shift", phrase("occupant.off_shift"));
}

function requireOccupant(context: Context, scope: Scope, roomId: string) {
  found(scope.world.directory.get("rooms", roomId), "room");
  requireAccess(context, scope);
  return occupantOf(scope.db, scope.siteId, roomId);
}

async function unfinishedCallsOf(
  { db, siteId }: Scope,
  { roomId, stayId }: OccupantRecord
): Promise<NurseCallRecord[]> {
  const calls = await unfinishedNurseCallsIn(db, siteId, roomId);
  return calls.filter((call) => stayIdOf(call) === stayId);
}

async function describe(
  context: Context,
  scope: Scope,
  roomId: string
): Promise<z.input<typeof occupantDetailSchema>> {
  const occupant = await requireOccupant(context, scope, roomId);
  return {
    ...occupant,
    unfinishedCallCount: (await unfinishedCallsOf(scope, occupant)).length,
    discharged: undoable(occupant, scope.now),
  };
}

function changeStay(
  context: Context,
  roomId: string,
  seen: SeenStay,
  action: "occupant_changed" | "discharged" | "discharge_undone",
  decide: (occupant: OccupantRecord, now: number) => OccupantRecord
) {
  const work = async (tx: Tx) => {
    const before = await requireOccupant(context, tx, roomId);
    if (seen.stayId !== undefined && seen.stayId !== before.stayId)
      throw conflict("occupant_changed", "occupant.changed");
    const after = decide(before, tx.now);
    await saveOccupant(tx.db, after);
    const { patientLabel, riskFlags } = after;
    tx.audit("room", roomId, action, { patientLabel, riskFlags });
    tx.markStale("directory", [address.staff(tx.siteId)]);
    tx.markStale("ward", [address.bedside(roomId)]);

    // Whatever was pressed since a wrong discharge was that patient's too.
    if (after.stayId === before.stayId || action === "discharge_undone") {
      for (const call of await unfinishedCallsOf(tx, before))
        await applyToNurseCall(tx, call, {
          type: "patientChanged",
          formerLabel: before.patientLabel,
          stay: stayOf(after),
        });
    }
    return roomId;
  };
  return write(context, work, (scope) => describe(context, scope, roomId));
}

export async function listOccupants(context: Context): Promise<Occupant[]> {
  const scope = await read(context);
  requireAccess(context, scope);
  const occupants = await allOccupants(scope.db, scope.siteId);
  return occupants.filter((occupant) => !isBlank(occupant));
}

export async function describeOccupant(context: Context, roomId: string) {
  return describe(context, await read(context), roomId);
}

export function changeOccupant(
  context: Context,
  roomId: string,
  change: OccupantChange
) {
  return changeStay(
    context,
    roomId,
    change,
    "occupant_changed",
    (occupant, now) => edited(occupant, change, randomUUID(), now)
  );
}

export function discharge(context: Context, roomId: string, seen: SeenStay) {
  return changeStay(context, roomId, seen, "discharged", (occupant, now) =>
    discharged(occupant, randomUUID(), now)
  );
}

export function undoDischarge(
  context: Context,
  roomId: string,
  seen: SeenStay
) {
  return changeStay(context, roomId, seen, "discharge_undone", readmitted);
}
