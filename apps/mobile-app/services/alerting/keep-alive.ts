import { t } from "i18next";
import { isInView, onViewChange } from "@/lib/app-state";
import { keeper } from "@/lib/duty/keeper";
import { inTurn, pushGateway } from "./push-gateway";
import { every, stopAll, type Stop } from "@/lib/stop";
import { useAlerts } from "./alerts.store";
import {
  isRaisingDuress,
  useDuressLane,
} from "@/services/duress/duress-lane.store";
import {
  closeLink,
  onFrame,
  openLink,
  sendFrame,
} from "@/services/socket/socket";
import { isOnline } from "@/services/socket/useOnline";
import { useDuty } from "./duty.store";

const DEAD_MAN_AFTER_MS = 90_000;
const OFFLINE_BEAT_MS = 10_000;
const LEFT_ID = "left-the-app";

function holdOrRelease(): void {
  const { onShift, inVoiceCall } = useDuty.getState();
  inTurn(() =>
    onShift || inVoiceCall
      ? keeper.hold({ microphone: inVoiceCall })
      : keeper.release()
  );
}

/** It goes off only if this process stops moving it. It must never go off beside someone in duress. */
function moveDeadMan(): void {
  const armed = useDuty.getState().onShift && !isRaisingDuress();
  inTurn(() =>
    keeper.setDeadMan(armed ? Date.now() + DEAD_MAN_AFTER_MS : null)
  );
}

export function startKeepAlive(): Stop {
  holdOrRelease();
  moveDeadMan();
  return stopAll(
    useDuty.subscribe((now, before) => {
      if (now.onShift !== before.onShift) moveDeadMan();
      if (
        now.onShift !== before.onShift ||
        now.inVoiceCall !== before.inVoiceCall
      )
        holdOrRelease();
    }),
    useDuressLane.subscribe(moveDeadMan),
    onFrame("ping", moveDeadMan),
    // With no link the lost-link alarm speaks instead, and that one can be snoozed.
    every(OFFLINE_BEAT_MS, () => {
      if (!isOnline()) moveDeadMan();
    }),
    // The system may have refused or dropped the hold while the app was out of view.
    onViewChange((inView) => {
      if (inView) holdOrRelease();
    }),
    () => {
      inTurn(() => keeper.setDeadMan(null));
      inTurn(() => keeper.release());
    }
  );
}

/** iOS: tells the server and the person before the app is frozen, so that calls move on at once. */
export function startLeavingWatch(): Stop {
  let left = false;

  function check(): void {
    const { onShift, inVoiceCall } = useDuty.getState();
    const leaving = keeper.suspendsOutOfView && !isInView() && !inVoiceCall;
    if (leaving === left) return;
    left = leaving;
    if (!leaving) {
      pushGateway.withdraw(LEFT_ID);
      return openLink();
    }
    sendFrame({ type: "leaving" });
    closeLink();
    // Nothing could tell this phone that they have ended. They come again with the link.
    useAlerts.setState({ alerts: [] });
    if (onShift) {
      pushGateway.show({
        id: LEFT_ID,
        channel: "lost_link",
        title: t("phone.duty.notReceiving"),
        body: t("phone.duty.openAgain"),
      });
    }
  }

  return stopAll(onViewChange(check), useDuty.subscribe(check));
}
