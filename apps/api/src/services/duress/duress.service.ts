import {
  isLeadOrAdmin,
  LAST_IN_ROOM_MS,
  latestSighting,
  wasDelayed,
  WHEREABOUTS_MS,
  type DuressPlace,
  type RaiseDuress,
  type Sighting,
  type TimedSighting,
} from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import {
  findWhereabouts,
  saveWhereabouts,
  unfinishedDuress,
} from "../../repositories/duress.repository";
import {
  roomLastFinishedIn,
  roomsAttendedBy,
} from "../../repositories/nurse-call.repository";
import {
  isPrivate,
  unraisedDuress,
  type DuressLocation,
  type DuressRecord,
} from "../../rules/duress/duress-record";
import type { DuressAction } from "../../rules/duress/duress.rules";
import {
  chosenLocation,
  likelyLocation,
} from "../../rules/duress/location.rules";
import { found, notFound } from "../../rules/refusal";
import { without } from "../../rules/sets";
import { alertRoundsOf, timelineOf } from "../reports/audit.service";
import {
  applyToDuress,
  presentDuress,
  requireDuress,
} from "./duress.lifecycle";
import { notify } from "../engine/alerting";
import {
  read,
  timeOfTap,
  urgently,
  write,
  type Context,
} from "../engine/context";
import type { Scope, Tx } from "../engine/transaction";

async function checkedIn(
  { db, now }: Scope,
  userId: string
): Promise<TimedSighting | null> {
  const { roomId = null, setAt = 0 } =
    (await findWhereabouts(db, userId)) ?? {};
  return roomId !== null && now < setAt + WHEREABOUTS_MS
    ? { kind: "checked_in", roomId, at: setAt }
    : null;
}

async function lastSeenByServer(
  tx: Tx,
  userId: string
): Promise<Sighting | null> {
  const checkIn = await checkedIn(tx, userId);
  const attending = (await roomsAttendedBy(tx.db, userId)).flatMap(
    ({ roomId, heldSince }): TimedSighting[] =>
      roomId === null ? [] : [{ kind: "attending_call", roomId, at: heldSince }]
  );
  return latestSighting(checkIn ? [checkIn, ...attending] : attending);
}

async function lastFinishedIn(
  { db, now }: Scope,
  userId: string
): Promise<Sighting | null> {
  const last = await roomLastFinishedIn(db, userId, now - LAST_IN_ROOM_MS);
  return last ? { kind: "last_in_room", ...last } : null;
}

/** A room that we do not know never holds up a call for help. */
export async function locate(
  tx: Tx,
  userId: string,
  { lastSeen, ...place }: RaiseDuress
): Promise<DuressLocation> {
  const chosen = chosenLocation(userId, place, tx.world);
  if (chosen) return chosen;
  const seen =
    (lastSeen === undefined ? await lastSeenByServer(tx, userId) : lastSeen) ??
    (await lastFinishedIn(tx, userId));
  return likelyLocation(userId, seen, tx.world);
}

async function answerWithEvent(scope: Scope, id: string) {
  return presentDuress(await requireDuress(scope, id), scope.world);
}

export function raiseDuress(
  context: Context,
  input: RaiseDuress,
  isTest = false
) {
  const { userId, sessionId } = context.caller;
  const tappedAt = timeOfTap(context, input.tappedAt);
  const holdSec = input.holdSec ?? 0;
  return write(
    urgently(context, input.tappedAt),
    async (tx) => {
      const location = await locate(tx, userId, input);
      const own = await unfinishedDuress(tx.db, tx.siteId, userId);
      const current = own.find((event) => !event.isTest && !isTest);
      // One that was still sounding would give a real alarm away, or answer for another device.
      const selfTest = own.find((event) => event.isTest);
      if (selfTest) await applyToDuress(tx, selfTest, { type: "due" });
      if (current)
        return (
          await applyToDuress(tx, current, { type: "press", holdSec, location })
        ).id;
      const event = unraisedDuress(
        {
          ...location,
          id: randomUUID(),
          siteId: tx.siteId,
          raisedBy: userId,
          isTest,
          pressedAt: wasDelayed(tappedAt, tx.now) ? tappedAt : null,
        },
        tx.now
      );
      return (
        await applyToDuress(tx, event, { type: "raise", holdSec, sessionId })
      ).id;
    },
    answerWithEvent
  );
}

