import { isUnfinishedDuress, type DuressEvent } from "@nurse-call/models";
import type {
  Lane,
  LaneAnswer,
  LaneDecision,
  LaneEffect,
  LaneInput,
  LaneRequest,
  Lookup,
  Place,
  Press,
  Pressed,
  PressRequest,
  Tap,
} from "./duress-lane.types";

export const EMPTY_LANE: Lane = {
  userId: null,
  pending: null,
  event: null,
  failing: false,
  tooLate: false,
  finishedIds: [],
  out: [],
};

function stay(lane: Lane, ...effects: LaneEffect[]): LaneDecision {
  return { lane, effects };
}

function send(lane: Lane, request: LaneRequest): LaneDecision {
  const out = [...lane.out, request];
  return stay({ ...lane, out }, { type: "send", request });
}

function andThen(
  first: LaneDecision,
  next: (lane: Lane) => LaneDecision
): LaneDecision {
  const { lane, effects } = next(first.lane);
  return stay(lane, ...first.effects, ...effects);
}

function lookUp(
  lane: Lane,
  because: Lookup["because"],
  press: Press
): LaneDecision {
  return send(lane, { step: "look", because, press, known: lane.event });
}

function hasPlace({ roomId, locationText }: Place): boolean {
  return Boolean(roomId ?? locationText);
}

function hear(lane: Lane, event: DuressEvent): Lane {
  if (event.isTest || event.raisedBy !== lane.userId) return lane;
  if (lane.finishedIds.includes(event.id)) return lane;
  const known = lane.event?.id === event.id ? lane.event : null;
  if (isUnfinishedDuress(event))
    return known && known.version > event.version ? lane : { ...lane, event };
  const ended = { ...lane, finishedIds: [...lane.finishedIds, event.id] };
  return known ? { ...ended, event: null, tooLate: false } : ended;
}

/** The press as it stands now, unless it was settled or replaced while a request was out. */
function current({ pending }: Lane, press: Press): Press | null {
  return pending?.idempotencyKey === press.idempotencyKey ? pending : null;
}

/** Whether she has neither moved nor cancelled since a request left with this press. */
function isUnchanged(lane: Lane, press: Press): boolean {
  const now = current(lane, press);
  return now?.place === press.place && !now.withdrawn;
}

/** Notes what a request achieved, where null settles the press, and goes on. */
function progress(
  lane: Lane,
  press: Press,
  change: Partial<Press> | null
): LaneDecision {
  const now = current(lane, press);
  if (!now) return advance(lane);
  const pending = change && { ...now, ...change };
  return advance({ ...lane, pending, failing: false });
}

/** The same press waits for its retry. One that has changed since goes at once. */
function fail(lane: Lane, press: Press): LaneDecision {
  return lane.pending === press
    ? stay({ ...lane, failing: true })
    : advance(lane);
}

function isOut(
  { out }: Lane,
  ...kinds: (PressRequest["step"] | Lookup["because"])[]
): boolean {
  return out.some((request) =>
    kinds.includes(request.step === "look" ? request.because : request.step)
  );
}

function tryCancel(lane: Lane, press: Press): LaneDecision {
  if (isOut(lane, "cancel", "raiseUnanswered", "cancelRefused"))
    return stay(lane);
  const eventId = press.eventId ?? lane.event?.id;
  if (eventId) return send(lane, { step: "cancel", press, eventId });
  // It cannot ask whether the raise arrived while the raise is still on its way.
  return isOut(lane, "raise", "keyReused")
    ? stay(lane)
    : lookUp(lane, "raiseUnanswered", press);
}

function tryPress(lane: Lane, press: Press): LaneDecision {
  if (press.withdrawn) return tryCancel(lane, press);
  const { eventId } = press;
  if (!eventId) {
    // Raises may overlap, since they share a key, but one must not join an event that is being cancelled.
    return isOut(lane, "cancel")
      ? stay(lane)
      : send(lane, { step: "raise", press });
  }
  if (isOut(lane, "relocate")) return stay(lane);
  return hasPlace(press.place)
    ? send(lane, { step: "relocate", press, eventId })
    : progress(lane, press, null);
}

/** Sends whatever is left to send, now and at each retry. */
function advance(lane: Lane): LaneDecision {
  if (!lane.pending) return stay(lane);
  return andThen(tryPress(lane, lane.pending), (tried) =>
    stay(tried, { type: "retryLater" })
  );
}

function afterRaise(
  lane: Lane,
  press: Press,
  answer: LaneAnswer
): LaneDecision {
  if (answer.status === "failed") return fail(lane, press);
  if (answer.status === "done") {
    const arrived = { eventId: answer.events[0]?.id ?? null };
    return progress(lane, press, isUnchanged(lane, press) ? null : arrived);
  }
  // An earlier try, with more countdown left or another room, arrived and its answer was lost.
  if (answer.code === "key_reused") return lookUp(lane, "keyReused", press);
  // A room that the server does not know must not hold up a call for help.
  return hasPlace(press.place)
    ? progress(lane, press, { place: {} })
    : fail(lane, press);
}

