import { t } from "i18next";
import { pushGateway } from "@/lib/push/push-gateway";
import { stopAll, type Stop } from "@/lib/stop";
import { holdTone } from "@/services/alerts/sound";
import { isOnline, onOnlineChange } from "@/services/socket/useOnline";
import { useDuty } from "./duty.store";

const SOUND_AFTER_MS = 30_000;
const SNOOZE_MS = 5 * 60_000;
const NOTIFICATION_ID = "lost-link";

let timer: ReturnType<typeof setTimeout> | undefined;
let wasCutOff = false;

function sound(): void {
  useDuty.setState({ lostLink: "sounding" });
  holdTone("lost_link", true);
  pushGateway.show({
    id: NOTIFICATION_ID,
    channel: "lost_link",
    title: t("phone.duty.notReceiving"),
    body: t("phone.duty.findWifi"),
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

function follow(cutOff: boolean): void {
  if (cutOff === wasCutOff) return;
  wasCutOff = cutOff;
  quieten("no", cutOff ? SOUND_AFTER_MS : undefined);
}

/** A silent phone must mean a quiet ward, so one that cannot hear the server says so. */
export function startLostLinkAlarm(): Stop {
  const check = () => follow(useDuty.getState().onShift && !isOnline());
  check();
  return stopAll(useDuty.subscribe(check), onOnlineChange(check), () =>
    follow(false)
  );
}
