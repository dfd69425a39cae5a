// Stores a small database with every kind of record, and what the API answers about it, under
// this version's number. The tests make every later version open it. Run it once for each release.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { format } from "prettier";
import { backUp } from "../apps/api/src/db/backup";
import { version } from "../apps/api/src/lib/version";
import { countRows } from "../apps/api/test/support/row-counts";
import { addRole, dial, leaveVoicemail } from "../apps/api/test/support/voice";
import { openWard } from "../apps/api/test/support/ward";
import { ROOT } from "./run.js";

const ward = await openWard(
  { ana: "1-4", ben: "5-8", lee: "lead" },
  { strict: false, clusterUrl: "" }
);
const { admin, rooms } = ward;
const { ana, ben, lee } = ward.people;
const role = await addRole(ward, "Pharmacist", ["ben"]);
await admin.post("/users", { username: "zoe", displayName: "Zoë" });
await admin.post("/displays", { label: "Station" });
await ana.patch(`/rooms/${rooms["3"].id}/occupant`, {
  patientLabel: "Mrs Ó Sé",
});
for (const { id: userId, shift } of [ana, ben, lee])
  await lee.post("/shift-assignments", {
    userId,
    assignmentId: shift.assignmentId,
    endsAt: shift.endsAt,
  });
await lee.post("/roster/copy", {
  from: "2027-01-06",
  days: 1,
  to: "2027-01-07",
});

const completed = await ward.bedside("3").press("urgent");
await ward.clock.advance({ seconds: 130 });
await ana.onCall(completed, "accept");
await ana.onCall(completed, "forward", { toRoleId: role.id });
await ben.onCall(completed, "accept");
await ben.onCall(completed, "complete", { outcomeCode: "care_given" });
await lee.post("/corrections", {
  type: "nurse_call",
  recordId: completed.id,
  text: "It was bed 3.",
});

await ben.post("/whereabouts", { roomId: rooms["6"].id });
const duress = await ben.post("/duress");
await ana.onDuress(duress, "respond");
await ana.onDuress(duress, "resolve");

const voiceCall = await dial(ana, "role", role);
await ward.clock.advance({ seconds: 21 });
const voicemail = await leaveVoicemail(ana, voiceCall);
const message = await ana.post(
  "/messages",
  { toUserIds: [ben.id], text: "Ring pharmacy 💊", roomCode: "12b" },
  { "Idempotency-Key": randomUUID() }
);
await ana.patch(`/messages/${message.id}`, { text: "Pharmacy has rung" });
await ben.post(`/threads/${message.threadId}/read`, { position: 1 });

const waiting = await ana.raise("6", "urgent", { note: "Still waiting" });
await ward.settle();
await admin.get("/health");

const today = "from=2027-01-06&to=2027-01-06";
const READINGS = [
  [
    admin,
    [
      `/sites/${ward.site.id}`,
      "/wards",
      "/rooms",
      "/roles",
      "/users",
      "/assignments",
      "/shifts",
      "/call-points",
      "/displays",
    ],
  ],
  [
    lee,
    [
      "/shift-assignments",
      "/occupants",
      `/requests/${completed.id}`,
      `/requests/${waiting.id}`,
      `/duress/${duress.id}`,
      `/reports/records?${today}`,
    ],
  ],
  [
    ben,
    [
      "/whereabouts",
      "/calls",
      "/voicemail",
      "/threads",
      `/messages?threadId=${message.threadId}`,
    ],
  ],
] as const;
const readings = [];
for (const [person, paths] of READINGS)
  for (const path of paths)
    readings.push({
      as: person.username,
      path,
      answer: await person.get(path),
    });

const copy = join(ward.database.dataDir, "copy.sqlite");
backUp(ward.database.dataDir, copy);
// A roster batch lasts only as long as its import.
const empty = Object.entries(countRows(copy)).filter(
  ([table, count]) => count === 0 && table !== "rosterBatches"
);
assert.deepEqual(empty, [], "Add a record of each new kind to this script.");

const facts = {
  now: ward.clock.now(),
  tokens: Object.fromEntries(
    [admin, lee, ben].map(({ username, token }) => [username, token])
  ),
  callPointKey: (await ward.bedside("3").device()).key,
  waitingCallId: waiting.id,
  audioRef: voicemail.audioRef,
  readings,
};
const target = join(ROOT, "apps/api/test/embedded/releases", version);
mkdirSync(target, { recursive: true });
writeFileSync(join(target, "store.sqlite.gz"), gzipSync(readFileSync(copy)));
writeFileSync(
  join(target, "facts.json"),
  await format(JSON.stringify(facts), { parser: "json" })
);
await ward.close();
console.log(`Stored in ${target}`);
