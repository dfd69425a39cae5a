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
import { ReadableStream as NodeStream } from "node:stream/web";
import { Refusal } from "../rules/refusal";
import type { Context } from "../services/engine/context";
import {
  addCorrection,
  exportReport,
  listReportRecords,
  readReport,
  type ReportContext,
} from "../services/reports/report.service";
import { endpoint } from "./endpoint";
import type { Http } from "./http";

function withLanes(context: Context, http: Http): ReportContext {
  return {
    ...context,
    lanes: http.env.reportLanes,
    signal: http.req.raw.signal,
  };
}

/** The status has already gone, so only a broken connection can say that the file is not whole. */
async function* cutOffOnFailure(pages: AsyncIterable<Uint8Array>, http: Http) {
  try {
    yield* pages;
  } catch (error) {
    if (!(error instanceof Refusal))
      http.env.engine.log.error({ err: error }, "An export failed");
    http.env.outgoing.destroy();
  }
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
      // One class at run time, which the apps' browser types describe differently.
      const body: unknown = NodeStream.from(cutOffOnFailure(pages, http));
      return new Response(body as ReadableStream, {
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
