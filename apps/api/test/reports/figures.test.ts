import { PRIORITIES } from "@nurse-call/models";
import { chartPeriods } from "../../src/rules/reports/report.rules";
import { openWard } from "../support/ward";
import { randomHistory, storeHistory, arrivalOf } from "./history";

// The calculation below shares no code with the report: it sorts plain numbers, and asks Intl the date.
const dateIn = new Intl.DateTimeFormat("sv", { timeZone: "America/New_York" });

function quantile(values, fraction) {
  if (values.length === 0) return null;
  const sorted = values.toSorted((a, b) => a - b);
  const rank = fraction * (sorted.length - 1);
  const [low, high] = [sorted[Math.floor(rank)], sorted[Math.ceil(rank)]];
  return expect.closeTo((low + (high - low) * (rank % 1)) / 1000, 6);
}

const COMPLETES = {
  nurse_call: () => true,
  duress: (item) => !item.cancelled,
  call: (item) => item.acceptMs !== null,
};

function calculate(items, type) {
  const ended = items.filter((item) => item.endMs !== null);
  const toComplete = ended.filter(COMPLETES[type]).map((item) => item.endMs);
  const toAccept = items
    .map((item) => item.acceptMs)
    .filter((ms) => ms !== null);
  const toArrive =
    type === "nurse_call"
      ? items.map(arrivalOf).filter((ms) => ms !== null)
      : [];
  return {
    count: items.length,
    completedCount: toComplete.length,
    unfinishedCount: items.length - ended.length,
    abandonedCount: ended.length - toComplete.length,
    escalatedCount:
      type === "call" ? 0 : items.filter((item) => item.escalations).length,
    medianAcceptSec: quantile(toAccept, 0.5),
    p90AcceptSec: quantile(toAccept, 0.9),
    arrivedCount: toArrive.length,
    medianArriveSec: quantile(toArrive, 0.5),
    p90ArriveSec: quantile(toArrive, 0.9),
    medianCompleteSec: quantile(toComplete, 0.5),
    p90CompleteSec: quantile(toComplete, 0.9),
  };
}

async function allPages(client, path) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await client.get(path + cursor);
    items.push(...page.items);
    cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
  }
  return items;
}

// In New York, 14 March 2027 has 23 hours and 7 November has 25.
const RANGES = [
  { from: "2027-03-14", to: "2027-03-14", unit: "hour", bars: 23 },
  { from: "2027-03-13", to: "2027-03-13", unit: "hour", bars: 24 },
  { from: "2027-11-07", to: "2027-11-07", unit: "hour", bars: 25 },
  { from: "2027-03-13", to: "2027-03-15", unit: "day", bars: 3 },
  { from: "2027-06-01", to: "2027-06-30", unit: "day", bars: 30 },
  { from: "2026-01-15", to: "2027-12-02", unit: "month", bars: 24 },
];
const MIDNIGHTS = ["2027-03-14T05:00Z", "2027-03-15T04:00Z"].map(Date.parse);

test("the figures, the chart and the records match an independent calculation over random histories", async () => {
  const ward = await openWard({}, { timeZone: "America/New_York" });
  const elsewhere = await ward.addSite("Elsewhere", "elsewhere");
  const history = [];
  const sampleSizes = new Set();

  for (const [seed, size] of [1, 1, 1, 40, 150].entries()) {
    const added = [
      ...randomHistory({
        seed,
        size,
        from: "2027-03-12T12:00Z",
        to: "2027-03-16T12:00Z",
        instants: size > 1 ? MIDNIGHTS.flatMap((at) => [at - 1, at, at]) : [],
      }),
      ...randomHistory({
        seed: seed + 100,
        size: Math.ceil(size / 4),
        from: "2027-11-07T02:00Z",
        to: "2027-11-08T07:00Z",
      }),
    ];
    await storeHistory(ward, added);
    history.push(
      ...added.map((item) => ({ ...item, date: dateIn.format(item.at) }))
    );

    for (const { from, to, unit, bars } of RANGES) {
      for (const [type, wardName] of [
        ["nurse_call"],
        ["nurse_call", "Ward B"],
        ["duress"],
        ["call", "Ward A"],
      ]) {
        const items = history.filter(
          (item) =>
            item.date >= from &&
            item.date <= to &&
            (!wardName || item.ward === wardName) &&
            !(type === "duress" && item.selfTest)
        );
        const query = `?from=${from}&to=${to}&type=${type}${wardName ? `&ward=${ward.wards[wardName].id}` : ""}`;
        const report = await ward.admin.get(`/reports${query}`);
        expect({ query, ...report }).toMatchObject({
          query,
          ...calculate(items, type),
        });
        sampleSizes.add(report.completedCount);

        const ofPriority = (priority) =>
          items.filter((item) => item.priority === priority);
        expect(report.byPriority).toEqual(
          type === "nurse_call"
            ? Object.fromEntries(
                PRIORITIES.map((name) => [
                  name,
                  calculate(ofPriority(name), type),
                ])
              )
            : null
        );

        const starts = report.series.points.map(({ startsAt }) =>
          Date.parse(startsAt)
        );
        expect([report.series.unit, starts.length]).toEqual([unit, bars]);
        expect(dateIn.format(starts[0] - 1) < from).toBe(true);
        const barOf = (item) =>
          starts.findLastIndex((start) => start <= item.at);
        expect(report.series.points.map(({ count }) => count)).toEqual(
          starts.map(
            (_start, bar) => items.filter((item) => barOf(item) === bar).length
          )
        );

        const listed = await allPages(
          ward.admin,
          `/reports/records${query}&limit=37`
        );
        expect(listed.map(({ id }) => id).sort()).toEqual(
          items.map(({ id }) => id).sort()
        );
        const times = listed.map(({ createdAt }) => createdAt);
        expect(times).toEqual(times.toSorted().reverse());
      }
    }
  }

  const sizes = [...sampleSizes];
  expect(sizes).toEqual(expect.arrayContaining([0, 1, 2]));
  expect(
    new Set(sizes.filter((size) => size > 10).map((size) => size % 2)).size
  ).toBe(2);

  const all = "?from=2027-01-01&to=2027-12-31";
  const narrowed = async (only) =>
    (await allPages(ward.admin, `/reports/records${all}&only=${only}`)).length;
  expect({
    unfinishedCount: await narrowed("unfinished"),
    escalatedCount: await narrowed("escalated"),
  }).toEqual({
    unfinishedCount: history.filter((item) => item.endMs === null).length,
    escalatedCount: history.filter((item) => item.escalations).length,
  });
  expect((await elsewhere.get(`/reports${all}`)).count).toBe(0);
  expect(await elsewhere.list(`/reports/records${all}`)).toEqual([]);
});

test.each([
  ["America/Santiago", "2027-09-05", "2027-09-05T04:00:00.000Z", 23],
  ["America/Santiago", "2027-04-03", "2027-04-03T03:00:00.000Z", 25],
  ["America/Havana", "2027-11-07", "2027-11-07T04:00:00.000Z", 25],
  ["Atlantic/Azores", "2027-10-31", "2027-10-31T00:00:00.000Z", 25],
  ["Asia/Beirut", "2027-03-28", "2027-03-27T22:00:00.000Z", 23],
  ["Asia/Kathmandu", "2027-01-06", "2027-01-05T18:15:00.000Z", 24],
])(
  "in %s, %s starts at %s and has %i hours",
  (timeZone, date, start, hours) => {
    const { periods } = chartPeriods({ from: date, to: date, timeZone });
    expect([
      new Date(periods[0].startsAt).toISOString(),
      periods.length,
    ]).toEqual([start, hours]);
  }
);
