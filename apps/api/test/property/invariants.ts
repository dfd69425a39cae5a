import assert from "node:assert/strict";
import { subjectOf } from "../support/phone";

// Written from the rules, with none of the server's own targeting code.
const LEGAL_MOVES = [
  "open>accepted",
  "accepted>forwarded",
  "forwarded>accepted",
  "accepted>completed",
];
const CIRCLES = ["holders", "leads", "ward", "shift", "signedIn"];

/** Who is in each circle of a call at an instant, from the shifts as the API lists them. */
function circlesAt(ward, shifts, call, at) {
  const running = shifts.filter(({ endsAt }) => Date.parse(endsAt) > at);
  const resting = running.filter(
    ({ breakEndsAt }) => Date.parse(breakEndsAt) > at
  );
  const ids = (list) => list.map(({ userId }) => userId);
  const isFree = (id) =>
    ids(running).includes(id) && !ids(resting).includes(id);
  const wardRooms = Object.values(ward.rooms)
    .filter(({ wardId }) => wardId === call.wardId)
    .map(({ id }) => id);

  const own = ids(
    running.filter(({ roomIds }) => roomIds.includes(call.roomId))
  );
  const covers = resting
    .filter(({ userId }) => own.includes(userId))
    .map(({ coverUserId }) => coverUserId);
  return {
    isFree,
    holders: [...own, ...covers.filter(isFree)],
    leads: ids(running).filter((id) => id === ward.people.lee.id),
    ward: ids(
      running.filter(
        ({ roomIds, wardId }) =>
          wardId === call.wardId || roomIds.some((id) => wardRooms.includes(id))
      )
    ),
    shift: ids(running),
    signedIn: [ward.admin, ...Object.values(ward.people)]
      .filter(({ token }) => token)
      .map(({ id }) => id),
  };
}

/** The circle that a call falls back to when it is routed afresh. */
function firstStaffed(circles) {
  return (
    ["holders", "leads", "shift"].find((name) =>
      circles[name].some(circles.isFree)
    ) ?? "signedIn"
  );
}

