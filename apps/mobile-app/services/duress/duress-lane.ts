import {
  ApiError,
  isTransient,
  newIdempotencyKey,
} from "@nurse-call/api-client";
import {
  duressSchema,
  type DuressEvent,
  type Membership,
} from "@nurse-call/models";
import { t } from "i18next";
import { shallow } from "zustand/shallow";
import { stopAll, type Stop } from "@/lib/stop";
import { api, unwrap } from "@/services/api/api";
import { serverNow } from "@/services/clock/clock";
import { post } from "@/services/queue/post";
import { onFrame } from "@/services/socket/socket";
import { isOnline, onNewRun } from "@/services/socket/useOnline";
import { showToast } from "@/lib/toast";
import { decideLane, EMPTY_LANE } from "./duress-lane.rules";
import {
  savedLaneOf,
  toRaisePost,
  useDuressLane,
  viewOf,
} from "./duress-lane.store";
import type {
  Lane,
  LaneAnswer,
  LaneEffect,
  LaneInput,
  LaneRequest,
  Place,
  Press,
} from "./duress-lane.types";

const RETRY_EVERY_MS = 3_000;

let lane = EMPTY_LANE;
let timer: ReturnType<typeof setTimeout> | undefined;

async function eventsFrom(request: LaneRequest): Promise<DuressEvent[]> {
  if (request.step === "look") return (await unwrap(api.duress.$get())).items;
  if (request.step === "raise")
    return [await post(toRaisePost(request.press), duressSchema)];
  const { cancel, location } = api.duress[":id"];
  const param = { id: request.eventId };
  return request.step === "cancel"
    ? [await unwrap(cancel.$post({ param, json: {} }))]
    : [await unwrap(location.$post({ param, json: request.press.place }))];
}

async function answerTo(request: LaneRequest): Promise<LaneAnswer> {
  try {
    // A Wi-Fi portal also answers 200.
    const events = duressSchema.array().parse(await eventsFrom(request));
    return { status: "done", events };
  } catch (error) {
    return error instanceof ApiError && !isTransient(error)
      ? { status: "refused", code: error.code }
      : { status: "failed" };
  }
}

function carryOut(effect: LaneEffect): void {
  switch (effect.type) {
    case "send": {
      const { request } = effect;
      void answerTo(request).then((answer) =>
        dispatch({ type: "answered", request, answer })
      );
      break;
    }
    case "retryLater":
      clearTimeout(timer);
      timer = setTimeout(() => dispatch({ type: "retryDue" }), RETRY_EVERY_MS);
      break;
    case "tell":
      showToast(t(`duress.own.${effect.news}`));
  }
}

function show(next: Lane): void {
  lane = next;
  if (!shallow(viewOf(next), useDuressLane.getState()))
    useDuressLane.setState(viewOf(next));
}

/** A press is on the disk before it is shown or sent. */
function dispatch(input: LaneInput): void {
  const { lane: next, effects } = decideLane(lane, input);
  const { userId, pending, event } = next;
  if (userId && (pending !== lane.pending || event !== lane.event))
    savedLaneOf(userId).write(pending || event ? { pending, event } : null);
  show(next);
  effects.forEach(carryOut);
}

function tap() {
  return { now: serverNow(), key: newIdempotencyKey() };
}

export function sendDuress({
  holdSec,
  lastSeen,
  ...place
}: Place & Pick<Press, "lastSeen"> & { holdSec?: number | null } = {}): void {
  dispatch({
    type: "pressed",
    ...tap(),
    holdSec: holdSec ?? 0,
    place,
    lastSeen,
    isOnline: isOnline(),
  });
}

/** Corrects the place, before or after the server has the event. */
export function amendDuress(place: Place): void {
  dispatch({ type: "moved", ...tap(), place });
}

/** Cancels with no reason. If the alert has gone out meanwhile, `tooLate` says so. */
export function withdrawDuress(): void {
  dispatch({ type: "withdrawn", ...tap() });
}

/** After `tooLate`: let the alert stand. */
export function keepDuress(): void {
  dispatch({ type: "letStand" });
}

/** Takes in a frame or an answer, if it is about this person's own event. */
export function noteOwnDuress(event: DuressEvent): void {
  dispatch({ type: "heard", event });
}

export function startDuressLane({ user }: Membership): Stop {
  lane = { ...EMPTY_LANE, ...savedLaneOf(user.id).read(), userId: user.id };
  dispatch({ type: "started", now: serverNow() });

  return stopAll(
    onNewRun(() => dispatch({ type: "newRun" })),
    onFrame("duress.changed", ({ duress }) => noteOwnDuress(duress)),
    onFrame("ready", () => dispatch({ type: "connected" })),
    () => {
      clearTimeout(timer);
      show(EMPTY_LANE);
    }
  );
}
