import type { DuressEvent } from "@nurse-call/models";
import { create } from "zustand";
import { stopAll, type Stop } from "@/lib/stop";
import { api, unwrap } from "@/services/api/api";
import { onFrame } from "@/services/socket/socket";
import { onOnlineChange } from "@/services/socket/useOnline";

const ARRIVE_WITHIN_MS = 10_000;
const ANSWER_WITHIN_MS = 60_000;

interface SelfTest {
  status: "none" | "sent" | "arrived" | "passed" | "lost" | "unanswered";
  event: DuressEvent | null;
}

/** This device's own test. It keeps its own time, since a dead link brings no word of failure. */
export const useSelfTest = create<SelfTest>(() => ({
  status: "none",
  event: null,
}));

let timer: ReturnType<typeof setTimeout> | undefined;
let attempts = 0;

function settle(status: SelfTest["status"]): void {
  clearTimeout(timer);
  useSelfTest.setState({ status });
}

function awaitStep(
  status: SelfTest["status"],
  withinMs: number,
  otherwise: SelfTest["status"]
): void {
  settle(status);
  timer = setTimeout(() => settle(otherwise), withinMs);
}

/** False for a test that the same person sent from another device, or that has already failed here. */
export function isTestRunningHere({ id }: DuressEvent): boolean {
  const { status, event } = useSelfTest.getState();
  // The alert may overtake the answer that names it.
  return (
    (status === "sent" || status === "arrived") && (event?.id ?? id) === id
  );
}

export async function sendSelfTest(): Promise<void> {
  const attempt = ++attempts;
  const isAwaited = () =>
    attempt === attempts && useSelfTest.getState().status === "sent";
  useSelfTest.setState({ event: null });
  awaitStep("sent", ARRIVE_WITHIN_MS, "lost");
  try {
    const event = await unwrap(api.duress.test.$post());
    if (isAwaited()) useSelfTest.setState({ event });
  } catch {
    if (isAwaited()) settle("lost");
  }
}

/** Takes in a frame or an answer, if it ends the test that reached this device. */
export function noteTestResult({ id, state }: DuressEvent): void {
  const { status, event } = useSelfTest.getState();
  if (status !== "arrived" || event?.id !== id || state === "active") return;
  settle(state === "resolved" ? "passed" : "unanswered");
}

export function startSelfTest(): Stop {
  return stopAll(
    onFrame("alert", ({ duress }) => {
      if (!duress?.isTest || !isTestRunningHere(duress)) return;
      useSelfTest.setState({ event: duress });
      awaitStep("arrived", ANSWER_WITHIN_MS, "unanswered");
    }),
    onOnlineChange((online) => {
      if (!online && useSelfTest.getState().status === "passed") settle("none");
    }),
    () => settle("none")
  );
}
