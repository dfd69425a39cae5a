import { ApiError, isTransient } from "@nurse-call/api-client";
import {
  MAX_TICKET_ACTIONS,
  nurseCallSchema,
  toIso,
  type Membership,
  type NurseCall,
} from "@nurse-call/models";
import { t } from "i18next";
import uuid from "react-native-uuid";
import { wordAnswer } from "@/lib/i18n/phrases";
import { pushGateway } from "@/services/alerting/push-gateway";
import type { Stop } from "@/lib/stop";
import { queryClient, refetch } from "@/services/api/query-client";
import { NURSE_CALL_QUERIES } from "@/services/api/query-keys";
import { serverNow } from "@/services/clock/clock";
import { nameOfCalls, nameOfRaise } from "@/services/nurse-call/wording";
import {
  applyNurseCall,
  findCachedNurseCall,
} from "@/services/nurse-call/nurse-call-cache";
import { onFrame } from "@/services/socket/socket";
import { isOnline } from "@/services/socket/useOnline";
import { showToast } from "@/lib/toast";
import { post } from "./post";
import {
  callIdOf,
  savedQueueOf,
  toPost,
  useQueue,
  type Action,
  type RaiseBody,
} from "./queue.store";

type QueueResult =
  | { status: "sent"; call: NurseCall }
  | { status: "queued" }
  | { status: "refused"; error: Error };

/** One place on the sign-out ticket is kept for duress. */
const MAX_QUEUED = MAX_TICKET_ACTIONS - 1;
const CALLER_WAITS_MS = 3_000;

let saved: ReturnType<typeof savedQueueOf> | null = null;
const waitingCallers = new Map<Action, (result: QueueResult) => void>();

/** By identity, so that a send left over from an earlier sign-in finds itself dropped. */
function isQueued(action: Action): boolean {
  return useQueue.getState().actions.includes(action);
}

function tellCaller(action: Action, result: QueueResult): boolean {
  waitingCallers.get(action)?.(result);
  return waitingCallers.delete(action);
}

function remove(leaving: Action[]): void {
  const keys = new Set(leaving.map((action) => action.idempotencyKey));
  const stays = (action: Action) => !keys.has(action.idempotencyKey);
  // Read afresh, since another browser tab may have added to it.
  const onDisk = saved?.read()?.filter(stays) ?? [];
  saved?.write(onDisk.length > 0 ? onDisk : null);
  useQueue.setState(({ actions }) => ({ actions: actions.filter(stays) }));
}

function refusalText(action: Action, error: Error): string {
  const body = error instanceof ApiError ? error.body : undefined;
  if (body?.takenBy)
    return t("phone.queue.taken", { name: body.takenBy.displayName });
  return t(`phone.queue.refused.${action.kind}`, {
    reason: wordAnswer(body ?? error),
  });
}

function withSubject({ about }: Action, text: string): string {
  return about ? `${about}: ${text}` : text;
}

/** For what happens after its author has moved on. A toast comes and goes unseen in a pocket. */
function leaveNotification(action: Action, body: string): void {
  pushGateway.show({
    id: action.idempotencyKey,
    channel: "notice",
    title: t("shell.appName"),
    body,
  });
}

function refuse(action: Action, error: Error, dropsComplete = false): void {
  const callerKnows = tellCaller(action, { status: "refused", error });
  const refusal = withSubject(action, refusalText(action, error));
  const text = dropsComplete
    ? `${refusal}\n${t("requests.queued.completeDropped")}`
    : refusal;
  if (action.kind !== "raise" || !callerKnows) showToast(text, "danger");
  if (!callerKnows) leaveNotification(action, text);
}

function confirm(action: Action, call: NurseCall): void {
  const callerKnows = tellCaller(action, { status: "sent", call });
  if (callerKnows || action.kind !== "raise") return;
  // The last word on it was that nobody had been told.
  const text = withSubject(action, t("requests.queued.raiseSent"));
  showToast(text, "success");
  leaveNotification(action, text);
}

function drop(action: Action, error: Error): void {
  const callId = callIdOf(action);
  const lostTheCall =
    callId !== null && error instanceof ApiError && error.status === 409;
  const later = useQueue
    .getState()
    .actions.filter(
      (other) => lostTheCall && other !== action && callIdOf(other) === callId
    );
  remove([action, ...later]);
  const wasTaken = error instanceof ApiError && Boolean(error.body.takenBy);
  refuse(
    action,
    error,
    later.some(({ kind }) => kind === "complete") ||
      (wasTaken && action.kind === "complete")
  );
  for (const other of later) tellCaller(other, { status: "refused", error });
  refetch(NURSE_CALL_QUERIES);
}

