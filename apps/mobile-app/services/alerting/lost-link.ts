import { MINUTE_MS } from "@nurse-call/models";
import { t } from "i18next";
import { pushGateway } from "./push-gateway";
import { stopAll, type Stop } from "@/lib/stop";
import { holdTone } from "./sound";
import { isOnline, useConnection } from "@/services/socket/useOnline";
import { useDuty } from "./duty.store";

type Cause = "link" | "server" | null;

// A dead spot often passes. The server has made sure before it says that it is out of order.
const SOUND_AFTER_MS = { link: 30_000, server: 0 };
const SNOOZE_MS = 5 * MINUTE_MS;
const NOTIFICATION_ID = "lost-link";

let timer: ReturnType<typeof setTimeout> | undefined;
let cause: Cause = null;

export function lostLinkWording(takingCalls: boolean) {
  return takingCalls
    ? { title: t("phone.duty.notReceiving"), body: t("phone.duty.findWifi") }
    : { title: t("phone.duty.outOfOrder"), body: t("phone.duty.checkRooms") };
}

function sound(): void {
  useDuty.setState({ lostLink: "sounding" });
  holdTone("lost_link", true);
  pushGateway.show({
    id: NOTIFICATION_ID,
    channel: "lost_link",
    ...lostLinkWording(useConnection.getState().takingCalls),
    action: { name: "snooze", subjectId: "" },
  });
}

function quieten(lostLink: "no" | "snoozed", soundAfterMs?: number): void {
  clearTimeout(timer);
  if (soundAfterMs !== undefined) timer = setTimeout(sound, soundAfterMs);
  useDuty.setState({ lostLink });
  holdTone("lost_link", false);
  pushGateway.withdraw(NOTIFICATION_ID);
}

export function snoozeLostLink(): void {
  if (useDuty.getState().lostLink === "sounding") quieten("snoozed", SNOOZE_MS);
}

function presentCause(): Cause {
  if (!useDuty.getState().onShift) return null;
  if (!useConnection.getState().takingCalls) return "server";
  return isOnline() ? null : "link";
}

function follow(next: Cause): void {
  if (next === cause) return;
  cause = next;
  quieten("no", next ? SOUND_AFTER_MS[next] : undefined);
}

/** A silent phone must mean a quiet ward, so one that cannot hear the server says so. */
export function startLostLinkAlarm(): Stop {
  const check = () => follow(presentCause());
  check();
  return stopAll(useDuty.subscribe(check), useConnection.subscribe(check), () =>
    follow(null)
  );
}
