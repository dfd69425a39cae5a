import { randomUUID } from "node:crypto";
import type { PermissionTable } from "./table";

const onShift = async (ward) => ward.admin.list("/shift-assignments");

export const rosterPermissions: PermissionTable = {
  "GET /roster": { who: "leads", query: "?from=2027-01-06" },
  "GET /roster/mine": { who: "members" },
  "POST /roster/copy": { who: "leads" },
  "POST /roster/import": { who: "leads" },
  "GET /coverage/uncovered": { who: "leads" },
  "GET /coverage": { who: "leads" },
  "POST /shift-assignments/:id/move-rooms": {
    who: "leads",
    id: async (ward) => (await onShift(ward))[0].id,
    body: (ward) => ({ roomIds: [ward.rooms["1"].id], toId: randomUUID() }),
  },
};
