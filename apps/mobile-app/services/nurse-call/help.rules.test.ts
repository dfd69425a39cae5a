import "@/lib/i18n/i18n";
import { aNurseCall } from "@/test/records";
import { actionsFor } from "./actions.rules";
import { groupIntoCards, isFreeFor } from "./room-calls.rules";
import {
  helpStandingOf,
  reasonsOf,
  whoIsComing,
  whoNeedsWhat,
} from "./wording";

const person = (id: string) => ({ id, displayName: id });
const hand = aNurseCall("a", {
  reasonIcon: "other",
  reasonIcons: ["other"],
  help: "hand",
  helpAskedBy: person("Ana"),
  raisedAsHelp: true,
  awaitsHelp: true,
});
const answered = {
  ...hand,
  state: "accepted",
  assigneeId: "Ben",
  awaitsHelp: false,
  helpers: [person("Ben")],
};
const team = { ...answered, help: "team" };
const onAnasCall = { ...team, raisedAsHelp: false, assigneeId: "Ana" };

test.each([
  ["its asker never answers it", hand, "Ana", "complete", ["escalate"]],
  [
    "a colleague comes, or cannot",
    hand,
    "Cat",
    "join",
    ["decline", "forward", "escalate"],
  ],
  ["one hand is enough", answered, "Cat", null, ["escalate"]],
  ["each of a team answers", team, "Cat", "join", ["decline", "escalate"]],
  [
    "a lead may also end it",
    team,
    "Lee",
    "join",
    ["decline", "forward", "escalate", "complete"],
  ],
  [
    "a helper completes it, or turns back",
    team,
    "Ben",
    "complete",
    ["turnBack", "forward", "keep"],
  ],
  [
    "a helper leaves a patient's call to its holder",
    onAnasCall,
    "Ben",
    null,
    ["turnBack"],
  ],
])("%s", (_rule, call, id, main, others) => {
  const user = { id, isLead: id === "Lee" };
  expect(actionsFor(call, { user, alerted: true })).toEqual({ main, others });
});

test("Accept all never takes a call for help, which has a card of its own", () => {
  const [drink, pain] = [aNurseCall("b"), aNurseCall("c")];
  expect(isFreeFor(hand, { id: "Cat", roleIds: [] }, undefined)).toBe(false);
  expect(groupIntoCards([drink, hand, pain])).toEqual([[drink, pain], [hand]]);
});

test.each([
  [hand, "Ana", "Nobody is coming yet"],
  [answered, "Ana", "Ben is coming"],
  [answered, "Ben", "You are coming"],
  [{ ...team, awaitsHelp: true }, "Ana", "Nobody else is coming yet"],
  [
    { ...team, helpers: ["Ben", "Doc"].map(person) },
    "Ana",
    "Ben, Doc are coming",
  ],
  [{ ...team, arrivedAt: hand.createdAt }, "Ana", "Helping: Ben"],
])("who is coming is worded for its reader (%#)", (call, viewerId, words) => {
  expect(helpStandingOf(call, viewerId)).toBe(words);
});

test("a call that 0.1.0 saved, with none of the help fields, is an ordinary call", () => {
  const added = /^(help|awaitsHelp|raisedAsHelp|arrivedAt)/;
  const old = Object.fromEntries(
    Object.entries(aNurseCall("a")).filter(([name]) => !added.test(name))
  );
  expect(actionsFor(old, { user: { id: "Ana" } }).main).toBe("accept");
  expect([
    reasonsOf(old),
    whoIsComing(old, "Ana"),
    whoNeedsWhat(old, "Ana"),
  ]).toEqual(["Pain", "", null]);
});
