import { addSiteDays, HOUR_MS, toIso } from "@nurse-call/models";
import fc from "fast-check";
import { described, patternNamed, roster } from "../support/roster";
import { openWard } from "../support/ward";

// To search further: PROPERTY_SEED=7 PROPERTY_RUNS=500
const seed = Number(process.env.PROPERTY_SEED ?? 20270111);
const numRuns = Number(process.env.PROPERTY_RUNS ?? 4);

const MONDAY = "2027-01-11";
const NEXT_MONDAY = "2027-01-18";
const person = fc.constantFrom("ana", "ben", "lee");
const place = fc.constantFrom("1-4", "5-8", "float");
const shift = fc.constantFrom("Day", "Evening", "Night");

/** Each planned shift, and what is done from some time around its start. */
const week = fc.uniqueArray(
  fc.record({
    who: person,
    place,
    shift,
    day: fc.integer({ min: 0, max: 6 }),
    isShort: fc.boolean(),
    arrivesAfterMin: fc.integer({ min: -230, max: 120 }),
    moves: fc.array(
      fc.record({
        action: fc.constantFrom(
          "confirm",
          "confirm",
          "choose",
          "instead",
          "asWell",
          "extend",
          "shorten",
          "break",
          "end",
          "logOut"
        ),
        place,
        shift,
        minutes: fc.integer({ min: 0, max: 150 }),
      }),
      { minLength: 2, maxLength: 6 }
    ),
  }),
  {
    minLength: 6,
    maxLength: 10,
    selector: (one) => `${one.who}${one.day}${one.shift}`,
  }
);

const SHORT_ENDS = { Day: "11:00", Evening: "19:00", Night: "02:00" };

async function act(ward, who, move) {
  const now = toIso(ward.clock.now());
  const attempt = async (path, body?) => {
    const { status } = await who.send("POST", path, body);
    expect([200, 201, 204, 400, 409]).toContain(status);
  };
  const own = await who.list("/roster/mine");
  const running = own.find(({ startsAt }) => startsAt <= now);
  const [next] = own;
  const other = {
    assignmentId: (await ward.assignment(move.place)).id,
    shiftId: (await patternNamed(ward, move.shift)).id,
  };
  const start = (body) => attempt("/shift-assignments", body);
  const onShift = (action, body?) =>
    running && attempt(`/shift-assignments/${running.id}/${action}`, body);
  const endMoved = (hours) =>
    running && { endsAt: toIso(Date.parse(running.endsAt) + hours * HOUR_MS) };

  await {
    confirm: () =>
      next && start({ assignmentId: next.assignmentId, endsAt: next.endsAt }),
    choose: () => start({ ...other, replacesId: next?.id }),
    instead: () =>
      running &&
      start({ ...other, endsAt: running.endsAt, replacesId: running.id }),
    asWell: () => start(other),
    extend: () => onShift("extend", endMoved(2)),
    shorten: () => onShift("shorten", endMoved(-2)),
    break: () => onShift("break", { minutes: 20 }),
    end: () => onShift("end"),
    logOut: () => who.post("/auth/logout").then(() => who.signIn()),
  }[move.action]();
}

test(
  "whatever is worked in a week, its plan is unchanged and is what a copy repeats",
  async () => {
    const staysAsPlanned = fc.asyncProperty(week, async (planned) => {
      const ward = await openWard(
        { ana: "off", ben: "off", lee: "lead off" },
        { start: "2027-01-10T22:00:00Z", unconnected: true }
      );
      const planOf = async (from) =>
        (await ward.admin.list(`/roster?from=${from}&days=7`))
          .filter(({ plan }) => plan)
          .map(({ date, userName, plan }) => ({
            line: `${Date.parse(date) - Date.parse(from)} ${userName} ${described(plan)} ${plan.roomIds}`,
            plan,
          }))
          .sort((a, b) => a.line.localeCompare(b.line));
      try {
        const arrivals = [];
        for (const one of planned) {
          const date = addSiteDays(MONDAY, one.day);
          const hours = one.isShort ? { endTime: SHORT_ENDS[one.shift] } : {};
          const { startsAt } = await roster(
            ward,
            one.who,
            one.place,
            one.shift,
            date,
            hours
          );
          arrivals.push({
            ...one,
            at: Date.parse(startsAt) + one.arrivesAfterMin * 60_000,
          });
        }
        const before = await planOf(MONDAY);
        expect(before).toHaveLength(planned.length);

        for (const { who, at, moves } of arrivals.sort((a, b) => a.at - b.at)) {
          await ward.clock.advanceTo(Math.max(at, ward.clock.now()));
          for (const one of [ward.admin, ward.people[who]]) await one.signIn();
          for (const move of moves) {
            await act(ward, ward.people[who], move);
            await ward.clock.advance({ minutes: move.minutes });
          }
        }
        await ward.admin.signIn();
        expect(await planOf(MONDAY)).toEqual(before);

        const to = addSiteDays(NEXT_MONDAY, 7);
        await ward.admin.post("/roster/copy", { from: MONDAY, days: 7, to });
        const linesOf = (plan) => plan.map(({ line }) => line);
        expect(linesOf(await planOf(to))).toEqual(linesOf(before));
      } finally {
        await ward.close();
      }
    });
    await fc.assert(staysAsPlanned, { seed, numRuns, endOnFailure: true });
  },
  30_000 * numRuns
);
