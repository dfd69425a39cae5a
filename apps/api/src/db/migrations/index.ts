import type { Kysely } from "kysely";
import type { DialectName } from "../dialect";
import { createCore } from "./001-core.migration";
import { createTalk } from "./002-talk.migration";

/** Run in the order of their names. One that has been released is never edited. */
export const migrations: Record<
  string,
  (db: Kysely<unknown>, dialect: DialectName) => Promise<void>
> = {
  "001-core": createCore,
  "002-talk": createTalk,
};
