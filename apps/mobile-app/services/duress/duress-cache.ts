import { isUnfinishedDuress, type DuressEvent } from "@nurse-call/models";
import { queryOptions } from "@tanstack/react-query";
import { stopAll, type Stop } from "@/lib/stop";
import { api, unwrap } from "@/services/api/api";
import { queryClient, refetch } from "@/services/api/query-client";
import { noteOwnDuress } from "./duress-lane";
import { onFrame } from "@/services/socket/socket";
import { onNewRun } from "@/services/socket/useOnline";
import { noteTestResult } from "./self-test";

/** The latest word on each event, so that a slow answer cannot undo a frame that overtook it. */
const latest = new Map<string, DuressEvent>();

function withEvent(events: DuressEvent[], event: DuressEvent): DuressEvent[] {
  const shown = events.find(({ id }) => id === event.id);
  if (event.isTest || (shown && shown.version > event.version)) return events;
  return [...events.filter((other) => other !== shown), event]
    .filter(isUnfinishedDuress)
    .sort((left, right) => left.createdAt.localeCompare(right.createdAt));
}

export const duressListQuery = queryOptions({
  queryKey: ["duress", "list"],
  async queryFn(): Promise<DuressEvent[]> {
    const known = new Set(latest.values());
    const { items } = await unwrap(api.duress.$get());
    return [...latest.values()]
      .filter((event) => !known.has(event))
      .reduce(withEvent, items);
  },
});

function withLatest<Event extends DuressEvent>(event: Event): Event {
  const newer = latest.get(event.id);
  return newer && newer.version > event.version
    ? { ...event, ...newer }
    : event;
}

export function duressDetailQuery(id: string) {
  return queryOptions({
    queryKey: ["duress", "detail", id],
    queryFn: async () =>
      withLatest(await unwrap(api.duress[":id"].$get({ param: { id } }))),
  });
}

/** Puts a frame's or an answer's event everywhere that shows it. */
export function applyDuress(event: DuressEvent): void {
  if (withLatest(event) !== event) return;
  latest.set(event.id, event);
  noteOwnDuress(event);
  noteTestResult(event);
  queryClient.setQueryData(
    duressListQuery.queryKey,
    (events) => events && withEvent(events, event)
  );
  const { queryKey } = duressDetailQuery(event.id);
  queryClient.setQueryData(queryKey, (detail) => detail && withLatest(detail));
  // Frames carry no timeline.
  refetch(queryKey);
}

export function startDuressCache(): Stop {
  return stopAll(
    onFrame("duress.changed", ({ duress }) => applyDuress(duress)),
    onFrame("alert", ({ duress }) => duress && applyDuress(duress)),
    onNewRun(() => latest.clear()),
    () => latest.clear()
  );
}
