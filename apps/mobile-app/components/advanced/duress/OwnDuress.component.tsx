import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Portal } from "@/components/ui/Portal.component";
import { catchBack } from "@/lib/back/catch-back";
import { hideOwnDuress, useOwnDuressView } from "@/services/duress/own-duress";
import { countdownEnd } from "@/services/duress/own-duress.rules";
import { useSecondsLeft } from "@/services/duress/useSecondsLeft";
import { useDuressLane } from "@/services/duress/duress-lane.store";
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
  // The bar's links stay in reach, and must not move the app unseen.
  const pathname = usePathname();
  const [openedOn] = useState(pathname);
  useEffect(() => {
    if (pathname !== openedOn) hideOwnDuress();
  }, [pathname, openedOn]);
  // Back puts the screen away. It never cancels.
  useEffect(() => {
    const release = catchBack(hideOwnDuress);
    return () => void release();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={t(counting ? "duress.countdown.label" : "duress.own.label")}
      className="absolute inset-0 items-center bg-black/60 p-2"
    >
      <View className="w-full max-w-xl flex-1 overflow-hidden rounded-sheet border border-line bg-page">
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
    <Portal>
      <OwnScreen />
    </Portal>
  );
}
