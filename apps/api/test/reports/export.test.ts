import Papa from "papaparse";
import { openWard } from "../support/ward";
import { insertRecords, randomHistory, storedCall } from "./history";

const DAY = "?from=2027-07-06&to=2027-07-06";

function parse(answer) {
  const { data, errors } = Papa.parse(answer.body, {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

test("the CSV reaches Excel as it was written: accents, offsets, room codes, and no formulas", async () => {
  const ward = await openWard(
    { lee: "lead" },
    {
      start: "2027-07-06T09:00:00Z",
      timeZone: "America/St_Johns",
      strict: false,
    }
  );
  const { lee } = ward.people;
  const zoe = await ward.addPerson("zoe", "float", {
    displayName: "Zoë Ñúñez",
  });
  const { id: wardId } = await ward.admin.post("/wards", { name: "=Émeraude" });
  const cases = [
    ["3-4", '="3-4"', "=SUM(A1:A9)", "'=SUM(A1:A9)"],
    ["007", '="007"', "+44 20 7946", "'+44 20 7946"],
    ["1E5", '="1E5"', "-2+3", "'-2+3"],
    ["MAR1", '="MAR1"', "@SUM(1)", "'@SUM(1)"],
    ["-A", '="-A"', '="007"', `'="007"`],
    ["TRUE", '="TRUE"', "ok;=1+1\n=2+2", "ok;'=1+1\n'=2+2"],
    ["14C", "14C", 'Said "é", then\r\nslept 😴', 'Said "é", then\r\nslept 😴'],
    ["30", "30", "BP 120-80, a=b", "BP 120-80, a=b"],
  ];
  const calls = [];
  for (const [code, , note] of cases) {
    await ward.admin.post("/rooms", { wardId, code });
    calls.push(
      await zoe.raise(code, "routine", { note, patientLabel: "Françoise 李" })
    );
    await ward.clock.advance({ seconds: 1, milliseconds: 250 });
  }
  await zoe.onCall(calls[0], "accept");
  await ward.clock.advance({ seconds: 30 });
  await zoe.onCall(calls[0], "complete", { outcomeCode: "care_given" });
  for (const text of ["=Wrong room", "It was 3-5"])
    await lee.post("/corrections", {
      type: "nurse_call",
      recordId: calls[0].id,
      text,
    });

  const answer = await lee.send("GET", `/reports.csv${DAY}`);
  expect(answer.headers).toMatchObject({
    "content-type": "text/csv; charset=utf-8",
    "content-disposition":
      'attachment; filename="nurse-call-report-2027-07-06.csv"',
  });
  expect([...answer.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = parse(answer);
  expect(rows.map(({ room, note }) => [room, note])).toEqual(
    cases.map(([, room, , note]) => [room, note])
  );
  expect(rows[0]).toEqual({
    id: calls[0].id,
    createdAt: "2027-07-06T06:30:00-02:30",
    ward: "'=Émeraude",
    room: '="3-4"',
    location: "",
    patientLabel: "Françoise 李",
    priority: "routine",
    reason: "pain",
    source: "manual",
    raisedBy: "Zoë Ñúñez",
    state: "completed",
    assignee: "Zoë Ñúñez",
    acceptedAt: "2027-07-06T06:30:10-02:30",
    completedAt: "2027-07-06T06:30:40-02:30",
    acceptSec: "10",
    completeSec: "40",
    escalationLevel: "0",
    outcome: "care_given",
    note: "'=SUM(A1:A9)",
    corrections: "'=Wrong room | It was 3-5",
    arrivedAt: "",
    arriveSec: "",
  });
  expect(rows[1]).toMatchObject({
    state: "open",
    acceptedAt: "",
    acceptSec: "",
  });
  const semicolonCells = answer.body.split(/[;\r\n]/);
  expect(semicolonCells.filter((cell) => /^"?[=+\-@]/.test(cell))).toEqual([]);

  const [newest] = await lee.list("/audit?limit=1");
  expect(newest).toMatchObject({
    entityType: "report",
    action: "exported",
    actorId: lee.id,
    details: {
      type: "nurse_call",
      from: "2027-07-06",
      to: "2027-07-06",
      ward: null,
    },
  });
});

test("a long export has every record once, in order, with each time's own offset across a clock change", async () => {
  const ward = await openWard();
  const change = Date.parse("2027-10-31T01:00:00Z");
  const history = randomHistory({
    seed: 7,
    size: 1300,
    from: "2027-10-30T23:00Z",
    to: "2027-10-31T23:59Z",
    // More than a page of records share one millisecond.
    instants: [change - 1, ...Array(600).fill(change)],
  });
  const common = { siteId: ward.site.id, wardId: null };
  await insertRecords(
    ward,
    "nurseCalls",
    history.map((item) => storedCall(item, common))
  );

  const path = "/reports.csv?from=2027-10-31&to=2027-10-31";
  const rows = parse(await ward.admin.send("GET", path));
  const atOf = new Map(history.map(({ id, at }) => [id, at]));
  expect(rows.map(({ id }) => id).sort()).toEqual([...atOf.keys()].sort());
  const times = rows.map(({ id }) => atOf.get(id));
  expect(times).toEqual(times.toSorted((a, b) => a - b));
  expect(rows.map(({ createdAt }) => Date.parse(createdAt))).toEqual(
    times.map((at) => at - (at % 1000))
  );
  const shown = (at) => rows[times.indexOf(at)].createdAt;
  expect([shown(change - 1), shown(change)]).toEqual([
    "2027-10-31T01:59:59+01:00",
    "2027-10-31T01:00:00+00:00",
  ]);

  const empty = await ward.admin.send("GET", `/reports.csv${DAY}&type=message`);
  expect(empty.body).toBe(
    "\uFEFFid,createdAt,ward,room,from,to,state,corrections\r\n"
  );
});

test("an export that fails part way is cut off and logged, and the next one works", async () => {
  const ward = await openWard();
  const history = randomHistory({
    seed: 1,
    size: 900,
    from: "2027-07-06T01:00Z",
    to: "2027-07-06T02:00Z",
  });
  const common = { siteId: ward.site.id, wardId: null };
  const calls = history.map((item) => storedCall(item, common));
  // No calendar reaches this time, so the last page cannot be written.
  const damaged = {
    ...calls[0],
    createdAt: Date.parse("2027-07-06T03:00Z"),
    acceptedAt: 9e15,
  };
  await insertRecords(ward, "nurseCalls", [damaged, ...calls.slice(1)]);

  await expect(ward.admin.send("GET", `/reports.csv${DAY}`)).rejects.toThrow();
  expect(ward.errors.splice(0)).toEqual([
    expect.stringContaining("An export failed"),
  ]);

  await ward.server.engine.db
    .updateTable("nurseCalls")
    .set({ acceptedAt: null })
    .where("id", "=", damaged.id)
    .execute();
  expect(
    parse(await ward.admin.send("GET", `/reports.csv${DAY}`))
  ).toHaveLength(900);
});
