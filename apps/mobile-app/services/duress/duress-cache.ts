import { isUnfinishedDuress, type DuressEvent } from "@nurse-call/models";
import { queryOptions } from "@tanstack/react-query";
import { stopAll, type Stop } from "@/lib/stop";
import { api, unwrap } from "@/services/api/api";
import { newestVersions, withRecord } from "@/services/api/newest-versions";
import { queryClient } from "@/services/api/query-client";
import { queryKeys } from "@/services/api/query-keys";
import { noteOwnDuress } from "./duress-lane";
import { onFrame } from "@/services/socket/socket";
import { noteTestResult } from "./self-test";

interface Change {
  record: DuressEvent;
}

const newest = newestVersions<Change>(queryKeys.duressEvent);

function withChange(events: DuressEvent[], { record }: Change): DuressEvent[] {
  if (record.isTest) return events;
  return withRecord(
    events,
    record,
    () => isUnfinishedDuress(record),
    (left, right) => left.createdAt.localeCompare(right.createdAt)
  );
}

export const duressListQuery = queryOptions({
  queryKey: queryKeys.duressEvents,
  queryFn: () => newest.fetchList(() => unwrap(api.duress.$get()), withChange),
});

export function duressDetailQuery(id: string) {
  return queryOptions({
    queryKey: queryKeys.duressEvent(id),
    queryFn: async () =>
      newest.upToDate(await unwrap(api.duress[":id"].$get({ param: { id } }))),
  });
}

/** Puts a frame's or an answer's event everywhere that shows it. */
export function applyDuress(event: DuressEvent): void {
  const change = { record: event };
  if (!newest.keep(change)) return;
  noteOwnDuress(event);
  noteTestResult(event);
  queryClient.setQueryData(
    duressListQuery.queryKey,
    (events) => events && withChange(events, change)
  );
}

export function startDuressCache(): Stop {
  return stopAll(
    onFrame("duress.changed", ({ duress }) => applyDuress(duress)),
    onFrame("alert", ({ duress }) => duress && applyDuress(duress)),
    newest.start()
  );
}
