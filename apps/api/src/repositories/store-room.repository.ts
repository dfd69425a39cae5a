import { sql } from "kysely";
import { statfs } from "node:fs/promises";
import type { Database } from "../db/database";

async function roomOnDisk(file: string): Promise<number> {
  const { blocks, bfree, bavail, bsize } = await statfs(file);
  // Some file systems give no sizes at all.
  if (blocks === 0) return Infinity;
  return (process.getuid?.() === 0 ? bfree : bavail) * bsize;
}

/** How many more bytes SQLite could store, found without writing. PostgreSQL does not say. */
export async function roomLeftIn({ db, location }: Database): Promise<number> {
  if (location.dialect !== "sqlite") return Infinity;
  const { rows } = await sql<{ bytes: number }>`
    select (max_page_count - page_count + freelist_count) * page_size as bytes
    from pragma_max_page_count, pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(
    db
  );
  return Math.min(rows[0]?.bytes ?? Infinity, await roomOnDisk(location.file));
}
