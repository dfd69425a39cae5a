import { randomUUID } from "node:crypto";
import type { PermissionTable } from "./table";

const onShift = async (ward) => ward.admin.list("/shift-assignments");
const pattern = async (ward) => (await ward.admin.list("/shifts"))[0].id;
const planned = async (ward) =>
  (
    await ward.admin.post("/shift-assignments", {
      userId: ward.people.ana.id,
      assignmentId: ward.people.ana.assignment.id,
      startsAt: ward.timeIn({ days: 3 }),
      endsAt: ward.timeIn({ days: 3, hours: 8 }),
    })
  ).id;

export const rosterPermissions: PermissionTable = {
  "GET /roster": { who: "leads", query: "?from=2027-01-06" },
  "GET /roster/mine": { who: "members" },
  "POST /roster/entries/:id/remove": { who: "leads", id: planned },
  "GET /shifts/:id/old-hours": { who: "leads", id: pattern },
  "POST /shifts/:id/old-hours/move": { who: "leads", id: pattern },
  "GET /roster/copy": { who: "leads", query: "?from=2027-01-06&to=2027-01-07" },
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
