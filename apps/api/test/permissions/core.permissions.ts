import { randomUUID } from "node:crypto";
import type { PermissionTable } from "./table";

const call = (ward) => ward.call.id;
const duress = (ward) => ward.duress.id;
const room = (ward) => ward.rooms["3"].id;
const shift = (ward) => ward.people.ana.shift.id;
const created = (path, body) => async (ward) =>
  (await ward.admin.post(path, body)).id;
const callPoint = created("/call-points", { label: "Spare" });
const display = created("/displays", { label: "Spare" });

export const corePermissions: PermissionTable = {
  "GET /auth/welcome": { who: "anyone" },
  "POST /auth/login": { who: "anyone" },
  "POST /auth/logout": {
    who: "anyone",
    body: () => ({ signOutTicket: "unknown" }),
  },
  "POST /auth/first-run": { who: "anyone" },
  "POST /auth/join": { who: "anyone" },
  "POST /pair": { who: "anyone" },
  "GET /auth/me": { who: "members" },
  "POST /auth/password": { who: "members" },
  "POST /notification-test": { who: "members" },

  "GET /sites/:id": { who: "members", id: (ward) => ward.site.id },
  "PATCH /sites/:id": { who: "admins", id: (ward) => ward.site.id },
  "GET /wards": { who: "members" },
  "POST /wards": { who: "admins" },
  "PATCH /wards/:id": { who: "admins", id: (ward) => ward.wards["Ward A"].id },
  "GET /rooms": { who: "members" },
  "POST /rooms": { who: "admins" },
  "PATCH /rooms/:id": { who: "admins", id: room },
  "GET /roles": { who: "members" },
  "POST /roles": { who: "admins" },
  "PATCH /roles/:id": {
    who: "admins",
    id: created("/roles", { name: "Porter", iconKey: "bed" }),
  },
  "GET /users": { who: "members" },
  "POST /users": { who: "admins" },
  "PATCH /users/:id": { who: "admins", id: (ward) => ward.people.ana.id },
  "POST /users/:id/invite": {
    who: "admins",
    id: created("/users", { username: "new", displayName: "New" }),
  },
  "GET /assignments": { who: "members" },
  "POST /assignments": { who: "leads" },
  "PATCH /assignments/:id": {
    who: "leads",
    id: (ward) => ward.people.ana.assignment.id,
  },
  "GET /shifts": { who: "members" },
  "POST /shifts": { who: "leads" },
  "PATCH /shifts/:id": {
    who: "leads",
    id: async (ward) => (await ward.admin.list("/shifts"))[0].id,
  },
  "GET /audit": { who: "leads" },
  "GET /setup": { who: "admins" },
  "POST /rooms/range": { who: "admins" },
  "GET /role-presets": { who: "admins" },
  "POST /role-presets/apply": { who: "admins" },
  "POST /users/import": { who: "admins" },
  "POST /users/invitations": { who: "admins" },

  "GET /shift-assignments": { who: "members" },
  "POST /shift-assignments": { who: "members" },
  "PATCH /shift-assignments/:id": { who: "leads", id: shift },
  "POST /shift-assignments/:id/end": { who: "members", id: shift },
  "POST /shift-assignments/:id/extend": {
    who: "members",
    id: shift,
    body: (ward) => ({ endsAt: ward.timeIn({ hours: 9 }) }),
  },
  "POST /shift-assignments/:id/shorten": {
    who: "members",
    id: shift,
    body: (ward) => ({ endsAt: ward.timeIn({ hours: 7 }) }),
  },
  "POST /shift-assignments/:id/break": {
    who: "members",
    id: shift,
    body: () => ({ minutes: 5 }),
  },
  "POST /shift-assignments/:id/resume": { who: "members", id: shift },

  "GET /requests": { who: "members" },
  "POST /requests": { who: "members" },
  "GET /requests/:id": { who: "members", id: call },
  "POST /requests/:id/accept": { who: "members", id: call },
  "POST /requests/:id/forward": {
    who: "members",
    id: call,
    body: (ward) => ({ toUserId: ward.people.lee.id }),
  },
  "POST /requests/:id/complete": {
    who: "members",
    id: call,
    body: () => ({ outcomeCode: "care_given" }),
  },
  "POST /requests/:id/escalate": { who: "members", id: call },
  "POST /requests/:id/decline": { who: "members", id: call },
  "POST /requests/:id/keep": { who: "members", id: call },
  "POST /requests/:id/help": {
    who: "members",
    id: call,
    body: () => ({ kind: "hand" }),
  },
  "POST /requests/:id/join": { who: "members", id: call },
  "POST /requests/:id/arrive": { who: "members", id: call },
  "GET /routing-preview": { who: "leads" },
  "GET /occupants": { who: "members" },
  "GET /rooms/:id/occupant": { who: "members", id: room },
  "POST /rooms/:id/undo-discharge": { who: "members", id: room },
  "PATCH /rooms/:id/occupant": { who: "members", id: room },
  "POST /rooms/:id/discharge": { who: "members", id: room },

  "GET /duress": { who: "members" },
  "POST /duress": { who: "members" },
  "POST /duress/test": { who: "members" },
  "GET /duress/:id": { who: "members", id: duress },
  "POST /duress/:id/respond": { who: "members", id: duress },
  "POST /duress/:id/decline": { who: "members", id: duress },
  "POST /duress/:id/resolve": { who: "members", id: duress },
  "POST /duress/:id/cancel": { who: "members", id: duress },
  "POST /duress/:id/location": {
    who: "members",
    id: duress,
    body: () => ({ locationText: "Car park" }),
  },
  "GET /whereabouts": { who: "members" },
  "POST /whereabouts": { who: "members" },

  "GET /call-points": { who: "leads" },
  "POST /call-points": { who: "admins" },
  "PATCH /call-points/:id": { who: "admins", id: callPoint },
  "POST /call-points/:id/key": { who: "admins", id: callPoint },
  "POST /call-points/:id/pairing": { who: "admins", id: callPoint },
  "GET /displays": { who: "admins" },
  "POST /displays": { who: "admins" },
  "PATCH /displays/:id": { who: "admins", id: display },
  "POST /displays/:id/key": { who: "admins", id: display },
  "POST /displays/:id/pairing": { who: "admins", id: display },
  "POST /bedside/calls": { who: "callPoints" },
  "POST /bedside/clear": { who: "callPoints" },
  "POST /bedside/heartbeat": { who: "callPoints" },
  "GET /bedside/status": { who: "callPoints" },
  "GET /wall": { who: "displays" },

  "FRAME pong": { who: "anyone" },
  "FRAME ack": { who: "members", body: () => ({ alertId: randomUUID() }) },
  "FRAME readiness": { who: "members", body: () => ({ faults: [] }) },
  "FRAME leaving": { who: "members" },
};
