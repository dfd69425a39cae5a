import { DURESS_COUNTDOWN_SEC } from "@nurse-call/models";
import { t } from "i18next";
import { create } from "zustand";
import { stopAll, type Stop } from "@/lib/stop";
import { sendDuress } from "./duress-lane";
import { useDuressLane } from "./duress-lane.store";
import { useSession } from "@/services/accounts/session.store";
import { onFrame } from "@/services/socket/socket";
import { showToast } from "@/lib/toast";
import { sightingToSend } from "./whereabouts";

/** The raiser has put their screen away to use the rest of the app. */
const useHidden = create(() => false);

export function showOwnDuress(): void {
  useHidden.setState(false);
}

export function hideOwnDuress(): void {
  useHidden.setState(true);
}

export function callForHelp(when: "now" | "afterCountdown"): void {
  if (useSession.getState().status !== "signedIn") return;
  sendDuress({
    holdSec: when === "now" ? 0 : DURESS_COUNTDOWN_SEC,
    lastSeen: sightingToSend(),
  });
  showOwnDuress();
}

/** Whether this person has a call for help out, and whether its screen is in front. */
export function useOwnDuressView(): "none" | "shown" | "hidden" {
  const raising = useDuressLane(
    ({ pending, event }) => !pending?.withdrawn && Boolean(pending ?? event)
  );
  const hidden = useHidden();
  if (!raising) return "none";
  return hidden ? "hidden" : "shown";
}

export function startOwnDuress(): Stop {
  return stopAll(
    onFrame("duress.changed", ({ duress }) => {
      const userId = useSession.getState().user?.id;
      if (
        duress.state === "resolved" &&
        duress.raisedBy === userId &&
        duress.resolvedBy !== userId
      )
        showToast(t("duress.own.resolvedByOther"));
    }),
    showOwnDuress
  );
}
