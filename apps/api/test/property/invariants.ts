import assert from "node:assert/strict";
import { subjectOf } from "../support/phone";
import { checkAudiences } from "./audiences";
import { CIRCLES, circlesAt } from "./circles";
import { replay } from "./replay";

/** Checks a ward after each step, remembering how far each call's history lets it reach. */
export class Invariants {
  #calls = new Map();

  constructor(private readonly ward) {}

  /** The ward as a step finds it. */
  async look() {
    const { ward } = this;
    const connected = Object.values(ward.people).filter(
      ({ phone }) => phone.isConnected
    );
    return {
      shifts: await ward.admin.list("/shift-assignments"),
      calls: await ward.admin.list("/requests?scope=site"),
      connectedIds: connected.map(({ id }) => id),
      hearing: connected.flatMap(({ id, phone }) =>
        [...phone.sounding.values()].map((alert) => `${id} ${subjectOf(alert)}`)
      ),
    };
  }

  /** The shifts from `before` cover the alerts that fell due while the step let time pass. */
  async check(before, elapsedSec) {
    const { ward } = this;
    await ward.settle();
    const { db } = ward.server.engine;
    const shifts =
      elapsedSec > 0
        ? before.shifts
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
      checkAudiences(ward, call, memory, { ...before, shifts });
      await this.#checkManaged(call);
      memory.done = call.state === "completed";
    }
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
    if (call.help)
      assert.ok(
        call.assigneeId === call.helpAskedBy.id ||
          !audience.includes(call.helpAskedBy.id),
        "The asker is being told of her own call for help"
      );
    if (call.awaitsHelp) {
      assert.ok(
        !audience.includes(call.helpAskedBy.id),
        "The asker's phone is sounding"
      );
      assert.ok(
        call.deliveredCount > 0 ||
          deadlines.some(({ kind }) => kind === "call.delivery") ||
          this.#calls.get(call.id).reach === CIRCLES.length - 1,
        "No phone has a call for help, and it is not widening"
      );
    }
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
      const isForFirstResponder =
        call.reasonIcon === "drink" &&
        call.priority !== "emergency" &&
        call.escalationLevel === 0 &&
        audience.includes(ward.people.amy.id);
      const untold = circles.holders.filter(
        (id) =>
          circles.isFree(id) &&
          !audience.includes(id) &&
          !decliners.includes(id)
      );
      assert.ok(
        call.state !== "open" ||
          isForFirstResponder ||
          call.help ||
          untold.length === 0,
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
