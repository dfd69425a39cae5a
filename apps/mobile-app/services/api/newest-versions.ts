import { stopAll, type Stop } from "@/lib/stop";
import { onNewRun } from "@/services/socket/useOnline";
import { queryClient, refetch } from "./query-client";
import type { QueryKey } from "./query-keys";

const MAX_REMEMBERED = 500;

interface Versioned {
  id: string;
  version: number;
}

/** `list` with `record` put in, replaced or taken out, unless it already shows a newer version. */
export function withRecord<Item extends Versioned>(
  list: Item[],
  record: Item,
  belongs: (isShown: boolean) => boolean,
  compare: (left: Item, right: Item) => number
): Item[] {
  const shown = list.find(({ id }) => id === record.id);
  if (shown && shown.version > record.version) return list;
  const others = shown ? list.filter((other) => other !== shown) : list;
  return belongs(shown !== undefined)
    ? [...others, record].sort(compare)
    : others;
}

/** The latest word on each record, so that a slow answer cannot undo a frame that overtook it. */
export function newestVersions<Word extends { record: Versioned }>(
  detailKey: (id: string) => QueryKey
) {
  const words = new Map<string, Word>();

  function upToDate<Detail extends Versioned>(detail: Detail): Detail {
    const latest = words.get(detail.id)?.record;
    return latest && latest.version > detail.version
      ? { ...detail, ...latest }
      : detail;
  }

  return {
    upToDate,
    find: (id: string) => words.get(id),

    /** Keeps a word and shows it in the record's detail. False if a newer one is known. */
    keep(word: Word): boolean {
      const { id } = word.record;
      if (upToDate(word.record) !== word.record) return false;
      words.delete(id);
      words.set(id, word);
      const [oldest] = words.keys();
      if (oldest && words.size > MAX_REMEMBERED) words.delete(oldest);

      queryClient.setQueryData<Versioned>(
        detailKey(id),
        (detail) => detail && upToDate(detail)
      );
      // Frames carry no timeline.
      refetch([detailKey(id)]);
      return true;
    },

    /** Fetches a list, and merges in what was heard while it was on its way. */
    async fetchList<Item>(
      load: () => Promise<{ items: Item[] }>,
      merge: (list: Item[], word: Word) => Item[]
    ): Promise<Item[]> {
      const heardBefore = new Set(words.values());
      const { items } = await load();
      return [...words.values()]
        .filter((word) => !heardBefore.has(word))
        .reduce(merge, items);
    },

    /** Forgets them all at log out, and after a restore, which can lower versions. */
    start(): Stop {
      const forget = () => words.clear();
      return stopAll(onNewRun(forget), forget);
    },
  };
}
