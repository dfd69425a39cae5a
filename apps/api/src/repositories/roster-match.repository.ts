import type { Db } from "../db/tables";
import type { RememberedMatch } from "../rules/roster/roster-file";
import { chunked } from "../rules/sets";

export async function rememberedMatches(
  db: Db,
  siteId: string
): Promise<RememberedMatch[]> {
  const rows = await db
    .selectFrom("rosterMatches")
    .select(["kind", "text", "meaning"])
    .where("siteId", "=", siteId)
    .execute();
  return rows.map(
    (row) =>
      ({
        ...row,
        meaning: JSON.parse(row.meaning) as unknown,
      }) as RememberedMatch
  );
}

/** Each replaces what was remembered for its text. */
export async function saveMatches(
  db: Db,
  siteId: string,
  matches: RememberedMatch[]
): Promise<void> {
  for (const some of chunked(matches, 500))
    await db
      .insertInto("rosterMatches")
      .values(
        some.map(({ kind, text, meaning }) => ({
          siteId,
          kind,
          text,
          meaning: JSON.stringify(meaning),
        }))
      )
      .onConflict((conflict) =>
        conflict
          .columns(["siteId", "kind", "text"])
          .doUpdateSet((row) => ({ meaning: row.ref("excluded.meaning") }))
      )
      .execute();
}
