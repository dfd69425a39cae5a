import { changedFields } from "./changed-fields";
import { FRESH_KEYS, keptKeys } from "./idempotency-keys";

describe("the fields that are sent", () => {
  const opened = { name: "Rowan", ids: ["a"], after: { urgent: 60, low: 300 } };

  test("are none, if nothing was changed", () => {
    expect(changedFields(structuredClone(opened), [opened])).toEqual({});
  });

  test("are single fields of a group, and whole lists", () => {
    const values = { ...opened, ids: [], after: { urgent: 90, low: 300 } };
    expect(changedFields(values, [opened])).toStrictEqual({
      ids: [],
      after: { urgent: 90 },
    });
  });

  test("include one that was cleared or switched off", () => {
    const values = { wardId: null, active: false };
    expect(changedFields(values, [{ wardId: "a", active: true }])).toEqual(
      values
    );
  });

  test("include one that was put back after a save with no answer", () => {
    const unanswered = { ...opened, name: "Elm" };
    expect(changedFields(opened, [opened, unanswered])).toEqual({
      name: "Rowan",
    });
  });
});

describe("an idempotency key", () => {
  test("is kept for each request, through a try that ends early", () => {
    const keys = keptKeys();
    const first = ["ana", "ben"].map(keys.nextTry());
    expect(first[0]).not.toBe(first[1]);
    keys.nextTry()("ana");
    expect(["ana", "ben"].map(keys.nextTry())).toEqual(first);
  });

  test("is new once the values change, even back to earlier ones", () => {
    const keys = keptKeys();
    const made = ["Elm", "Oak", "Elm"].map((name) => keys.nextTry()(name));
    expect(new Set(made).size).toBe(3);
  });

  test("is new after a success", () => {
    const keys = keptKeys();
    const first = keys.nextTry()("Elm");
    keys.forget();
    expect(keys.nextTry()("Elm")).not.toBe(first);
  });

  test("is new at every try of a write that must always act", () => {
    expect(FRESH_KEYS.nextTry()("key")).not.toBe(FRESH_KEYS.nextTry()("key"));
  });
});
