import { randomUUID } from "node:crypto";
import { dial, leaveVoicemail } from "../support/voice";
import { openWard } from "../support/ward";

const TODAY = "?from=2027-01-06&to=2027-01-06";

test("a day on the ward is accounted for in every type, and no report says what a message said", async () => {
  const ward = await openWard(
    { ana: "1-4", ben: "21-24", lee: "lead" },
    { strict: false }
  );
  const { ana, ben, lee } = ward.people;
  const wait = (seconds) => ward.clock.advance({ seconds });

  const escalated = await ward.bedside("3").press("urgent");
  await wait(121);
  await ana.onCall(escalated, "accept");
  await wait(9);
  await ana.onCall(escalated, "complete", { outcomeCode: "care_given" });
  await ward.bedside("21").press("routine");
  await wait(10);
  await ward.bedside("21").clear();

  await ana.onDuress(await ana.post("/duress", { holdSec: 5 }), "cancel");
  await ana.post("/duress/test");
  await wait(1);
  const event = await ana.post("/duress", { roomId: ward.rooms["3"].id });
  await wait(32);
  await ben.onDuress(event, "respond");
  await wait(8);
  await ben.onDuress(event, "resolve", { note: "All calm" });

  const missed = await dial(ana, "person", ben);
  await wait(20);
  await leaveVoicemail(ana, missed);
  const answered = await dial(ben, "person", ana);
  await wait(3);
  await ana.post(`/calls/${answered.id}/answer`);
  await wait(4);
  await ana.post(`/calls/${answered.id}/hang-up`);

  const message = await ben.post("/messages", {
    toUserIds: [ana.id],
    text: "secret one",
    roomCode: "12b",
  });
  await ben.patch(`/messages/${message.id}`, { text: "secret two" });
  await ward.bedside("4").press("routine");

  const expected = {
    nurse_call: [
      {
        count: 3,
        completedCount: 2,
        unfinishedCount: 1,
        escalatedCount: 1,
        medianAcceptSec: 121,
        medianCompleteSec: 70,
        p90CompleteSec: 118,
      },
      { roomCode: "4", state: "open", unfinished: true, completeSec: null },
      {
        wardName: "Ward B",
        outcomeCode: "cleared_at_bedside",
        acceptSec: null,
      },
      {
        handledByName: "Ana",
        escalations: 1,
        acceptSec: 121,
        completeSec: 130,
      },
    ],
    duress: [
      {
        count: 2,
        completedCount: 1,
        abandonedCount: 1,
        escalatedCount: 1,
        medianAcceptSec: 32,
        medianCompleteSec: 40,
      },
      { fromName: "Ana", toName: "Ben", roomCode: "3", state: "resolved" },
      { state: "cancelled", completeSec: null, unfinished: false },
    ],
    call: [
      {
        count: 2,
        completedCount: 1,
        abandonedCount: 1,
        medianAcceptSec: 3,
        medianCompleteSec: 7,
      },
      { fromName: "Ben", handledByName: "Ana", wardName: "Ward B" },
      { toName: "Ben", state: "voicemail", wardName: "Ward A" },
    ],
    voicemail: [
      {
        count: 1,
        completedCount: 0,
        unfinishedCount: 1,
        medianAcceptSec: null,
      },
      { fromName: "Ana", toName: "Ben", state: "unplayed" },
    ],
    message: [
      { count: 1, escalatedCount: 0, medianCompleteSec: null },
      {
        fromName: "Ben",
        toName: "Ana",
        roomCode: "12B",
        wardName: "Ward A",
        state: "edited",
      },
    ],
  };
  for (const [type, [figures, ...records]] of Object.entries(expected)) {
    const query = `${TODAY}&type=${type}`;
    const listed = await lee.list(`/reports/records${query}`);
    const csv = await lee.get(`/reports.csv${query}`);
    expect(await lee.get(`/reports${query}`)).toMatchObject({
      type,
      ...figures,
    });
    expect(listed).toMatchObject(records);
    expect(csv.trim().split("\r\n")).toHaveLength(1 + records.length);

    const recordId = listed[0].id;
    await lee.post("/corrections", { type, recordId, text: "Checked" });
    const timeline = await lee.list(`/audit?entityId=${recordId}`);
    expect(timeline.at(-1)).toMatchObject({
      entityType: timeline[0].entityType,
      details: { correction: "Checked" },
    });
    expect(JSON.stringify([listed, csv, timeline])).not.toContain("secret");
  }
});

test("a correction is one new audit event that changes nothing else, and bad input is refused", async () => {
  const ward = await openWard({ ana: "1-4", lee: "lead" }, { strict: false });
  const { ana, lee } = ward.people;
  const call = await ana.raise("3");
  await ward.settle();
  const { timeline, ...before } = await lee.get(`/requests/${call.id}`);
  const correction = {
    type: "nurse_call",
    recordId: call.id,
    text: " It was room 4. ",
  };
  const key = { "Idempotency-Key": randomUUID() };

  const added = await lee.post("/corrections", correction, key);
  expect(added).toMatchObject({
    action: "corrected",
    actorName: "Lee",
    details: { correction: "It was room 4." },
  });
  expect(await lee.post("/corrections", correction, key)).toEqual(added);
  expect(await lee.get(`/requests/${call.id}`)).toEqual({
    ...before,
    timeline: [...timeline, added],
  });
  expect(await lee.list(`/reports/records${TODAY}`)).toMatchObject([
    { corrected: true },
  ]);

  const elsewhere = await ward.addSite("Elsewhere", "elsewhere");
  const refusal = async (client, ...request) => {
    const { status, message } = await client.refused(...request);
    return `${status} ${message}`;
  };
  const correcting = (change, client = lee) =>
    refusal(client, "POST", "/corrections", { ...correction, ...change });
  expect(await correcting({ text: " " })).toBe(
    "400 The correction cannot be empty."
  );
  expect(await correcting({ text: "x".repeat(501) })).toBe(
    "400 The correction can be at most 500 characters."
  );
  expect(await correcting({ type: "duress" })).toBe(
    "404 That record was not found."
  );
  expect(await correcting({}, elsewhere)).toBe(
    "404 That record was not found."
  );

  for (const path of ["/reports", "/reports/records", "/reports.csv"]) {
    const asking = (query, client = lee) =>
      refusal(client, "GET", path + query);
    expect(await asking("")).toBe("400 Give a date such as 2027-01-06.");
    expect(await asking("?from=2027-02-29&to=2027-03-01")).toBe(
      "400 Give a date such as 2027-01-06."
    );
    expect(await asking("?from=2027-01-06&to=2027-01-05")).toBe(
      "400 The last day cannot be before the first."
    );
    expect(await asking("?from=2027-01-06&to=9999-12-31")).toBe(
      "400 Give a date in the years 1970 to 2199."
    );
    expect(await asking(`${TODAY}&type=calls`)).toMatch(
      /^400 The type is one of nurse_call, /
    );
    expect(
      await asking(`${TODAY}&ward=${ward.wards["Ward A"].id}`, elsewhere)
    ).toBe("404 That ward was not found.");
  }
  expect(await refusal(lee, "GET", `/reports/records${TODAY}&cursor=1_2`)).toBe(
    "400 Use the nextCursor of the last page."
  );
  expect(
    (await lee.list("/audit")).filter(({ action }) => action === "exported")
  ).toEqual([]);
});
