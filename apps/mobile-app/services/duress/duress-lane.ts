import {
  ApiError,
  isTransient,
  newIdempotencyKey,
} from "@nurse-call/api-client";
import {
  duressSchema,
  isUnfinishedDuress,
  type DuressEvent,
  type Membership,
} from "@nurse-call/models";
import { t } from "i18next";
import { stopAll, type Stop } from "@/lib/stop";
import { api, unwrap } from "@/services/api/api";
import { serverNow } from "@/services/clock/clock";
import { useSession } from "@/services/accounts/session.store";
import { onFrame } from "@/services/socket/socket";
import { isOnline, onNewRun } from "@/services/socket/useOnline";
import { showToast } from "@/lib/toast";
import {
  EMPTY_LANE,
  savedLaneOf,
  toRaisePost,
  useDuressLane,
  type Place,
  type Press,
} from "./duress-lane.store";
import { post } from "@/services/queue/post";

const RETRY_EVERY_MS = 3_000;

const lane = useDuressLane;
const finishedIds = new Set<string>();
let retry: ReturnType<typeof setTimeout> | undefined;
const inFlight = { raise: 0, relocate: 0, cancel: 0 };
let cancelPosted = false;

type Step = keyof typeof inFlight;

/** Takes in a frame or an answer, if it is about this person's own event. */
export function noteOwnDuress(event: DuressEvent): void {
  if (event.isTest || event.raisedBy !== useSession.getState().user?.id) return;
  const known = lane.getState().event;
  const isKnown = known?.id === event.id;
  if (!isUnfinishedDuress(event)) {
    finishedIds.add(event.id);
    if (isKnown) lane.setState({ event: null, tooLate: false });
  } else if (
    !finishedIds.has(event.id) &&
    (!isKnown || known.version <= event.version)
  ) {
    lane.setState({ event });
  }
}

async function fetchOwnEvent(): Promise<DuressEvent | null> {
  const before = lane.getState().event;
  const { items } = await unwrap(api.duress.$get());
  if (before && !items.some(({ id }) => id === before.id))
    noteOwnDuress({ ...before, state: "resolved" });
  for (const event of items) noteOwnDuress(event);
  return lane.getState().event;
}

/** The press as it stands now, unless it was settled or replaced while a request was out. */
function current(press: Press): Press | null {
  const { pending } = lane.getState();
  return pending?.idempotencyKey === press.idempotencyKey ? pending : null;
}

function update(press: Press, change: Partial<Press> | null): void {
  const now = current(press);
  if (now)
    lane.setState({ pending: change && { ...now, ...change }, failing: false });
}

function hasPlace({ roomId, locationText }: Place): boolean {
  return Boolean(roomId ?? locationText);
}

async function raise(press: Press): Promise<void> {
  try {
    const event = await post(toRaisePost(press), duressSchema);
    noteOwnDuress(event);
    const now = current(press);
    const settled = now?.place === press.place && !now.withdrawn;
    update(press, settled ? null : { eventId: event.id });
  } catch (error) {
    if (!(error instanceof ApiError) || isTransient(error)) throw error;
    if (error.code === "key_reused") {
      // An earlier try, with more countdown left or another room, arrived and its answer was lost.
      const event = await fetchOwnEvent();
      update(press, event && { eventId: event.id });
    } else if (hasPlace(press.place)) {
      // A room that the server does not know must not hold up a call for help.
      update(press, { place: {} });
    } else {
      throw error;
    }
  }
}

async function cancel(press: Press): Promise<void> {
  // With no answer to the raise, only the server knows whether it arrived.
  const eventId =
    press.eventId ?? (lane.getState().event ?? (await fetchOwnEvent()))?.id;
  if (!eventId || !current(press)) return update(press, null);
  try {
    cancelPosted = true;
    const answer = unwrap(
      api.duress[":id"].cancel.$post({ param: { id: eventId }, json: {} })
    );
    noteOwnDuress(await answer.finally(() => (cancelPosted = false)));
  } catch (error) {
    if (isTransient(error)) throw error;
    const event = await fetchOwnEvent();
    if (current(press)) lane.setState({ tooLate: event !== null });
  }
  update(press, null);
}

async function relocate(press: Press): Promise<void> {
  try {
    if (press.eventId && hasPlace(press.place)) {
      noteOwnDuress(
        await unwrap(
          api.duress[":id"].location.$post({
            param: { id: press.eventId },
            json: press.place,
          })
        )
      );
    }
  } catch (error) {
    if (isTransient(error)) throw error;
  }
  const now = current(press);
  if (now?.place === press.place && !now.withdrawn) update(press, null);
}

