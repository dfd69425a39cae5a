import assert from "node:assert/strict";

const LEGAL_MOVES = [
  "open>accepted",
  "accepted>forwarded",
  "forwarded>accepted",
  "accepted>completed",
];

/** A call as its timeline alone says that it stands. */
export function replay(timeline) {
  const call = {
    state: "open",
    assigneeId: null,
    escalationLevel: 0,
    priority: null,
    pressCount: 1,
    outcomeCode: null,
  };
  for (const { action, actorId, details } of timeline) {
    const wasHeld = call.state === "accepted";
    for (const state of details.moves ?? []) {
      assert.ok(
        LEGAL_MOVES.includes(`${call.state}>${state}`),
        `Illegal move ${call.state}>${state}`
      );
      call.state = state;
    }
    if (action === "accepted" || action === "taken_over")
      call.assigneeId = actorId;
    if (["forwarded", "passed_on", "left_with_helper"].includes(action))
      call.assigneeId = details.toUserId;
    if (
      action === "handed_back" ||
      details.lostTarget ||
      (details.moves?.at(-1) === "completed" && !wasHeld)
    )
      call.assigneeId = null;
    if (action === "escalated") call.escalationLevel += 1;
    if (action === "carried_on") call.escalationLevel = details.level;
    if (action === "pressed_again") call.pressCount += 1;
    call.priority = details.priority ?? call.priority;
    call.outcomeCode = details.outcomeCode ?? call.outcomeCode;
  }
  return call;
}
