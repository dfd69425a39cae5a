import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Portal } from "@/components/ui/Portal.component";
import { catchBack } from "@/lib/back/catch-back";
import { hideOwnDuress, useOwnDuressView } from "@/services/duress/own-duress";
import { countdownEnd } from "@/services/duress/own-duress.rules";
import { useSecondsLeft } from "@/services/duress/useSecondsLeft";
import { useDuressLane } from "@/services/queue/duress-lane.store";
import { Countdown } from "./Countdown.component";
import { OwnAlert } from "./OwnAlert.component";

function OwnScreen() {
  const { t } = useTranslation();
  const endsAt = useDuressLane(({ event, pending }) =>
    countdownEnd(event, pending)
  );
  const seconds = useSecondsLeft(endsAt);
  const counting = seconds > 0;
  useEffect(() => Keyboard.dismiss(), []);
  // Back puts the screen away. It never cancels.
  useEffect(() => {
    const release = catchBack(hideOwnDuress);
    return () => void release();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={t(counting ? "duress.countdown.label" : "duress.own.label")}
      className="absolute inset-0 items-center bg-page"
    >
      <View className="w-full max-w-screen-sm flex-1">
        {counting ? (
          <Countdown endsAt={endsAt} seconds={seconds} />
        ) : (
          <OwnAlert />
        )}
      </View>
    </View>
  );
}

/** The countdown and then the raiser's screen, over everything but the Duress button. */
export function OwnDuress() {
  if (useOwnDuressView() !== "shown") return null;
  return (
    <Portal layer="top">
      <OwnScreen />
    </Portal>
  );
}
