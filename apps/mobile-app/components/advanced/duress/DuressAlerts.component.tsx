import { XIcon } from "phosphor-react-native/src/icons/X";
import { router, usePathname } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/basic/Button.component";
import { Text } from "@/components/basic/Text.component";
import { useHasPortal } from "@/components/ui/Portal.component";
import { catchBack } from "@/lib/back/catch-back";
import { wordingFor } from "@/lib/i18n/wording";
import {
  closeDuressAlerts,
  useDuressAlerts,
  type DuressAlert,
} from "@/services/duress/useDuressAlerts";
import { isRaisingDuress } from "@/services/duress/duress-lane.store";
import { AlertAnswers } from "./AlertAnswers.component";
import { Raiser } from "./Raiser.component";
import { DuressButton } from "./DuressButton.component";

/** Under one pulse a second, far below what could set off a seizure. */
const HALF_PULSE_MS = 650;
const DARKEST = 0.3;
/** On a shorter screen the large layout would hide who is coming. */
const TALL_FROM = 740;

/** It only ever darkens the red, so the text keeps its contrast. */
function Pulse() {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(DARKEST, { duration: HALF_PULSE_MS }), -1, true)
    );
  }, [opacity]);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: "black" }, pulsing]}
    />
  );
}

function Why({ alert: { reason, duress } }: { alert: DuressAlert }) {
  const { t } = useTranslation();
  if (reason === "moved" || reason === "lapsed")
    return (
      <View className="rounded-card bg-onDuress p-3">
        <Text
          variant="heading"
          colour="duress"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {t(`duress.news.${reason}`, { name: duress.raisedByName })}
        </Text>
      </View>
    );
  if (reason === "raised" || reason === "waiting" || reason === "test")
    return null;
  return (
    <Text variant="captionStrong" colour="onDuress" className="text-center">
      {wordingFor("alertRound.duress", reason)}
    </Text>
  );
}

/** Back closes the screen. Once it has gone, the event that was answered with Responding opens. */
function useLeaving() {
  const pathname = usePathname();
  const inSheet = useHasPortal();
  const respondingTo = useRef<string | null>(null);
  const destination = useEffectEvent(() => {
    const path = `/duress/${respondingTo.current}` as const;
    // Leaving the screen would close a sheet that may hold typed text.
    const mustStay = inSheet || isRaisingDuress() || path === pathname;
    return respondingTo.current && !mustStay ? path : null;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const release = catchBack(closeDuressAlerts);
    return () => {
      const path = destination();
      void release().then(() => path && router.push(path));
    };
  }, []);
  return (eventId: string | null) => {
    respondingTo.current = eventId;
  };
}

function RedScreen({ alerts }: { alerts: DuressAlert[] }) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const onResponding = useLeaving();
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const only = alerts.length === 1 ? alerts[0] : undefined;
  const titleKey = only?.duress.isTest ? "duress.test.title" : "duress.title";

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={t("duress.alert.label")}
      aria-live="assertive"
      className="absolute inset-0 items-center bg-duress"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      <StatusBar style="light" />
      <Pulse />
      <View className="w-full max-w-screen-sm flex-1">
        <View className="flex-row items-center py-1 pl-4 pr-2">
          <Text
            variant="heading"
            colour="onDuress"
            role="heading"
            aria-level={1}
            className="flex-1 uppercase tracking-widest"
          >
            {only
              ? t(titleKey)
              : t("duress.alert.several", { count: alerts.length })}
          </Text>
          <IconButton
            icon={XIcon}
            colour="onDuress"
            label={t("duress.alert.close")}
            subject={alerts.map(({ duress }) => duress.id).join()}
            onPress={closeDuressAlerts}
          />
        </View>
        <ScrollView
          tabIndex={0}
          className="flex-1"
          contentContainerClassName={`grow gap-3 pb-3 ${only ? "justify-center px-4" : "px-2"}`}
        >
          {alerts.map((alert) => (
            <View
              key={alert.duress.id}
              className={`gap-3 ${only ? "" : "rounded-sheet bg-black/30 p-3"}`}
            >
              <Why alert={alert} />
              <Raiser event={alert.duress} large={Boolean(only) && isTall} />
              {!only && (
                <AlertAnswers
                  compact
                  event={alert.duress}
                  onResponding={onResponding}
                />
              )}
            </View>
          ))}
        </ScrollView>
        {only && (
          <View className="px-4 pb-2">
            <AlertAnswers
              key={only.duress.id}
              event={only.duress}
              onResponding={onResponding}
            />
          </View>
        )}
        <View className="min-w-[212px] self-center pb-[15px] pt-2">
          <DuressButton overAlert />
        </View>
      </View>
    </View>
  );
}

export function DuressAlerts() {
  const alerts = useDuressAlerts();
  return alerts.length > 0 ? <RedScreen alerts={alerts} /> : null;
}
