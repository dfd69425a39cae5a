import type { Alert } from "@nurse-call/models";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { closeAlert } from "./alerts.store";

/**
 * Closes a notice that is no longer true, which the server does only until one is acknowledged.
 * Only what was fetched after the notice came can say so.
 */
export function useCloseWhenStale<Data>(
  { alertId }: Alert,
  query: UseQueryResult<Data>,
  isStale: (data: Data) => boolean
): void {
  const mustClose =
    query.isFetchedAfterMount && query.isSuccess && isStale(query.data);
  useEffect(() => {
    if (mustClose) closeAlert(alertId);
  }, [mustClose, alertId]);
}
