import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { DURESS_COUNTDOWN_SEC } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { Pressable } from "@/components/ui/Pressable.component";
import { callForHelp } from "@/services/duress/own-duress";
import { Ring } from "./Ring.component";
import { useDuressHold } from "./useDuressHold";

/** `overAlert` is the same button on the red screen, which covers the bar. */
export function DuressButton({ overAlert = false }: { overAlert?: boolean }) {
  const { t } = useTranslation();
  const { gesture, press, filled, holding } = useDuressHold();
  const label = t(overAlert ? "duress.button.overAlert" : "duress.title");
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Pressable
          immediate
          role="button"
          aria-label={label}
          accessibilityHint={t("duress.button.spokenHint", {
            seconds: DURESS_COUNTDOWN_SEC,
          })}
          accessibilityActions={[
            { name: "longpress", label: t("duress.sendNow") },
          ]}
          onAccessibilityAction={() => callForHelp("now")}
          onPress={press}
          className={`min-h-[64px] flex-row items-center justify-center gap-1 rounded-card px-1 min-[360px]:gap-2 ${overAlert ? "bg-black/30" : "bg-duress"}`}
        >
          <Ring filled={filled} size={44} colour="onDuress">
            <Icon icon={ShieldWarningIcon} colour="onDuress" weight="fill" />
          </Ring>
          <View className="shrink">
            <Text
              variant={overAlert ? "label" : "heading"}
              colour="onDuress"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
            <Text
              variant="caption"
              colour="onDuress"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className="hidden text-[0.8125rem] leading-[1rem] min-[360px]:flex"
            >
              {t(holding ? "duress.button.holding" : "duress.button.hint")}
            </Text>
          </View>
        </Pressable>
      </View>
    </GestureDetector>
  );
}
