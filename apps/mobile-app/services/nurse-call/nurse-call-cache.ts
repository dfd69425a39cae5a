import { compareNurseCalls, type NurseCall } from "@nurse-call/models";
import {
  queryOptions,
  replaceEqualDeep,
  useQuery,
} from "@tanstack/react-query";
import { stopAll, type Stop } from "@/lib/stop";
import { api, unwrap } from "@/services/api/api";
import { newestVersions, withRecord } from "@/services/api/newest-versions";
import { queryClient } from "@/services/api/query-client";
import { queryKeys } from "@/services/api/query-keys";
import { onFrame } from "@/services/socket/socket";

const SCOPES = ["mine", "site"] as const;
type Scope = (typeof SCOPES)[number];

interface Change {
  record: NurseCall;
  /** Whether it is in this person's list. An HTTP answer does not say. */
  listed: boolean | undefined;
}

const newest = newestVersions<Change>(queryKeys.nurseCall);

function withChange(
  calls: NurseCall[],
  scope: Scope,
  { record, listed }: Change
): NurseCall[] {
  const belongs = (isShown: boolean) =>
    record.state !== "completed" && (scope === "site" || (listed ?? isShown));
  return withRecord(calls, record, belongs, compareNurseCalls);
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
    queryKey: queryKeys.nurseCalls[scope],
    structuralSharing: keepUnchangedRows,
    queryFn: () =>
      newest.fetchList<NurseCall>(
        () => unwrap(api.requests.$get({ query: { scope } })),
        (calls, change) => withChange(calls, scope, change)
      ),
  });
}

function nurseCallDetailQuery(id: string) {
  return queryOptions({
    queryKey: queryKeys.nurseCall(id),
    queryFn: async () =>
      newest.upToDate(
        await unwrap(api.requests[":id"].$get({ param: { id } }))
      ),
  });
}

export function useNurseCalls(scope: Scope) {
  return useQuery(nurseCallListQuery(scope));
}

export function useNurseCall(id: string) {
  return useQuery(nurseCallDetailQuery(id));
}

/** The newest copy on this device, for when the server cannot be asked. */
export function findCachedNurseCall(id: string): NurseCall | undefined {
  return [
    newest.find(id)?.record,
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
  const earlier = newest.find(call.id);
  if (earlier?.record.version === call.version && listed === undefined) return;
  const change = { record: call, listed: listed ?? earlier?.listed };
  if (!newest.keep(change)) return;
  for (const scope of SCOPES) {
    queryClient.setQueryData(
      nurseCallListQuery(scope).queryKey,
      (calls) => calls && withChange(calls, scope, change)
    );
  }
}

export function startNurseCallCache(): Stop {
  return stopAll(
    onFrame("request.changed", ({ request, listed }) =>
      applyNurseCall(request, listed)
    ),
    onFrame("alert", ({ request }) => request && applyNurseCall(request, true)),
    newest.start()
  );
}
