import type { PermissionTable } from "./table";

const sendMessage = ({ people }) =>
  people.ana.post("/messages", { toUserIds: [people.lee.id], text: "Hello" });
const thread = async (ward) => (await sendMessage(ward)).threadId;

export const messagePermissions: PermissionTable = {
  "GET /messages": { who: "members" },
  "POST /messages": { who: "members" },
  "PATCH /messages/:id": {
    who: "members",
    id: async (ward) => (await sendMessage(ward)).id,
    body: () => ({ text: "Changed" }),
  },
  "GET /threads": { who: "members" },
  "GET /threads/:id": { who: "members", id: thread },
  "POST /threads/:id/read": {
    who: "members",
    id: thread,
    body: () => ({ position: 1 }),
  },
};