function replay(timeline) {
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
    if (action === "forwarded" || action === "passed_on")
      call.assigneeId = details.toUserId;
    if (
      action === "handed_back" ||
      details.lostTarget ||
      (action === "cleared_at_bedside" && !wasHeld)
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

/** Checks a ward after each step, remembering how far each call's history lets it reach. */
export class Invariants {
  #calls = new Map();

  constructor(private readonly ward) {}

  /** `shiftsBefore` covers the alerts that fell due while the step let time pass. */
  async check(shiftsBefore, elapsedSec) {
    const { ward } = this;
    await ward.settle();
    const { db } = ward.server.engine;
    const shifts =
      elapsedSec > 0
        ? shiftsBefore
        : await ward.admin.list("/shift-assignments");
    for (const { id } of await db
      .selectFrom("nurseCalls")
      .select("id")
      .execute()) {
      const memory = this.#calls.get(id) ?? {
        seen: 0,
        reach: 0,
        named: [],
        done: false,
      };
      this.#calls.set(id, memory);
      if (memory.done) continue;
      const call = await ward.admin.get(`/requests/${id}`);
      const replayed = replay(call.timeline);
      assert.deepEqual(
        Object.fromEntries(
          Object.keys(replayed).map((field) => [field, call[field]])
        ),
        replayed
      );

      const rounds = call.timeline
        .slice(memory.seen)
        .filter(({ action }) => action === "alerted");
      assert.ok(
        rounds.length <=
          3 + (elapsedSec > 0 ? 4 + Math.ceil(elapsedSec / 15) : 0),
        "A run of alerts"
      );
      this.#checkAudiences(call, memory, shifts);
      await this.#checkManaged(call);
      memory.done = call.state === "completed";
    }
  }

  #checkAudiences(call, memory, shifts) {
    const reachTo = (circle) =>
      (memory.reach = Math.max(memory.reach, CIRCLES.indexOf(circle)));
    for (const [
      index,
      { action, actorId, at, details },
    ] of call.timeline.entries()) {
      if (index < memory.seen) continue;
      const circles = circlesAt(this.ward, shifts, call, Date.parse(at));
      const {
        escalationLevel: level,
        priority,
        assigneeId,
      } = replay(call.timeline.slice(0, index + 1));
      if (["raised", "handed_back", "escalated"].includes(action))
        reachTo(firstStaffed(circles));
      // A call is routed again only when those it was with have gone or declined.
      if (action === "rerouted" || action === "nobody_left")
        reachTo("signedIn");
      if (action === "widened") reachTo(details.circle);
      if (action === "overdue" || level >= 2) reachTo("leads");
      if (level === 3 || (level === 2 && !circles.leads.some(circles.isFree)))
        reachTo("shift");
      memory.named.push(
        details.toUserId,
        details.moves?.at(-1) === "accepted" && actorId
      );
      if (action !== "alerted") continue;

      const told = call.alerts
        .find(({ id }) => id === details.alertId)
        .audience.map(({ id }) => id);
      const throughBreaks = priority === "emergency" || level === 3;
      const isDisturbable = (id) =>
        circles.isFree(id) || (throughBreaks && circles.shift.includes(id));
      const reached = CIRCLES.slice(0, memory.reach + 1).flatMap((name) =>
        name === "signedIn"
          ? circles.signedIn
          : circles[name].filter(isDisturbable)
      );
      const allowed = [
        ...reached,
        ...memory.named.filter(isDisturbable),
        assigneeId,
      ];
      assert.deepEqual(
        told.filter((id) => !allowed.includes(id)),
        [],
        `Alerted outside the rules: ${details.reason} at level ${level}`
      );
      if (details.reason === "raised")
        assert.deepEqual(
          circles.holders.filter(
            (id) => isDisturbable(id) && !told.includes(id)
          ),
          [],
          "A holder was not alerted"
        );
    }
    memory.seen = call.timeline.length;
  }

  async #checkManaged(call) {
    const { ward } = this;
    const { db } = ward.server.engine;
    const deadlines = await db
      .selectFrom("deadlines")
      .selectAll()
      .where("subjectId", "=", call.id)
      .execute();
    const open = await db
      .selectFrom("alerts")
      .select("sounding")
      .where("subjectId", "=", call.id)
      .execute();
    const audience = open.flatMap(({ sounding }) => JSON.parse(sounding) ?? []);

    for (const { id, phone } of Object.values(ward.people)) {
      const sounding = [...phone.sounding.values()].filter(
        (alert) => subjectOf(alert) === call.id
      );
      assert.equal(
        sounding.length,
        Number(phone.isConnected && audience.includes(id)),
        "A phone disagrees with the server"
      );
    }
    if (call.state === "completed")
      return assert.equal(
        deadlines.length + audience.length,
        0,
        "A completed call is still live"
      );

    assert.ok(
      deadlines.some(({ kind }) => kind === "call.step"),
      "An unfinished call has no deadline"
    );
    assert.ok(
      deadlines.every(({ dueAt }) => dueAt > ward.clock.now()),
      "A deadline has passed"
    );
    if (call.state === "accepted") {
      assert.ok(
        Object.values(ward.people).some(
          ({ id, token }) => token && id === call.assigneeId
        ),
        "Its holder has gone"
      );
    } else {
      const shifts = await ward.admin.list("/shift-assignments");
      const circles = circlesAt(ward, shifts, call, ward.clock.now());
      const decliners = call.timeline
        .filter(({ action }) => action === "declined")
        .map(({ actorId }) => actorId);
      const untold = circles.holders.filter(
        (id) =>
          circles.isFree(id) &&
          !audience.includes(id) &&
          !decliners.includes(id)
      );
      assert.ok(
        call.state !== "open" || untold.length === 0,
        "A holder is not being told"
      );
      assert.ok(
        this.#calls.get(call.id).reach > 0 ||
          call.state !== "open" ||
          audience.every((id) => circles.holders.includes(id)),
        "It still sounds for someone who no longer holds the room"
      );
      assert.ok(
        audience.length > 0 || call.deliveredCount === 0,
        "Nobody is told, and the screens do not say so"
      );
      const isWidening = deadlines.some(({ kind }) => kind === "call.delivery");
      const hasReachedAll =
        this.#calls.get(call.id).reach === CIRCLES.length - 1;
      assert.ok(
        call.deliveredCount > 0 || isWidening || hasReachedAll,
        "No phone has it, and it is not widening"
      );
    }
  }
}