function nextStep(press: Press): Step {
  if (press.withdrawn) return "cancel";
  return press.eventId ? "relocate" : "raise";
}

function mustWait(step: Step, press: Press): boolean {
  // Raises may overlap, since they share a key, but one must not join an event that is being cancelled.
  if (step === "raise") return cancelPosted;
  // A cancel cannot ask whether the raise arrived while the raise is still on its way.
  const arrived = press.eventId !== null || lane.getState().event !== null;
  return inFlight[step] > 0 || (!arrived && inFlight.raise > 0);
}

async function attempt(press: Press): Promise<void> {
  const step = nextStep(press);
  if (mustWait(step, press)) return;
  inFlight[step]++;
  const failed = await { raise, relocate, cancel }[step](press).then(
    () => false,
    () => true
  );
  inFlight[step]--;
  if (failed && lane.getState().pending === press)
    lane.setState({ failing: true });
  else advance();
}

/** Sends whatever is left to send, now and every 3 s. */
function advance(): void {
  clearTimeout(retry);
  const { pending } = lane.getState();
  if (!pending) return;
  retry = setTimeout(() => {
    lane.setState({ failing: true });
    advance();
  }, RETRY_EVERY_MS);
  void attempt(pending);
}

export function sendDuress({
  holdSec,
  lastSeen,
  ...place
}: Place & Pick<Press, "lastSeen"> & { holdSec?: number | null } = {}): void {
  const { pending, event } = lane.getState();
  const now = serverNow();
  const holdEndsAt = now + (holdSec ?? 0) * 1_000;
  const unsent =
    pending && !pending.withdrawn && !pending.eventId ? pending : null;
  lane.setState({
    pending: {
      // A second press gets a key of its own: under the first one's it could not end a countdown.
      // The server keeps one unfinished event a person, so it still makes only one.
      idempotencyKey: newIdempotencyKey(),
      tappedAt: unsent?.tappedAt ?? now,
      holdEndsAt: Math.min(holdEndsAt, unsent?.holdEndsAt ?? Infinity),
      place: unsent && !hasPlace(place) ? unsent.place : place,
      lastSeen,
      earlierEventId: event?.id ?? null,
      withdrawn: false,
      eventId: null,
    },
    failing: !isOnline(),
    tooLate: false,
  });
  advance();
}

function changePress(change: Partial<Press>): void {
  const { pending, event } = lane.getState();
  const now = serverNow();
  const press =
    pending ??
    (event && {
      idempotencyKey: newIdempotencyKey(),
      tappedAt: now,
      holdEndsAt: now,
      place: {},
      withdrawn: false,
      eventId: event.id,
    });
  if (!press) return;
  lane.setState({ pending: { ...press, ...change } });
  advance();
}

/** Corrects the place, before or after the server has the event. */
export function amendDuress(place: Place): void {
  changePress({ place });
}

/** Cancels with no reason. If the alert has gone out meanwhile, `tooLate` says so. */
export function withdrawDuress(): void {
  changePress({ withdrawn: true });
}

/** After `tooLate`: let the alert stand. */
export function keepDuress(): void {
  lane.setState({ tooLate: false });
}

/** Her screen must not go without a word if the event ended while the phone was away. */
async function catchUp(): Promise<void> {
  const { event, pending } = lane.getState();
  const now = await fetchOwnEvent();
  if (event && !now && !pending && !lane.getState().pending)
    showToast(t("duress.own.endedMeanwhile"));
}

export function startDuressLane({ user }: Membership): Stop {
  const saved = savedLaneOf(user.id);
  lane.setState({ ...EMPTY_LANE, ...saved.read() });
  advance();

  return stopAll(
    lane.subscribe(({ pending, event }, before) => {
      if (pending === before.pending && event === before.event) return;
      saved.write(pending || event ? { pending, event } : null);
    }),
    onNewRun(() => {
      finishedIds.clear();
      // Whichever version the server has now is the true one.
      lane.setState(({ event }) => ({
        event: event && { ...event, version: 0 },
      }));
    }),
    onFrame("duress.changed", ({ duress }) => noteOwnDuress(duress)),
    onFrame("ready", () => {
      advance();
      // The next `ready` asks again.
      catchUp().catch(() => undefined);
    }),
    () => {
      clearTimeout(retry);
      finishedIds.clear();
      lane.setState(EMPTY_LANE);
    }
  );
}
