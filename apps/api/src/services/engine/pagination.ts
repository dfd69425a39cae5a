import type { PageQuery } from "@nurse-call/models";
import { invalid } from "../../rules/refusal";

/** A page of a list that runs from its highest number down. The cursor is the last number shown. */
export async function pageDown<Stored, Item>(
  { cursor, limit }: PageQuery,
  list: {
    load: (before: number, limit: number) => Promise<Stored[]>;
    numberOf: (stored: Stored) => number;
    present: (stored: Stored) => Item;
  }
): Promise<{ items: Item[]; nextCursor: string | null }> {
  const before = Number(cursor ?? Number.MAX_SAFE_INTEGER);
  if (!Number.isSafeInteger(before))
    throw invalid("cursor", "request.bad_cursor");
  const loaded = await list.load(before, limit + 1);
  const last = loaded.length > limit ? loaded[limit - 1] : undefined;
  return {
    items: loaded.slice(0, limit).map(list.present),
    nextCursor: last === undefined ? null : String(list.numberOf(last)),
  };
}
