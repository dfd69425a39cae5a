import type { Alert, ReadinessFault } from "@nurse-call/models";
import { create } from "zustand";
import { toastError } from "@/lib/toast-error";
import { pushGateway } from "./push-gateway";
import { stopAll, type Stop } from "@/lib/stop";
import { closeAlert, useAlerts } from "./alerts.store";
import { onOnlineChange } from "@/services/socket/useOnline";
import { checkReadiness, useReadiness } from "./readiness";
import { obstaclesAmong } from "./readiness.rules";

const GIVE_UP_AFTER_MS = 15_000;

type TestResult =
  | { stage: "idle" | "sending" | "waiting" | "missing" }
  /** It has passed only if there were no obstacles. */
  | { stage: "arrived"; obstacles: ReadinessFault[] };

export const useNotificationTest = create<{ result: TestResult }>(() => ({
  result: { stage: "idle" },
}));

let giveUp: ReturnType<typeof setTimeout> | undefined;

const current = () => useNotificationTest.getState().result;
const isAwaited = () => ["sending", "waiting"].includes(current().stage);
const isTest = ({ reason }: Alert) => reason === "notification_test";
const obstaclesNow = () => obstaclesAmong(useReadiness.getState().faults);

function show(result: TestResult): void {
  clearTimeout(giveUp);
  if (result.stage === "waiting")
    giveUp = setTimeout(show, GIVE_UP_AFTER_MS, { stage: "missing" });
  useNotificationTest.setState({ result });
}

/** An arrival says nothing about a phone that has changed since. */
function withdrawArrival(): void {
  if (current().stage === "arrived") show({ stage: "idle" });
  for (const { alertId } of useAlerts.getState().notices.filter(isTest))
    closeAlert(alertId);
}

async function judgeArrival(): Promise<void> {
  await checkReadiness();
  if (isAwaited()) show({ stage: "arrived", obstacles: obstaclesNow() });
}

export async function sendNotificationTest(): Promise<void> {
  withdrawArrival();
  show({ stage: "sending" });
  try {
    await pushGateway.register();
    await checkReadiness();
    await pushGateway.testNotification();
    if (current().stage === "sending") show({ stage: "waiting" });
  } catch (error) {
    show({ stage: "idle" });
    toastError(error);
  }
}

export function startNotificationTest(): Stop {
  return stopAll(
    pushGateway.onReceive((alert) => {
      if (isTest(alert) && isAwaited()) void judgeArrival();
    }),
    onOnlineChange((isOnline) => {
      if (!isOnline) withdrawArrival();
    }),
    useReadiness.subscribe(() => {
      const result = current();
      if (
        result.stage === "arrived" &&
        result.obstacles.join() !== obstaclesNow().join()
      )
        withdrawArrival();
    }),
    () => show({ stage: "idle" })
  );
}
