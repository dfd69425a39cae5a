import type { Db } from "../db/tables";

export async function hasAcceptedNurseCall(
  db: Db,
  siteId: string
): Promise<boolean> {
  const rows = await db
    .selectFrom("nurseCalls")
    .select("id")
    .where("siteId", "=", siteId)
    .where("acceptedAt", "is not", null)
    .limit(1)
    .execute();
  return rows.length > 0;
}

export async function userIdsWithNoPassword(
  db: Db,
  siteId: string
): Promise<string[]> {
  const rows = await db
    .selectFrom("users")
    .leftJoin("passwords", "passwords.userId", "users.id")
    .select("users.id")
    .where("siteId", "=", siteId)
    .where("active", "=", 1)
    .where("hash", "is", null)
    .orderBy("displayName")
    .execute();
  return rows.map(({ id }) => id);
}

/** Across every site, since a username is unique on the server. */
export async function allUsernameKeys(db: Db): Promise<string[]> {
  return (await db.selectFrom("users").select("usernameKey").execute()).map(
    (row) => row.usernameKey
  );
}
