import type { PermissionTable } from "./table";

const query = "?from=2027-01-06&to=2027-01-06";

export const reportPermissions: PermissionTable = {
  "GET /reports": { who: "leads", query },
  "GET /reports/records": { who: "leads", query },
  "GET /reports.csv": { who: "leads", query },
  "POST /corrections": {
    who: "leads",
    body: (ward) => ({
      type: "nurse_call",
      recordId: ward.call.id,
      text: "It was room 4.",
    }),
  },
};
