import { isTransient, newIdempotencyKey } from "@nurse-call/api-client";
import {
  duressSchema,
  nurseCallSchema,
  type Alert,
  type NurseCall,
} from "@nurse-call/models";
import { t } from "i18next";
import { create } from "zustand";
import { describeError } from "@/lib/errors";
import { notifier } from "@/lib/push/notifier";
import type { PushMessage, PushResponse } from "@/lib/push/notifier.types";
import { locationOf } from "@/services/duress/duress-wording";
import { inTurn, pushGateway } from "./push-gateway";
import { stopAll, type Stop } from "@/lib/stop";
import { snoozeLostLink } from "./lost-link";
import { actionsFor } from "@/services/nurse-call/actions.rules";
import { applyNurseCall } from "@/services/nurse-call/nurse-call-cache";
import {
  placeOf,
  reasonsOf,
  whoNeedsWhat,
} from "@/services/nurse-call/wording";
import { post } from "@/services/queue/post";
import { queueAccept, queueJoin } from "@/services/queue/queue";
import { useSession } from "@/services/accounts/session.store";
import { closeAlert, useAlerts } from "./alerts.store";
import { noticeText } from "./notice-text";

/** The screen that a tapped notification asked for, until the router has opened it. */
export const useTappedPath = create<{ path: string | null }>(() => ({
  path: null,
}));

function placeWithWard(call: NurseCall): string {
  const { roomCode: code, wardName: ward } = call;
  return code && ward ? t("common.roomInWard", { code, ward }) : placeOf(call);
}

function duressTitleKey({ reason, duress }: Alert) {
  if (reason === "moved" || reason === "lapsed")
    return `duress.news.${reason}` as const;
  return duress?.isTest ? "phone.push.duressTest" : "phone.push.duress";
}

function buttonOf(call: NurseCall): PushMessage["action"] {
  const { user } = useSession.getState();
  if (!user) return undefined;
  const { main } = actionsFor(call, { user, alerted: true, queued: undefined });
  if (main === "join") return { name: "join", subjectId: call.id };
  if (main === "accept" || main === "takeOver")
    return { name: "accept", subjectId: call.id };
  return undefined;
}

function messageOf(alert: Alert): PushMessage {
  const { alertId: id, reason, request, duress } = alert;
  const { user, site } = useSession.getState();
  if (request) {
    const what = request.help
      ? t(`requests.help.kind.${request.help}`)
      : t(`common.priority.${request.priority}`);
    return {
      id,
      channel: request.priority,
      title: `${what}: ${placeWithWard(request)}`,
      body: whoNeedsWhat(request, user?.id ?? "") ?? reasonsOf(request),
      path: `/requests/${request.id}`,
      action: buttonOf(request),
    };
  }
  if (duress) {
    const canRespond = !duress.isTest && reason !== "reminder";
    return {
      id,
      channel: "duress",
      title: t(duressTitleKey(alert), { name: duress.raisedByName }),
      body: locationOf(duress),
      action: canRespond
        ? { name: "respond", subjectId: duress.id }
        : undefined,
    };
  }
  return {
    id,
    channel: "notice",
    title: t("shell.appName"),
    body: noticeText(alert, site?.timeZone ?? "UTC"),
  };
}

/** A button pressed on a locked screen has no toast to fail in. */
function report(title: string, body: string): void {
  pushGateway.show(
    { id: "action-failed", channel: "notice", title, body },
    { evenInView: true }
  );
}

async function accept(callId: string): Promise<void> {
  const result = await queueAccept(callId);
  if (result.status === "refused")
    report(t("phone.push.notAccepted"), describeError(result.error));
  if (result.status === "queued")
    report(t("phone.push.acceptQueued"), t("phone.push.acceptQueuedBody"));
}

async function join(callId: string): Promise<void> {
  const result = await queueJoin(callId);
  if (result.status === "refused")
    report(t("phone.push.notResponded"), describeError(result.error));
  if (result.status === "queued")
    report(t("phone.push.notResponded"), t("phone.push.goAnyway"));
}

async function decline(callId: string): Promise<void> {
  // She has answered, whether or not the server can be told.
  const alert = useAlerts
    .getState()
    .alerts.find(({ request }) => request?.id === callId);
  if (alert) closeAlert(alert.alertId);
  try {
    const path = `/requests/${callId}/decline`;
    const idempotencyKey = newIdempotencyKey();
    applyNurseCall(
      await post({ path, body: {}, idempotencyKey }, nurseCallSchema)
    );
  } catch (error) {
    report(t("phone.push.notResponded"), describeError(error));
  }
}

async function respond(duressId: string): Promise<void> {
  try {
    await post(
      {
        path: `/duress/${duressId}/respond`,
        body: {},
        idempotencyKey: newIdempotencyKey(),
      },
      duressSchema
    );
    const alert = useAlerts
      .getState()
      .alerts.find(({ duress }) => duress?.id === duressId);
    if (alert) closeAlert(alert.alertId);
  } catch (error) {
    report(
      t("phone.push.notResponded"),
      isTransient(error) ? t("phone.push.goAnyway") : describeError(error)
    );
  }
}

async function answer({
  action,
  subjectId,
  path,
}: PushResponse): Promise<void> {
  if (useSession.getState().status !== "signedIn") return;
  if (path && action !== "decline") useTappedPath.setState({ path });
  if (action === "accept") await accept(subjectId);
  if (action === "join") await join(subjectId);
  if (action === "decline") await decline(subjectId);
  if (action === "respond") await respond(subjectId);
  if (action === "snooze") snoozeLostLink();
}

export function prepareNotifications(): void {
  // A button may be what started this process: its answer waits a turn for the session to be restored.
  const prepared = notifier.prepare((response) =>
    Promise.resolve(response).then(answer)
  );
  inTurn(() => prepared);
}

/** Keeps one notification for each open alert, so that it goes when someone else takes the call. */
export function startNotifications(): Stop {
  // A duress alert is posted again when its place changes.
  let posted = new Map<string, string | undefined>();
  return stopAll(
    useAlerts.subscribe(({ alerts, notices }) => {
      const open = [...alerts, ...notices];
      const before = posted;
      posted = new Map(
        open.map(({ alertId, duress }) => [alertId, duress?.locationText])
      );
      for (const id of before.keys())
        if (!posted.has(id)) pushGateway.withdraw(id);
      for (const alert of open) {
        if (
          before.has(alert.alertId) &&
          before.get(alert.alertId) === alert.duress?.locationText
        )
          continue;
        pushGateway.show(messageOf(alert), {
          evenInView: alert.reason === "notification_test",
        });
      }
    }),
    () => useTappedPath.setState({ path: null })
  );
}
