import { isTransient } from "@nurse-call/api-client";
import {
  LAST_IN_ROOM_MS,
  latestSighting,
  toIso,
  WHEREABOUTS_MS,
  type Membership,
  type Sighting,
  type TimedSighting,
} from "@nurse-call/models";
import { queryOptions } from "@tanstack/react-query";
import { z } from "zod";
import { create } from "zustand";
import { toastError } from "@/lib/toast-error";
import { stopAll, type Stop } from "@/lib/stop";
import { stored } from "@/lib/storage/stored";
import { api, unwrap } from "@/services/api/api";
import { queryClient } from "@/services/api/query-client";
import { queryKeys } from "@/services/api/query-keys";
import { serverNow } from "@/services/clock/clock";
import { amendDuress } from "./duress-lane";
import { isRaisingDuress } from "./duress-lane.store";
import { callIdOf, useQueue } from "@/services/queue/queue.store";
import {
  findCachedNurseCall,
  nurseCallListQuery,
} from "@/services/nurse-call/nurse-call-cache";
import { useSession } from "@/services/accounts/session.store";
import { onFrame } from "@/services/socket/socket";
import { isOnline } from "@/services/socket/useOnline";

const checkInSchema = z.object({
  roomId: z.string().nullable(),
  at: z.number(),
});
type CheckIn = z.output<typeof checkInSchema>;

/** An "I'm in" that the server has not confirmed. It counts on this phone at once. */
export const useUnsentCheckIn = create<{ unsent: CheckIn | null }>(() => ({
  unsent: null,
}));

export const whereaboutsQuery = queryOptions({
  queryKey: queryKeys.whereabouts,
  queryFn: () => unwrap(api.whereabouts.$get()),
});

/** The "I'm in" room, while it still counts. */
export function currentCheckIn(
  unsent: CheckIn | null,
  known: { roomId: string | null; expiresAt: string | null } | undefined,
  now: number
): TimedSighting | null {
  const { roomId, at } = unsent ?? {
    roomId: known?.roomId,
    at: known?.expiresAt ? Date.parse(known.expiresAt) - WHEREABOUTS_MS : 0,
  };
  return roomId && now < at + WHEREABOUTS_MS
    ? { kind: "checked_in", roomId, at }
    : null;
}

async function sendCheckIn(): Promise<void> {
  const { unsent } = useUnsentCheckIn.getState();
  if (!unsent) return;
  const isLatest = () => useUnsentCheckIn.getState().unsent === unsent;
  try {
    const json = { roomId: unsent.roomId, tappedAt: toIso(unsent.at) };
    const known = await unwrap(api.whereabouts.$post({ json }));
    if (!isLatest()) return;
    // A fetch that began earlier would bring the old room back.
    void queryClient.cancelQueries({ queryKey: whereaboutsQuery.queryKey });
    queryClient.setQueryData(whereaboutsQuery.queryKey, known);
  } catch (error) {
    // The next `ready` tries again, and a duress alert carries it meanwhile.
    if (isTransient(error) || !isLatest()) return;
    toastError(error);
  }
  useUnsentCheckIn.setState({ unsent: null });
}

/** Null clears it. A call for help that is out follows her to the room. */
export function checkIn(roomId: string | null): void {
  useUnsentCheckIn.setState({ unsent: { roomId, at: serverNow() } });
  if (roomId && isRaisingDuress()) amendDuress({ roomId });
  void sendCheckIn();
}

/** The rooms of the calls that she holds, once her unsent actions are counted. */
function roomsAttended(): TimedSighting[] {
  const userId = useSession.getState().user?.id;
  const heldSince = new Map<string, string>();
  const listed =
    queryClient.getQueryData(nurseCallListQuery("mine").queryKey) ?? [];
  for (const { id, state, assigneeId, acceptedAt } of listed)
    if (state === "accepted" && assigneeId === userId && acceptedAt)
      heldSince.set(id, acceptedAt);
  for (const action of useQueue.getState().actions) {
    if (action.kind === "accept")
      heldSince.set(action.callId, action.body.tappedAt);
    if (action.kind === "complete") heldSince.delete(action.callId);
  }
  return [...heldSince].flatMap(([id, since]): TimedSighting[] => {
    const roomId = findCachedNurseCall(id)?.roomId;
    return roomId
      ? [{ kind: "attending_call", roomId, at: Date.parse(since) }]
      : [];
  });
}

/** The server knows the rest: these are the Completes that it has yet to hear. */
function roomsJustFinished(): TimedSighting[] {
  return useQueue.getState().actions.flatMap((action): TimedSighting[] => {
    if (action.kind !== "complete") return [];
    const roomId = findCachedNurseCall(action.callId)?.roomId;
    const at = Date.parse(action.body.tappedAt);
    return roomId && serverNow() - at <= LAST_IN_ROOM_MS
      ? [{ kind: "last_in_room", roomId, at }]
      : [];
  });
}

/** Where this phone last knew her to be. */
export function lastSighting(): Sighting | null {
  const checkedIn = currentCheckIn(
    useUnsentCheckIn.getState().unsent,
    queryClient.getQueryData(whereaboutsQuery.queryKey),
    serverNow()
  );
  return latestSighting([
    ...(checkedIn ? [checkedIn] : []),
    ...roomsAttended(),
    ...roomsJustFinished(),
  ]);
}

/** Duress overtakes the queue, so it says what the server has yet to hear. Undefined leaves it to the server. */
export function sightingToSend(): Sighting | null | undefined {
  const isAhead =
    useUnsentCheckIn.getState().unsent !== null ||
    useQueue.getState().actions.some((action) => callIdOf(action) !== null);
  if (isAhead) return lastSighting();
  // By the time that it arrives, the server's own "I'm in" may have run out.
  return isOnline() ? undefined : (lastSighting() ?? undefined);
}

export function startWhereabouts({ user }: Membership): Stop {
  const saved = stored(`whereabouts.${user.id}`, checkInSchema);
  useUnsentCheckIn.setState({ unsent: saved.read() });
  return stopAll(
    useUnsentCheckIn.subscribe(({ unsent }) => saved.write(unsent)),
    onFrame("ready", () => void sendCheckIn()),
    () => {
      saved.write(null);
      useUnsentCheckIn.setState({ unsent: null });
    }
  );
}
