import { isDeepStrictEqual } from "node:util";
import { randomUUID } from "node:crypto";
import { directoryStores } from "../../repositories/directory.repository";
import type { AuditDetails } from "../../rules/engine/decision";
import type {
  DirectoryKind,
  DirectoryRecords,
} from "../../rules/engine/directory";
import { found } from "../../rules/refusal";
import { address } from "../engine/ports";
import type { Scope, Tx } from "../engine/transaction";

const ENTITY_TYPES = {
  wards: "ward",
  rooms: "room",
  roles: "role",
  users: "user",
  assignments: "assignment",
  shifts: "shift",
} as const satisfies Record<DirectoryKind, string>;

// Leads read the audit log, and may not see these.
const UNAUDITED_FIELDS = [
  "id",
  "siteId",
  "username",
  "usernameKey",
  "pushToken",
];

export type NewRecord<Kind extends DirectoryKind> = Omit<
  DirectoryRecords[Kind],
  "id" | "siteId" | "active"
>;

export function requireRecord<Kind extends DirectoryKind>(
  { world }: Scope,
  kind: Kind,
  id: string
): DirectoryRecords[Kind] {
  return found(world.directory.get(kind, id), ENTITY_TYPES[kind]);
}

/** The fields of `after` that differ, as the audit log keeps them. */
export function changedFields(before: object, after: object): AuditDetails {
  const earlier = before as AuditDetails;
  const changed = Object.entries(after as AuditDetails).filter(
    ([field, value]) =>
      !UNAUDITED_FIELDS.includes(field) &&
      !isDeepStrictEqual(value, earlier[field])
  );
  return Object.fromEntries(changed);
}

function note<Kind extends DirectoryKind>(
  tx: Tx,
  kind: Kind,
  record: DirectoryRecords[Kind],
  action: string,
  details: AuditDetails
): void {
  tx.noteDirectory(tx.world.directory.with(kind, record));
  tx.audit(ENTITY_TYPES[kind], record.id, action, details);
  tx.markStale("directory", [address.staff(tx.siteId)]);
}

export async function addRecord<Kind extends DirectoryKind>(
  tx: Tx,
  kind: Kind,
  fields: NewRecord<Kind>
): Promise<DirectoryRecords[Kind]> {
  const record = {
    ...fields,
    id: randomUUID(),
    siteId: tx.siteId,
    active: true,
  } as DirectoryRecords[Kind];
  await directoryStores[kind].insert(tx.db, record);
  note(tx, kind, record, "created", changedFields({}, record));
  return record;
}

export async function changeRecord<Kind extends DirectoryKind>(
  tx: Tx,
  kind: Kind,
  id: string,
  change: Partial<DirectoryRecords[Kind]>
): Promise<DirectoryRecords[Kind]> {
  const before = requireRecord(tx, kind, id);
  const after = { ...before, ...change };
  if (isDeepStrictEqual(before, after)) return before;
  await directoryStores[kind].update(tx.db, before, after);
  const action =
    before.active === after.active
      ? "updated"
      : after.active
        ? "reactivated"
        : "deactivated";
  note(tx, kind, after, action, changedFields(before, after));
  return after;
}