/** Tells the other responders, who may still be running. */
function standDown(
  tx: Tx,
  event: DuressRecord,
  byUserId: string
): Promise<void> {
  const { directory } = tx.world;
  return notify(tx, event.raisedBy, {
    reason: "duress_resolved",
    audience: without(event.responderIds, [byUserId]),
    values: {
      name: directory.person(event.raisedBy).displayName,
      by: directory.person(byUserId).displayName,
    },
  });
}

function act(context: Context, id: string, actionIn: (tx: Tx) => DuressAction) {
  const { caller } = context;
  return write(
    urgently(context),
    async (tx) => {
      const event = await requireDuress(tx, id);
      if (isPrivate(event) && event.raisedBy !== caller.userId)
        throw notFound("duress_alert");
      const after = await applyToDuress(tx, event, {
        ...actionIn(tx),
        actor: caller,
      });
      if (after.state === "resolved") await standDown(tx, after, caller.userId);
      return id;
    },
    answerWithEvent
  );
}

export function actOnDuress(
  context: Context,
  id: string,
  action: DuressAction
) {
  return act(context, id, () => action);
}

export function relocateDuress(
  context: Context,
  id: string,
  place: DuressPlace
) {
  return act(context, id, (tx) => ({
    type: "relocate",
    location: found(
      chosenLocation(context.caller.userId, place, tx.world),
      "room"
    ),
  }));
}

export async function listDuress(context: Context) {
  const { db, siteId, world } = await read(context);
  return (await unfinishedDuress(db, siteId))
    .filter(
      (event) =>
        !event.isTest &&
        (!isPrivate(event) || event.raisedBy === context.caller.userId)
    )
    .map((event) => presentDuress(event, world));
}

export async function describeDuress(context: Context, id: string) {
  const { caller } = context;
  const scope = await read(context);
  const event = await requireDuress(scope, id);
  if (
    isPrivate(event) &&
    event.raisedBy !== caller.userId &&
    !isLeadOrAdmin(caller)
  )
    throw notFound("duress_alert");
  return {
    ...presentDuress(event, scope.world),
    timeline: await timelineOf(scope, id),
    alerts: await alertRoundsOf(scope, id),
  };
}

async function answerWithWhereabouts(scope: Scope, userId: string) {
  const checkIn = await checkedIn(scope, userId);
  return {
    roomId: checkIn?.roomId ?? null,
    expiresAt: checkIn && checkIn.at + WHEREABOUTS_MS,
  };
}

export async function getWhereabouts(context: Context) {
  return answerWithWhereabouts(await read(context), context.caller.userId);
}

/** Not audited: it would be a log of where staff go, and only a duress event needs it. */
export function setWhereabouts(
  context: Context,
  input: { roomId: string | null; tappedAt?: number }
) {
  const { roomId } = input;
  const tappedAt = timeOfTap(context, input.tappedAt);
  const { userId } = context.caller;
  return write(
    context,
    async (tx) => {
      if (roomId !== null)
        found(tx.world.directory.get("rooms", roomId), "room");
      const isLate = wasDelayed(tappedAt, tx.now);
      const setAt = isLate ? tappedAt : tx.now;
      const known = await findWhereabouts(tx.db, userId);
      if (!isLate || !known || known.setAt <= setAt)
        await saveWhereabouts(tx.db, { userId, roomId, setAt });
      return userId;
    },
    answerWithWhereabouts
  );
}
