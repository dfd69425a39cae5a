import {
  compareNaturally,
  phrase,
  type Assignment,
  NO_DUTIES,
  type Role,
  type Room,
  type Shift,
  type Ward,
} from "@nurse-call/models";
import { unfinishedNurseCallsIn } from "../../repositories/nurse-call.repository";
import { entriesAhead } from "../../repositories/roster.repository";
import { shiftsAhead } from "../../repositories/shift-assignment.repository";
import type {
  DirectoryKind,
  DirectoryRecords,
} from "../../rules/engine/directory";
import { besideField, conflict, found, Refusal } from "../../rules/refusal";
import { union, without } from "../../rules/sets";
import {
  addRecord,
  changeRecord,
  requireRecord,
  type NewRecord,
} from "./directory-records";
import { read, write, type Context } from "../engine/context";
import type { Tx } from "../engine/transaction";
import { saveEntry } from "../roster/roster-entry.lifecycle";
import { applyToShiftAssignment } from "../shifts/shift-assignment.lifecycle";

const SORT_KEYS: {
  [Kind in DirectoryKind]: (record: DirectoryRecords[Kind]) => string;
} = {
  wards: (ward) => ward.name,
  rooms: (room) => room.code,
  roles: (role) => role.name,
  users: (user) => user.displayName,
  assignments: (assignment) => assignment.label,
  shifts: (shift) => shift.startTime,
};

export async function listRecords<Kind extends DirectoryKind>(
  context: Context,
  kind: Kind
): Promise<DirectoryRecords[Kind][]> {
  const keyOf = SORT_KEYS[kind];
  return (await read(context)).world.directory
    .all(kind)
    .sort((a, b) => compareNaturally(keyOf(a), keyOf(b)));
}

function save<Kind extends DirectoryKind>(
  context: Context,
  kind: Kind,
  work: (tx: Tx) => Promise<{ id: string }>
) {
  return write(
    context,
    async (tx) => (await work(tx)).id,
    (scope, id) => requireRecord(scope, kind, id)
  );
}

export function createWard(context: Context, { name }: NewRecord<"wards">) {
  return save(context, "wards", async (tx) => {
    const ward = await addRecord(tx, "wards", { name });
    await addRecord(tx, "assignments", {
      label: wholeWardLabel(name),
      roomIds: [],
      roleIds: [],
      wardId: ward.id,
      wholeWard: true,
    });
    return ward;
  });
}

function wholeWardLabel(wardName: string): string {
  return `${wardName}, all rooms`;
}

function wholeWardAssignments(tx: Tx, wardId: string) {
  return tx.world.directory
    .all("assignments")
    .filter(
      (assignment) => assignment.wholeWard && assignment.wardId === wardId
    );
}

export function changeWard(
  context: Context,
  id: string,
  change: Partial<Ward>
) {
  return save(context, "wards", async (tx) => {
    const before = requireRecord(tx, "wards", id);
    if (
      change.active === false &&
      tx.world.directory
        .all("rooms")
        .some((room) => room.wardId === id && room.active)
    ) {
      throw conflict("ward_in_use", "directory.ward_has_rooms", {
        ward: before.name,
      });
    }
    const ward = await changeRecord(tx, "wards", id, change);
    for (const { id: assignmentId, label, active } of wholeWardAssignments(
      tx,
      id
    )) {
      await changeRecord(tx, "assignments", assignmentId, {
        label:
          label === wholeWardLabel(before.name)
            ? wholeWardLabel(ward.name)
            : label,
        active: ward.active === before.active ? active : ward.active,
      });
    }
    return ward;
  });
}

/** Keeps a ward's whole-ward assignment, and everyone who holds it, in step with its rooms. */
async function followRooms(tx: Tx, wardId: string): Promise<void> {
  const roomIds = tx.world.directory
    .all("rooms")
    .filter((room) => room.wardId === wardId && room.active)
    .map(({ id }) => id);
  for (const assignment of wholeWardAssignments(tx, wardId)) {
    const added = without(roomIds, assignment.roomIds);
    const removed = without(assignment.roomIds, roomIds);
    if (added.length + removed.length === 0) continue;
    await changeRecord(tx, "assignments", assignment.id, { roomIds });
    const owner = { siteId: tx.siteId, assignmentId: assignment.id };
    const followed = (held: string[]) => without(union(held, added), removed);
    for (const shift of await shiftsAhead(tx.db, owner, tx.now)) {
      await applyToShiftAssignment(tx, shift, {
        type: "adjust",
        changes: { roomIds: followed(shift.roomIds) },
      });
    }
    // Someone who has left a rostered shift takes it up again from its plan.
    for (const entry of await entriesAhead(tx.db, owner, tx.now))
      await saveEntry(tx, entry, {
        ...entry,
        roomIds: followed(entry.roomIds),
      });
  }
}

