import type { UseQueryResult } from "@tanstack/react-query";

type DataOf<Queries> = {
  [Name in keyof Queries]: Queries[Name] extends UseQueryResult<infer Data>
    ? Data
    : never;
};

/** Several queries as one, for `QueryState`. It has data once they all have. */
export function allLoaded<Queries extends Record<string, UseQueryResult>>(
  queries: Queries
) {
  const entries = Object.entries(queries);
  const missing = Object.values(queries).filter(
    (query) => query.data === undefined
  );
  const worst = missing.find((query) => query.error) ?? missing[0];
  const data = Object.fromEntries(
    entries.map(([name, query]) => [name, query.data])
  ) as DataOf<Queries>;
  return {
    data: worst ? undefined : data,
    error: worst?.error ?? null,
    fetchStatus: worst?.fetchStatus ?? "idle",
    refetch: () => Promise.all(missing.map((query) => query.refetch())),
  };
}
