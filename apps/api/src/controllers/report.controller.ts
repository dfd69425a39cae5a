import {
  auditEventSchema,
  correctionSchema,
  listOf,
  reportFileName,
  reportQuerySchema,
  reportRecordSchema,
  reportRecordsQuerySchema,
  reportSchema,
} from "@nurse-call/models";
import { Readable } from "node:stream";
import type { Context } from "../services/engine/context";
import {
  addCorrection,
  exportReport,
  listReportRecords,
  readReport,
  type ReportContext,
} from "../services/report/report.service";
import { endpoint } from "./endpoint";
import type { Http } from "./http";

function withLanes(context: Context, http: Http): ReportContext {
  return {
    ...context,
    lanes: http.env.reportLanes,
    signal: http.req.raw.signal,
  };
}

export const reportController = {
  figures: endpoint(
    {
      summary: "Read a report's figures",
      query: reportQuerySchema,
      answer: reportSchema,
    },
    ({ context, query, http }) => readReport(withLanes(context, http), query)
  ),

  records: endpoint(
    {
      summary: "List the records behind a report, newest first",
      query: reportRecordsQuerySchema,
      answer: listOf(reportRecordSchema),
    },
    ({ context, query, http }) =>
      listReportRecords(withLanes(context, http), query)
  ),

  csv: endpoint(
    { summary: "Export a report's records as CSV", query: reportQuerySchema },
    async ({ context, query, http }) => {
      const pages = await exportReport(withLanes(context, http), query);
      const bytes = Readable.from(pages, { objectMode: false });
      return new Response(Readable.toWeb(bytes) as ReadableStream, {
        headers: {
          "Content-Type": "text/csv; charset=utf-8",
          "Content-Disposition": `attachment; filename="${reportFileName(query)}"`,
          "Cache-Control": "no-store",
        },
      });
    }
  ),

  correct: endpoint(
    {
      summary: "Add a correction to a record's timeline",
      body: correctionSchema,
      answer: auditEventSchema,
      status: 201,
    },
    ({ context, body }) => addCorrection(context, body)
  ),
};
