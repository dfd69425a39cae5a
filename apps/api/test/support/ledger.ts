import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { openDatabase } from "../../src/db/database";
import { groupBy } from "../../src/rules/sets";

class Unanswered extends Error {}

/** The audit entry that each write must leave, and what its record must then say. */
const PROOFS = {
  raise: ["raised", (row, body) => row.note === body.note],
  accept: ["accepted", (row) => row.acceptedAt !== null],
  complete: ["completed", (row) => row.state === "completed"],
  duress: ["raised", (row, body) => row.locationText === body.locationText],
  resolve: ["resolved", (row) => row.state === "resolved"],
  message: ["sent", (row, body) => row.text === body.text],
} as const;

/** One shift's worth of writes, over and over. Each `yield` is given the server's answer. */
function* errands(colleague) {
  for (;;) {
    const text = randomUUID();
    const call = yield [
      "raise",
      "/requests",
      { roomCode: "3", priority: "urgent", reasonIcon: "pain", note: text },
    ];
    yield ["message", "/messages", { toUserIds: [colleague.id], text }];
    const event = yield ["duress", "/duress", { locationText: text }];
    yield ["resolve", `/duress/${event.id}/resolve`, {}];
    yield ["accept", `/requests/${call.id}/accept`, {}];
    yield [
      "complete",
      `/requests/${call.id}/complete`,
      { outcomeCode: "care_given" },
    ];
  }
}

/** Writes as phones do, repeating an unanswered write under its key, and remembers each that was acknowledged. */
export class Ledger {
  readonly acknowledged = [];
  readonly #writers;

  constructor(people) {
    this.#writers = people.map((person, index) => {
      const script = errands(people[(index + 1) % people.length]);
      return { person, script, next: script.next().value, key: randomUUID() };
    });
  }

  /** Everyone writes until the server stops answering, or `isDone`. */
  async write(isDone = () => false) {
    await Promise.all(
      this.#writers.map(async (writer) => {
        try {
          do await this.#step(writer);
          while (!isDone());
        } catch (error) {
          if (!(error instanceof Unanswered)) throw error;
        }
      })
    );
  }

  async #step(writer) {
    const [kind, path, body] = writer.next;
    const answer = await writer.person
      .send("POST", path, body, { "Idempotency-Key": writer.key })
      .catch(() => undefined);
    if (!answer || answer.status === 503) throw new Unanswered();
    assert.ok(
      answer.status < 300,
      `${path} gave ${answer.status} ${answer.bytes}`
    );
    this.acknowledged.push({ kind, id: answer.body.id, body });
    writer.next = writer.script.next(answer.body).value;
    writer.key = randomUUID();
  }

  /** Each write is in the store and once in the audit log, none was made twice, and no level fired twice. */
  async verify(location, writes = this.acknowledged) {
    const { db } = openDatabase(location, () => {});
    const read = (table) => db.selectFrom(table).selectAll().execute();
    try {
      const [calls, events, messages, audit] = [
        await read("nurseCalls"),
        await read("duressEvents"),
        await read("messages"),
        await db
          .selectFrom("auditEvents")
          .select(["entityId", "action", "details"])
          .where("action", "!=", "alerted")
          .orderBy("id")
          .execute(),
      ];
      const rows = new Map(
        [...calls, ...events, ...messages].map((row) => [row.id, row])
      );
      const entries = groupBy(
        audit,
        ({ entityId, action }) => `${entityId} ${action}`
      );
      for (const { kind, id, body } of writes) {
        const [action, isStored] = PROOFS[kind];
        assert.ok(
          rows.has(id) && isStored(rows.get(id), body),
          `${kind} ${id} was lost`
        );
        assert.equal(
          entries.get(`${id} ${action}`)?.length,
          1,
          `${kind} ${id} is not audited once`
        );
      }
      for (const texts of [
        calls.map((call) => call.note ?? call.id),
        events.map((event) => event.locationText),
        messages.map((message) => message.text),
      ])
        assert.equal(
          new Set(texts).size,
          texts.length,
          "A write was made twice"
        );
      for (const { id, escalationLevel } of calls) {
        const levels = (entries.get(`${id} escalated`) ?? []).map(
          ({ details }) => JSON.parse(details).level
        );
        // The audit log is read later, so it may have gone further.
        assert.ok(levels.length >= escalationLevel, `${id} rose unaudited`);
        assert.deepEqual(levels, [1, 2, 3].slice(0, levels.length));
      }
    } finally {
      await db.destroy();
    }
  }
}
