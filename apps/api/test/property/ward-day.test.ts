import fc from "fast-check";
import * as bedsideRules from "../../src/rules/nurse-call/bedside.rules";
import * as deliveryRules from "../../src/rules/nurse-call/delivery.rules";
import { Staffing } from "../../src/rules/engine/staffing";
import { Tx } from "../../src/services/engine/transaction";
import { addDuty } from "../support/duties";
import { openWard } from "../support/ward";
import { Invariants } from "./invariants";
import { Presses } from "./presses";
import { busyRoom, play, STAFF, wardDay } from "./ward-day";

// Copies, whose functions can be spied on.
jest.mock("../../src/rules/nurse-call/delivery.rules", () => ({
  __esModule: true,
  ...jest.requireActual("../../src/rules/nurse-call/delivery.rules"),
}));
jest.mock("../../src/rules/nurse-call/bedside.rules", () => ({
  __esModule: true,
  ...jest.requireActual("../../src/rules/nurse-call/bedside.rules"),
}));

// To search further: PROPERTY_SEED=7 PROPERTY_RUNS=500
const seed = Number(process.env.PROPERTY_SEED ?? 20270106);
const numRuns = Number(process.env.PROPERTY_RUNS ?? 10);

function nothingIsUnmanaged(days) {
  return fc.asyncProperty(days, async (moves) => {
    const ward = await openWard(STAFF, { strict: false });
    await addDuty(ward, "Carer", { firstFor: ["drink"] }, ["amy"]);
    await addDuty(ward, "Resus", { emergencyTeam: true }, ["far"]);
    const invariants = new Invariants(ward);
    const presses = new Presses(ward);
    const unsent = [];
    try {
      for (const move of moves) {
        const before = await invariants.look();
        await play(ward, move, presses, unsent);
        await invariants.check(before, move.seconds ?? 0);
        await presses.check();
      }
    } finally {
      await ward.close();
    }
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["on a random day", wardDay, numRuns],
  ["in a busy room", busyRoom, Math.ceil(numRuns / 2)],
])(
  "%s no call goes unmanaged, every press is answered and nobody else is disturbed",
  async (_, days, numRuns) => {
    await fc.assert(nothingIsUnmanaged(days), {
      seed,
      numRuns,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  numRuns * 15_000
);

describe("the property fails when a rule is broken on purpose", () => {
  async function failure(days = wardDay) {
    const { errorInstance } = await fc.check(nothingIsUnmanaged(days), {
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

  test("a press joins whatever call its bell has open", async () => {
    jest
      .spyOn(bedsideRules, "callToJoin")
      .mockImplementation((_, unfinished) => unfinished[0]);
    expect(await failure(busyRoom)).toMatch(/^A press is/);
  });

  test("a late Complete closes the presses made since it was tapped", async () => {
    jest.spyOn(bedsideRules, "hasUnseenPress").mockReturnValue(false);
    expect(await failure(busyRoom)).toMatch("someone who had not seen it");
  });

  test("a call widens although a phone has it", async () => {
    jest.spyOn(deliveryRules, "receive").mockImplementation(() => {});
    expect(await failure()).toMatch("A widening was not due: undelivered");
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
