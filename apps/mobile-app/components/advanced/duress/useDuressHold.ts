import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { callForHelp } from "@/services/duress/own-duress";
import { steadilyTo } from "./Ring.component";
import { useKnocking } from "./useKnocking";

const HOLD_MS = 2_000;
const EMPTY_MS = 150;
const KNOCK_EVERY_MS = 250;
/** Farther than a thumb can shake or slide. */
const ANY_DISTANCE = 10_000;
/** A touch also arrives as a press, at most this long after it ended. */
const ECHO_MS = 500;

/**
 * A 2 s hold calls for help at once. A touch that ends in any other way (lifted early,
 * a second finger, taken by the system) starts the countdown, so that none is ever lost.
 */
export function useDuressHold() {
  const filled = useSharedValue(0);
  const [holding, setHolding] = useState(false);
  useKnocking(KNOCK_EVERY_MS, holding);

  const hold = useMemo(() => {
    let undecided = false;
    let touchEndedAt = -Infinity;
    const decide = (when: Parameters<typeof callForHelp>[0]) => {
      if (!undecided) return;
      undecided = false;
      callForHelp(when);
      setHolding(false);
      filled.set(steadilyTo(0, EMPTY_MS));
    };
    const gesture = Gesture.LongPress()
      .runOnJS(true)
      .minDuration(HOLD_MS)
      .maxDistance(ANY_DISTANCE)
      .shouldCancelWhenOutside(false)
      .onBegin(() => {
        undecided = true;
        touchEndedAt = Infinity;
        setHolding(true);
        filled.set(steadilyTo(1, HOLD_MS));
      })
      .onStart(() => {
        decide("now");
        notificationAsync(NotificationFeedbackType.Success).catch(
          () => undefined
        );
      })
      .onFinalize(() => {
        touchEndedAt = performance.now();
        decide("afterCountdown");
      });
    return {
      gesture,
      interrupt: () => decide("afterCountdown"),
      /** For a screen reader or a switch, which press without touching. */
      press: () => {
        if (performance.now() > touchEndedAt + ECHO_MS)
          callForHelp("afterCountdown");
      },
    };
  }, [filled]);

  // The button on an alert goes when the alert does, even from under a thumb.
  useEffect(() => hold.interrupt, [hold]);

  return { ...hold, filled, holding };
}