function afterStep(
  lane: Lane,
  { step, press }: PressRequest,
  answer: LaneAnswer
): LaneDecision {
  if (step === "raise") return afterRaise(lane, press, answer);
  if (answer.status === "failed") return fail(lane, press);
  if (step === "relocate")
    return isUnchanged(lane, press)
      ? progress(lane, press, null)
      : advance(lane);
  return answer.status === "refused"
    ? lookUp(lane, "cancelRefused", press)
    : progress(lane, press, null);
}

function afterLookup(lane: Lane, lookup: Lookup): LaneDecision {
  const { event } = lane;
  switch (lookup.because) {
    case "keyReused":
      return progress(lane, lookup.press, event && { eventId: event.id });
    case "raiseUnanswered": {
      const { press } = lookup;
      return event && current(lane, press)
        ? send(lane, { step: "cancel", press, eventId: event.id })
        : progress(lane, press, null);
    }
    case "cancelRefused": {
      const tooLate = current(lane, lookup.press) ? !!event : lane.tooLate;
      return progress({ ...lane, tooLate }, lookup.press, null);
    }
    case "reconnected":
      // Her screen must not go without a word if the event ended while the phone was away.
      return lookup.known && !event && !lookup.press && !lane.pending
        ? stay(lane, { type: "tell", news: "endedMeanwhile" })
        : stay(lane);
  }
}

function answered(
  before: Lane,
  request: LaneRequest,
  answer: LaneAnswer
): LaneDecision {
  // It left under an earlier sign-in.
  if (!before.out.includes(request)) return stay(before);
  const events = answer.status === "done" ? answer.events : [];
  const out = before.out.filter((other) => other !== request);
  const lane = events.reduce(hear, { ...before, out });
  if (request.step !== "look") return afterStep(lane, request, answer);

  if (answer.status !== "done")
    return request.because === "reconnected"
      ? stay(lane)
      : fail(lane, request.press);
  const { known } = request;
  const hasEnded = known && !events.some(({ id }) => id === known.id);
  return afterLookup(
    hasEnded ? hear(lane, { ...known, state: "resolved" }) : lane,
    request
  );
}

/** The press that the server is not known to have, and that she still means. */
export function unsentPress({ pending }: Pick<Lane, "pending">): Press | null {
  return pending && !pending.withdrawn && !pending.eventId ? pending : null;
}

function pressed(
  lane: Lane,
  { key, now, holdSec, place, lastSeen, isOnline }: Pressed
): LaneDecision {
  const unsent = unsentPress(lane);
  const pending = {
    // A second press gets a key of its own: under the first one's it could not end a countdown.
    // The server keeps one unfinished event a person, so it still makes only one.
    idempotencyKey: key,
    tappedAt: unsent?.tappedAt ?? now,
    holdEndsAt: Math.min(now + holdSec * 1_000, unsent?.holdEndsAt ?? Infinity),
    place: unsent && !hasPlace(place) ? unsent.place : place,
    lastSeen,
    earlierEventId: lane.event?.id ?? null,
    withdrawn: false,
    eventId: null,
  };
  return advance({ ...lane, pending, failing: !isOnline, tooLate: false });
}

function changed(
  lane: Lane,
  { key, now }: Tap,
  change: Partial<Press>
): LaneDecision {
  const press =
    lane.pending ??
    (lane.event && {
      idempotencyKey: key,
      tappedAt: now,
      holdEndsAt: now,
      place: {},
      withdrawn: false,
      eventId: lane.event.id,
    });
  return advance({ ...lane, pending: press && { ...press, ...change } });
}

function started(lane: Lane, now: number): LaneDecision {
  if (lane.pending?.keptUntil === undefined) return advance(lane);
  const { keptUntil, ...pending } = lane.pending;
  return now < keptUntil
    ? advance({ ...lane, pending })
    : stay({ ...lane, pending: null }, { type: "tell", news: "notSentAgain" });
}

/** All that the phone decides about its own call for help. */
export function decideLane(lane: Lane, input: LaneInput): LaneDecision {
  switch (input.type) {
    case "started":
      return started(lane, input.now);
    case "pressed":
      return pressed(lane, input);
    case "moved":
      return changed(lane, input, { place: input.place });
    case "withdrawn":
      return changed(lane, input, { withdrawn: true });
    case "letStand":
      return stay({ ...lane, tooLate: false });
    case "heard":
      return stay(hear(lane, input.event));
    case "answered":
      return answered(lane, input.request, input.answer);
    case "retryDue":
      return lane.pending ? advance({ ...lane, failing: true }) : stay(lane);
    case "connected":
      return andThen(advance(lane), (next) =>
        send(next, {
          step: "look",
          because: "reconnected",
          press: next.pending,
          known: next.event,
        })
      );
    case "newRun": {
      // Whichever version the server has now is the true one.
      const event = lane.event && { ...lane.event, version: 0 };
      return stay({ ...lane, event, finishedIds: [] });
    }
  }
}
