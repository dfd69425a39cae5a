import assert from "node:assert/strict";

const RANK = { routine: 0, assistance: 1, urgent: 2, emergency: 3 };

/**
 * Every press is answered by someone who could have seen it. This keeps its own account of who
 * is in each room and of the order in which things were done, and takes neither from the server.
 */
export class Presses {
  #moment = 0;
  #stays = new Map();
  #unanswered = [];
  /** By call: the moment at which its Complete was tapped. */
  #completedAt = new Map();
  #clears = [];
  #helpAsked = new Set();

  constructor(private readonly ward) {}

  now() {
    return ++this.#moment;
  }

  stayIn(room) {
    if (!this.#stays.has(room)) this.admit(room, "");
    return this.#stays.get(room);
  }

  admit(room, name) {
    this.#stays.set(room, { name });
  }

  pressed({ room, reason, priority }, callId) {
    const stay = this.stayIn(room);
    const at = this.now();
    this.#unanswered.push({ room, reason, priority, stay, callId, at });
  }

  cleared({ room, reason }) {
    this.#clears.push({ room, reason, at: this.now() });
  }

  completed(callId, tappedAt) {
    this.#completedAt.set(callId, tappedAt);
  }

  askedForHelp(callId) {
    this.#helpAsked.add(callId);
  }

  #isAnswered(press) {
    const isCleared = this.#clears.some(
      ({ room, reason, at }) =>
        at > press.at &&
        room === press.room &&
        (reason ?? press.reason) === press.reason
    );
    return (
      this.#completedAt.get(press.callId) > press.at ||
      (isCleared &&
        RANK[press.priority] <= RANK.assistance &&
        !this.#helpAsked.has(press.callId))
    );
  }

  async check() {
    const calls = await this.ward.admin.list("/requests?scope=site");
    const showsNeed = (call, press) =>
      call.roomCode === press.room &&
      call.reasonIcons.join() === press.reason &&
      RANK[call.priority] >= RANK[press.priority];

    this.#unanswered = this.#unanswered.filter((press) => {
      let call = calls.find(({ id }) => id === press.callId);
      if (!call && this.#isAnswered(press)) return false;
      call ??= calls.findLast(
        (other) =>
          other.source === "bedside" &&
          showsNeed(other, press) &&
          other.patientLabel === press.stay.name &&
          other.state === "open"
      );
      assert.ok(call, "A press was closed by someone who had not seen it");
      assert.ok(
        showsNeed(call, press),
        "A press is in a call for another need"
      );
      assert.equal(
        call.patientLabel,
        press.stay.name,
        "A press is under another patient's name"
      );
      press.callId = call.id;
      return true;
    });
  }
}
