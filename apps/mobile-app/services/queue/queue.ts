import { ApiError, isTransient } from "@nurse-call/api-client";
import {
  MAX_TICKET_ACTIONS,
  nurseCallSchema,
  toIso,
  type HelpKind,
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
import {
  nameOfCalls,
  nameOfHelp,
  nameOfRaise,
} from "@/services/nurse-call/wording";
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
  helpKindOf,
  isSummoning,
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

/** Calls for help have a lane of their own, so that nothing routine holds them up. */
function laneOf(action: Action): string {
  return helpKindOf(action) ? "help-queue" : "action-queue";
}

/** Two unsent actions with the same answer here are one tap, made twice. */
function intentOf(action: Action): string {
  const help = helpKindOf(action);
  if (action.kind !== "raise") return [action.kind, action.callId, help].join();
  return help ? [help, action.body.roomId].join() : action.idempotencyKey;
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
  const hasForm = action.kind === "raise" && !action.body.help;
  if (!hasForm || !callerKnows) showToast(text, "danger");
  if (!callerKnows) leaveNotification(action, text);
}

function confirm(action: Action, call: NurseCall): void {
  const callerKnows = tellCaller(action, { status: "sent", call });
  if (callerKnows || !isSummoning(action)) return;
  // The last word on it was that nobody had been told.
  const text = withSubject(action, t("requests.queued.raiseSent"));
  showToast(text, "success");
  leaveNotification(action, text);
}

function drop(action: Action, error: Error): void {
  const callId = callIdOf(action);
  const lostTheCall =
    callId !== null && error instanceof ApiError && error.status === 409;
  // She needs the help whoever has the call.
  const later = useQueue
    .getState()
    .actions.filter(
      (other) =>
        lostTheCall &&
        other !== action &&
        !isSummoning(other) &&
        callIdOf(other) === callId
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
    scope: { id: laneOf(action) },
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
      const isHers =
        helpKindOf(action) !== null ||
        (["accept", "join"].includes(action.kind) && call.state === "accepted");
      applyNurseCall(call, isHers ? true : undefined);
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
  const isDoubleTap = actions.some(
    (other) => intentOf(other) === intentOf(action)
  );
  if (isDoubleTap) return Promise.resolve({ status: "queued" });
  const isBehind = actions.some((other) => laneOf(other) === laneOf(action));

  return new Promise((resolve) => {
    waitingCallers.set(action, resolve);
    if (actions.length >= MAX_QUEUED)
      return refuse(action, new Error(t("phone.queue.full")));
    const onDisk = saved?.write([...(saved.read() ?? []), action]);
    // With a full disk it gets one try at once, and never passes for queued.
    if (!onDisk && (!isOnline() || isBehind))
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

function queueTap(kind: "accept" | "join" | "arrive") {
  return (callId: string): Promise<QueueResult> =>
    enqueue({ kind, ...onCall(callId), body: tappedNow() });
}

export const queueAccept = queueTap("accept");
export const queueJoin = queueTap("join");
export const queueArrive = queueTap("arrive");

/** Drops them unsent. One that reached the server just as the link failed still stands. */
export function discardQueued(actions: Action[]): void {
  if (actions.length > 0) remove(actions);
}

/** `pressCount` is what the screen showed. The server makes a new call of any press beyond it. */
export function queueComplete(
  callId: string,
  outcomeCode: string,
  pressCount: number
): Promise<QueueResult> {
  // It would otherwise fetch people to a call that is over.
  discardQueued(
    useQueue
      .getState()
      .actions.filter(
        (action) => action.kind === "help" && action.callId === callId
      )
  );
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

export function queueHelpOn(
  call: NurseCall,
  kind: HelpKind
): Promise<QueueResult> {
  return enqueue({
    kind: "help",
    ...onCall(call.id),
    about: nameOfHelp(call.roomCode, kind),
    body: { kind, ...tappedNow() },
  });
}

export function queueHelpIn(
  room: { id: string; code: string | null } | null,
  help: HelpKind
): Promise<QueueResult> {
  return enqueue({
    kind: "raise",
    idempotencyKey: uuid.v4(),
    about: nameOfHelp(room?.code ?? null, help),
    body: { help, ...(room && { roomId: room.id }), ...tappedNow() },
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
