import { compareNurseCalls, type NurseCall } from "@nurse-call/models";
import { queryOptions, replaceEqualDeep } from "@tanstack/react-query";
import { stopAll, type Stop } from "@/lib/stop";
import { api, unwrap } from "@/services/api/api";
import { queryClient, refetch, refetched } from "@/services/api/query-client";
import { onFrame, onStale } from "@/services/socket/socket";
import { onNewRun } from "@/services/socket/useOnline";

const SCOPES = ["mine", "site"] as const;
type Scope = (typeof SCOPES)[number];

const MAX_REMEMBERED = 500;

interface Change {
  call: NurseCall;
  /** Whether it is in this person's list. An HTTP answer does not say. */
  listed: boolean | undefined;
  sequence: number;
}

/** The latest word on each call, so that a slow answer cannot undo a frame that overtook it. */
const changes = new Map<string, Change>();
let sequence = 0;

function withChange(
  calls: NurseCall[],
  scope: Scope,
  { call, listed }: Change
): NurseCall[] {
  const shown = calls.find(({ id }) => id === call.id);
  if (shown && shown.version > call.version) return calls;
  const belongs =
    call.state !== "completed" &&
    (scope === "site" || (listed ?? Boolean(shown)));
  if (!shown && !belongs) return calls;
  const others = calls.filter((other) => other !== shown);
  return belongs ? [...others, call].sort(compareNurseCalls) : others;
}

/** Matches rows by id, not position, so that a row that only moved is not drawn again. */
function keepUnchangedRows(before: unknown, after: unknown): NurseCall[] {
  const earlier = (before ?? []) as NurseCall[];
  const byId = new Map(earlier.map((call) => [call.id, call]));
  const rows = (after as NurseCall[]).map((call) =>
    replaceEqualDeep(byId.get(call.id), call)
  );
  const same =
    before &&
    rows.length === earlier.length &&
    rows.every((row, index) => row === earlier[index]);
  return same ? earlier : rows;
}

export function nurseCallListQuery(scope: Scope) {
  return queryOptions({
    queryKey: ["requests", scope],
    structuralSharing: keepUnchangedRows,
    async queryFn(): Promise<NurseCall[]> {
      const askedAt = sequence;
      const { items } = await unwrap(api.requests.$get({ query: { scope } }));
      return [...changes.values()]
        .filter((change) => change.sequence > askedAt)
        .reduce((calls, change) => withChange(calls, scope, change), items);
    },
  });
}

function withLatest<Detail extends NurseCall>(detail: Detail): Detail {
  const latest = changes.get(detail.id)?.call;
  return latest && latest.version > detail.version
    ? { ...detail, ...latest }
    : detail;
}

export function nurseCallDetailQuery(id: string) {
  return queryOptions({
    queryKey: ["requests", "detail", id],
    queryFn: async () =>
      withLatest(await unwrap(api.requests[":id"].$get({ param: { id } }))),
  });
}

/** The newest copy on this device, for when the server cannot be asked. */
export function findCachedNurseCall(id: string): NurseCall | undefined {
  return [
    changes.get(id)?.call,
    queryClient.getQueryData(nurseCallDetailQuery(id).queryKey),
    ...SCOPES.map((scope) =>
      queryClient
        .getQueryData(nurseCallListQuery(scope).queryKey)
        ?.find((call) => call.id === id)
    ),
  ]
    .filter((call) => call !== undefined)
    .sort((left, right) => right.version - left.version)[0];
}

/** Puts a changed call into every list and detail that shows it. */
export function applyNurseCall(call: NurseCall, listed?: boolean): void {
  const earlier = changes.get(call.id);
  const known = earlier?.call.version ?? 0;
  if (
    known > call.version ||
    (earlier && known === call.version && listed === undefined)
  )
    return;

  const change = {
    call,
    listed: listed ?? earlier?.listed,
    sequence: ++sequence,
  };
  changes.delete(call.id);
  changes.set(call.id, change);
  const [oldest] = changes.keys();
  if (oldest && changes.size > MAX_REMEMBERED) changes.delete(oldest);

  for (const scope of SCOPES) {
    queryClient.setQueryData(
      nurseCallListQuery(scope).queryKey,
      (calls) => calls && withChange(calls, scope, change)
    );
  }
  const { queryKey } = nurseCallDetailQuery(call.id);
  queryClient.setQueryData(queryKey, (detail) => detail && withLatest(detail));
  // Frames carry no timeline.
  refetch(queryKey);
}

export function startNurseCallCache(): Stop {
  return stopAll(
    onFrame("request.changed", ({ request, listed }) =>
      applyNurseCall(request, listed)
    ),
    onFrame("alert", ({ request }) => request && applyNurseCall(request, true)),
    // Whose rooms they are decides whose list they are in.
    onStale(() => refetched(["requests"]), "shifts"),
    onNewRun(() => changes.clear()),
    () => changes.clear()
  );
}