function checkRoom(
  tx: Tx,
  { id, wardId, code }: Partial<Room> & NewRecord<"rooms">
): void {
  const ward = requireRecord(tx, "wards", wardId);
  if (!ward.active)
    throw conflict("inactive", "directory.reactivate_first", {
      name: ward.name,
    });
  const twin = tx.world.directory
    .roomsCoded(code)
    .find((room) => room.wardId === wardId && room.id !== id);
  if (twin)
    throw new Refusal(
      409,
      "duplicate",
      phrase("directory.room_exists_in_ward", {
        ward: ward.name,
        room: twin.code,
      }),
      besideField("code", phrase("directory.room_exists"))
    );
}

export async function addRooms(
  tx: Tx,
  wardId: string,
  codes: string[]
): Promise<Room[]> {
  const rooms: Room[] = [];
  for (const code of codes) {
    checkRoom(tx, { wardId, code });
    rooms.push(await addRecord(tx, "rooms", { wardId, code }));
  }
  await followRooms(tx, wardId);
  return rooms;
}

export function createRoom(
  context: Context,
  { wardId, code }: NewRecord<"rooms">
) {
  return save(context, "rooms", async (tx) =>
    found((await addRooms(tx, wardId, [code]))[0], "room")
  );
}

export function changeRoom(
  context: Context,
  id: string,
  change: Partial<Room>
) {
  return save(context, "rooms", async (tx) => {
    const before = requireRecord(tx, "rooms", id);
    checkRoom(tx, { ...before, ...change });
    if (
      change.active === false &&
      (await unfinishedNurseCallsIn(tx.db, tx.siteId, id)).length > 0
    ) {
      throw conflict("room_in_use", "directory.room_has_call", {
        room: before.code,
      });
    }
    const room = await changeRecord(tx, "rooms", id, change);
    for (const wardId of union([before.wardId, room.wardId]))
      await followRooms(tx, wardId);
    return room;
  });
}

export function createRole(
  context: Context,
  role: Pick<Role, "name" | "iconKey"> & Partial<Role>
) {
  return save(context, "roles", (tx) =>
    addRecord(tx, "roles", { ...NO_DUTIES, ...role })
  );
}

export function changeRole(
  context: Context,
  id: string,
  change: Partial<Role>
) {
  return save(context, "roles", (tx) => changeRecord(tx, "roles", id, change));
}

export function createShiftPattern(
  context: Context,
  shift: NewRecord<"shifts">
) {
  return save(context, "shifts", (tx) => addRecord(tx, "shifts", shift));
}

export function changeShiftPattern(
  context: Context,
  id: string,
  change: Partial<Shift>
) {
  return save(context, "shifts", (tx) =>
    changeRecord(tx, "shifts", id, change)
  );
}

function checkAssignment(
  tx: Tx,
  { roomIds = [], roleIds = [], wardId }: Partial<Assignment>
): void {
  for (const roomId of roomIds) requireRecord(tx, "rooms", roomId);
  for (const roleId of roleIds) requireRecord(tx, "roles", roleId);
  if (wardId) requireRecord(tx, "wards", wardId);
}

export function createAssignment(
  context: Context,
  input: Pick<Assignment, "label" | "roomIds"> & Partial<Assignment>
) {
  return save(context, "assignments", (tx) => {
    checkAssignment(tx, input);
    const { label, roomIds, roleIds = [], wardId = null } = input;
    return addRecord(tx, "assignments", {
      label,
      roomIds,
      roleIds,
      wardId,
      wholeWard: false,
    });
  });
}

/** Those who hold it now keep their copy. */
export function changeAssignment(
  context: Context,
  id: string,
  change: Partial<Assignment>
) {
  return save(context, "assignments", (tx) => {
    checkAssignment(tx, change);
    const before = requireRecord(tx, "assignments", id);
    const { roomIds, wardId } = { ...before, ...change };
    const isSameRooms =
      roomIds.length === before.roomIds.length &&
      without(roomIds, before.roomIds).length === 0;
    return changeRecord(tx, "assignments", id, {
      ...change,
      wholeWard: before.wholeWard && isSameRooms && wardId === before.wardId,
    });
  });
}
