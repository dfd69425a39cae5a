import fc from "fast-check";
import { Staffing } from "../../src/rules/staffing";
import { Tx } from "../../src/services/engine/transaction";
import { openWard } from "../support/ward";
import { Invariants } from "./invariants";
import { play, STAFF, wardDay } from "./ward-day";

// To search further: PROPERTY_SEED=7 PROPERTY_RUNS=500
const seed = Number(process.env.PROPERTY_SEED ?? 20270106);
const numRuns = Number(process.env.PROPERTY_RUNS ?? 10);

const nothingIsUnmanaged = fc.asyncProperty(wardDay, async (moves) => {
  const ward = await openWard(STAFF, { strict: false });
  const invariants = new Invariants(ward);
  try {
    for (const move of moves) {
      const shiftsBefore = await ward.admin.list("/shift-assignments");
      await play(ward, move);
      await invariants.check(shiftsBefore, move.seconds ?? 0);
    }
  } finally {
    await ward.close();
  }
});

afterEach(() => jest.restoreAllMocks());

test(
  "on a random day no call goes unmanaged and nobody else is disturbed",
  async () => {
    await fc.assert(nothingIsUnmanaged, {
      seed,
      numRuns,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  numRuns * 15_000
);

describe("the property fails when a rule is broken on purpose", () => {
  async function failure() {
    const { errorInstance } = await fc.check(nothingIsUnmanaged, {
      seed,
      numRuns,
      endOnFailure: true,
    });
    return errorInstance?.message;
  }

  test("a room's calls go to everyone on shift", async () => {
    jest
      .spyOn(Staffing.prototype, "holders")
      .mockImplementation(function (_, breaks) {
        return this.everyone(breaks);
      });
    expect(await failure()).toMatch("Alerted outside the rules");
  });

  test("escalation deadlines are not stored", async () => {
    const { setDeadline } = Tx.prototype;
    jest.spyOn(Tx.prototype, "setDeadline").mockImplementation(function (
      kind,
      ...rest
    ) {
      if (kind !== "call.step") setDeadline.call(this, kind, ...rest);
    });
    expect(await failure()).toMatch("An unfinished call has no deadline");
  });
});
