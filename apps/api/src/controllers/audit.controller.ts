import { auditEventSchema, auditQuerySchema, listOf } from "@nurse-call/models";
import { listAudit } from "../services/reports/audit.service";
import { endpoint } from "./endpoint";

export const auditController = {
  list: endpoint(
    {
      summary: "Read the audit log",
      query: auditQuerySchema,
      answer: listOf(auditEventSchema),
    },
    ({ context, query }) => listAudit(context, query)
  ),
};
