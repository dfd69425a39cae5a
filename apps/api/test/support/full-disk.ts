import { sql } from "kysely";

/** Makes SQLite fail every audited write exactly as a full disk does. What it returns makes room. */
export async function fillDisk(ward) {
  const run = (statement: string) =>
    sql.raw(statement).execute(ward.server.engine.db);
  await run("pragma max_page_count = 1");
  // Otherwise a small write could still fit in a page that is half empty.
  await run(`create temp trigger fill before insert on "auditEvents"
    begin insert into probes values ('fill', zeroblob(1000000)); end`);
  return async () => {
    await run("drop trigger fill");
    await run("pragma max_page_count = 1000000");
    return ward.errors.splice(0).join();
  };
}