/**
 * React Query orders the sends and retries them. It never saves or restores them: its
 * own snapshot is late, leaves out what is in flight and is thrown away with the cache.
 */
function send(action: Action, isOnDisk = true): void {
  const mutation = queryClient.getMutationCache().build(queryClient, {
    scope: { id: "action-queue" },
    networkMode: "always",
    mutationFn: async () =>
      isQueued(action) ? post(toPost(action), nurseCallSchema) : null,
    retry(_failures, error) {
      if (!isTransient(error) || !isOnDisk) return false;
      tellCaller(action, { status: "queued" });
      return true;
    },
    retryDelay: (failures) =>
      Math.min(250 * 2 ** failures, 1_000) * (1 + Math.random()),
    onSuccess(call) {
      if (!call || !isQueued(action)) return;
      applyNurseCall(
        call,
        action.kind === "accept" && call.state === "accepted" ? true : undefined
      );
      remove([action]);
      confirm(action, call);
    },
    onError(error: Error) {
      // After a 401 it is no longer queued here, and stays on disk for the next sign-in.
      if (isQueued(action)) drop(action, error);
    },
  });
  // onError has dealt with a refusal.
  mutation.execute(undefined).catch(() => undefined);
}

function enqueue(action: Action): Promise<QueueResult> {
  const { actions } = useQueue.getState();
  const callId = callIdOf(action);
  const isDoubleTap = actions.some(
    (other) =>
      callId !== null &&
      callIdOf(other) === callId &&
      other.kind === action.kind
  );
  if (isDoubleTap) return Promise.resolve({ status: "queued" });

  return new Promise((resolve) => {
    waitingCallers.set(action, resolve);
    if (actions.length >= MAX_QUEUED)
      return refuse(action, new Error(t("phone.queue.full")));
    const onDisk = saved?.write([...(saved.read() ?? []), action]);
    // With a full disk it gets one try at once, and never passes for queued.
    if (!onDisk && (!isOnline() || actions.length > 0))
      return refuse(action, new Error(t("phone.queue.notSaved")));

    useQueue.setState({ actions: [...actions, action] });
    send(action, onDisk === true);
    if (!onDisk) return;
    const stopWaiting = () => tellCaller(action, { status: "queued" });
    if (isOnline()) setTimeout(stopWaiting, CALLER_WAITS_MS);
    else stopWaiting();
  });
}

function tappedNow() {
  return { tappedAt: toIso(serverNow()) };
}

function onCall(callId: string) {
  const call = findCachedNurseCall(callId);
  return {
    idempotencyKey: uuid.v4(),
    callId,
    about: call && nameOfCalls(call),
  };
}

export function queueAccept(callId: string): Promise<QueueResult> {
  return enqueue({
    kind: "accept",
    ...onCall(callId),
    body: tappedNow(),
  });
}

/** `pressCount` is what the screen showed. The server makes a new call of any press beyond it. */
export function queueComplete(
  callId: string,
  outcomeCode: string,
  pressCount: number
): Promise<QueueResult> {
  return enqueue({
    kind: "complete",
    ...onCall(callId),
    body: { outcomeCode, pressCount, ...tappedNow() },
  });
}

export function queueRaise(
  body: RaiseBody,
  roomCode = body.roomCode ?? null
): Promise<QueueResult> {
  return enqueue({
    kind: "raise",
    idempotencyKey: uuid.v4(),
    about: nameOfRaise(roomCode, body.reasonIcon),
    body: { ...body, ...tappedNow() },
  });
}

/** At start-up, and on reconnecting: a browser tab that has closed may have left some. */
function sendWhatIsOnDisk(): void {
  const { actions } = useQueue.getState();
  const known = new Set(actions.map((action) => action.idempotencyKey));
  const others = (saved?.read() ?? []).filter(
    (action) => !known.has(action.idempotencyKey)
  );
  if (others.length === 0) return;
  useQueue.setState({ actions: [...actions, ...others] });
  for (const action of others) send(action);
}

export function startQueue({ user }: Membership): Stop {
  saved = savedQueueOf(user.id);
  sendWhatIsOnDisk();
  const stopListening = onFrame("ready", sendWhatIsOnDisk);

  return () => {
    stopListening();
    saved = null;
    useQueue.setState({ actions: [] });
  };
}
