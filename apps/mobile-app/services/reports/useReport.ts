import {
  MINUTE_MS,
  reportFileName,
  type Correction,
  type RecordFilter,
  type ReportQuery,
} from "@nurse-call/models";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { saveDownload } from "@/lib/files/files";
import { api, apiFetch, unwrap } from "@/services/api/api";
import { refetch } from "@/services/api/query-client";
import { queryKeys, RECORD_QUERIES } from "@/services/api/query-keys";
import { useWrite, type Write } from "@/services/api/useWrite";

// A year of a large hospital takes the server several seconds.
const FIGURES_TIMEOUT_MS = 120_000;
const DOWNLOAD_WITHIN_MS = 15 * MINUTE_MS;
// There is a report for every choice of filters, so none is kept for long, or on disk.
const passing = { meta: { persist: false }, gcTime: 5 * MINUTE_MS };

export function refreshReports(): void {
  refetch([queryKeys.report.all, ...RECORD_QUERIES]);
}

export function useReport(query: ReportQuery) {
  return useQuery({
    ...passing,
    queryKey: queryKeys.report(query),
    queryFn: ({ signal }) => {
      const init = { signal, timeoutMs: FIGURES_TIMEOUT_MS };
      return unwrap(api.reports.$get({ query }, { init }));
    },
  });
}

export function useReportRecords(query: ReportQuery, only?: RecordFilter) {
  return useInfiniteQuery({
    ...passing,
    queryKey: queryKeys.reportRecords(query, only),
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.reports.records.$get({ query: { ...query, only, cursor } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useRecordTimeline(entityId: string) {
  return useQuery({
    ...passing,
    queryKey: queryKeys.recordTimeline(entityId),
    queryFn: async () =>
      (await unwrap(api.audit.$get({ query: { entityId } }))).items,
  });
}

export const addCorrection: Write<Correction> = {
  send: (json, submission) =>
    unwrap(submission.api.corrections.$post({ json })),
  refreshes: RECORD_QUERIES,
};

export function useExportReport() {
  return useWrite({
    send: async (query: ReportQuery) => {
      const { ward, ...rest } = query;
      const search = new URLSearchParams({ ...rest, ...(ward && { ward }) });
      return saveDownload({
        response: await apiFetch(`/reports.csv?${search.toString()}`, {
          timeoutMs: DOWNLOAD_WITHIN_MS,
        }),
        name: reportFileName(query),
        mimeType: "text/csv",
      });
    },
  });
}
