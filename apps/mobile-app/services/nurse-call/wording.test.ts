import { NURSE_CALL_ALERT_REASONS } from "@nurse-call/models";
import { outcomeLabel, wordingFor } from "@/lib/i18n/wording";
import { en } from "@/locales/en";
import { describeQueuedRaise, timelineValues, whyAlerted } from "./wording";

const line = (action, details, actorName = null) =>
  wordingFor("audit.nurse_call", action, {
    actor: actorName,
    ...details,
    ...timelineValues({ action, details, actorName }),
  });

test.each(NURSE_CALL_ALERT_REASONS)(
  "an alert for %s says why it came",
  (reason) => {
    expect(en.requests.why).toHaveProperty(reason);
    expect(en.requests.round).toHaveProperty(reason);
  }
);

test("a widened alert names whose phone missed it, or says that none got it", () => {
  const why = (names) =>
    whyAlerted({ reason: "undelivered", names }, { escalationLevel: 0 });
  expect(why(["Ana"])).toBe("Ana's phone did not get this");
  expect(why([])).toBe("No other phone got this");
});

test("the timeline puts codes into words", () => {
  expect(line("raised", { priority: "urgent", reasonIcon: "iv" })).toBe(
    "Raised by the call button: IV drip, Urgent"
  );
  expect(line("escalated", { level: 2, manual: true }, "Ana")).toBe(
    "Escalated to level 2 by Ana"
  );
  expect(line("widened", { circle: "leads", why: "undelivered" })).toBe(
    "Widened to the leads: no phone got it"
  );
  expect(line("alerted", { count: 40, names: ["A", "B", "C", "D", "E"] })).toBe(
    "Alerted A, B, C and 37 more"
  );
});

test("names and a site's own outcomes stay text", () => {
  expect(outcomeLabel("Seen: Dr. {{x}}")).toBe("Seen: Dr. {{x}}");
  expect(outcomeLabel("constructor")).toBe("Constructor");
  expect(line("accepted", {}, "$t(common.back)")).toBe(
    "$t(common.back) accepted"
  );
});

test("only a queued urgent or emergency request says to seek help directly", () => {
  expect(describeQueuedRaise("urgent")).toBe(
    "Queued. Nobody has been told yet. Seek help directly"
  );
  expect(describeQueuedRaise("assistance")).toBe(
    "Queued. Nobody has been told yet"
  );
});
