import type { Role, Room, Shift, Ward } from "@nurse-call/models";
import type { Db } from "../db/tables";
import type {
  AssignmentRecord,
  DirectoryKind,
  DirectoryLists,
  DirectoryRecords,
  SiteRecord,
  UserRecord,
} from "../rules/engine/directory";
import {
  recordStore,
  rowDecoder,
  toRow,
  type RecordStore,
} from "./record-store";

export const directoryStores: {
  [Kind in DirectoryKind]: RecordStore<DirectoryRecords[Kind]>;
} = {
  wards: recordStore<Ward>("wards", { active: "boolean" }),
  rooms: recordStore<Room>("rooms", { active: "boolean" }),
  roles: recordStore<Role>("roles", {
    active: "boolean",
    firstFor: "json",
    emergencyTeam: "boolean",
    duressTeam: "boolean",
  }),
  shifts: recordStore<Shift>("shifts", { active: "boolean" }),
  users: recordStore<UserRecord>("users", {
    active: "boolean",
    isLead: "boolean",
    isAdmin: "boolean",
    roleIds: "json",
  }),
  assignments: recordStore<AssignmentRecord>("assignments", {
    active: "boolean",
    wholeWard: "boolean",
    roomIds: "json",
    roleIds: "json",
  }),
};

const siteFromRow = rowDecoder<SiteRecord>({
  active: "boolean",
  settings: "json",
});

export async function loadDirectory(
  db: Db,
  siteId: string
): Promise<{ site: SiteRecord; lists: DirectoryLists }> {
  const load = async <Kind extends DirectoryKind>(kind: Kind) =>
    new Map(
      (await directoryStores[kind].all(db, siteId)).map((record) => [
        record.id,
        record,
      ])
    );
  const site = await db
    .selectFrom("sites")
    .select(["id", "name", "timeZone", "settings", "active"])
    .where("id", "=", siteId)
    .executeTakeFirstOrThrow();
  const lists = {
    wards: await load("wards"),
    rooms: await load("rooms"),
    roles: await load("roles"),
    users: await load("users"),
    assignments: await load("assignments"),
    shifts: await load("shifts"),
  };
  return { site: siteFromRow(site), lists };
}

export async function insertSite(db: Db, site: SiteRecord): Promise<void> {
  await db.insertInto("sites").values(toRow(site)).execute();
}

export async function updateSite(
  db: Db,
  { id, ...fields }: SiteRecord
): Promise<void> {
  await db
    .updateTable("sites")
    .set(toRow(fields))
    .where("id", "=", id)
    .execute();
}

export async function hasAnySite(db: Db): Promise<boolean> {
  return (
    (await db.selectFrom("sites").select("id").limit(1).execute()).length > 0
  );
}

/** Takes the site's write lock, on either database, and reads its roster's version. */
export async function lockSite(db: Db, siteId: string): Promise<number> {
  const { rosterVersion } = await db
    .updateTable("sites")
    .set((row) => ({ rosterVersion: row.ref("rosterVersion") }))
    .where("id", "=", siteId)
    .returning("rosterVersion")
    .executeTakeFirstOrThrow();
  return rosterVersion;
}

export async function readRosterVersion(
  db: Db,
  siteId: string
): Promise<number> {
  const { rosterVersion } = await db
    .selectFrom("sites")
    .select("rosterVersion")
    .where("id", "=", siteId)
    .executeTakeFirstOrThrow();
  return rosterVersion;
}

export async function writeRosterVersion(
  db: Db,
  siteId: string,
  rosterVersion: number
): Promise<void> {
  await db
    .updateTable("sites")
    .set({ rosterVersion })
    .where("id", "=", siteId)
    .execute();
}

/** Usernames are unique on a server, so this looks across sites. */
export async function findUserByKey(
  db: Db,
  usernameKey: string
): Promise<UserRecord | undefined> {
  const row = await db
    .selectFrom("users")
    .selectAll()
    .where("usernameKey", "=", usernameKey)
    .executeTakeFirst();
  return row && directoryStores.users.fromRow(row);
}

export async function administratorUsernames(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom("users")
    .select("username")
    .where("isAdmin", "=", 1)
    .orderBy("usernameKey")
    .execute();
  return rows.map(({ username }) => username);
}
