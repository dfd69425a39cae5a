import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { DURESS_COUNTDOWN_SEC } from "@nurse-call/models";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Icon } from "@/components/basic/Icon.component";
import { RoomChips } from "@/components/advanced/directory/RoomPicker.component";
import { Text } from "@/components/basic/Text.component";
import { SpringPressable } from "@/components/ui/SpringPressable.component";
import { serverNow } from "@/services/clock/clock";
import { useRoomGroups } from "@/services/directory/useRoomGroups";
import { callForHelp } from "@/services/duress/own-duress";
import { amendDuress, withdrawDuress } from "@/services/duress/duress-lane";
import { useDuressLane } from "@/services/duress/duress-lane.store";
import { Ring, steadilyTo } from "./Ring.component";
import { useKnocking } from "./useKnocking";

const KNOCK_EVERY_MS = 500;

function Rooms() {
  const { t } = useTranslation();
  const { data: groups = [] } = useRoomGroups(true);
  const roomId = useDuressLane(
    ({ pending, event }) => pending?.place.roomId ?? event?.roomId
  );
  if (groups.length === 0) return null;
  return (
    <>
      <Text variant="heading">{t("duress.countdown.where")}</Text>
      {groups.map((group) => (
        <RoomChips
          key={group.id}
          group={group}
          selectedIds={roomId ? [roomId] : []}
          onPress={({ id }) => amendDuress({ roomId: id })}
        />
      ))}
    </>
  );
}

/** Cancel is far from the Duress button, so that a second, shaky tap cannot land on it. */
export function Countdown({
  endsAt,
  seconds,
}: {
  endsAt: number;
  seconds: number;
}) {
  const { t } = useTranslation();
  const failing = useDuressLane((lane) => lane.failing);
  const filled = useSharedValue(1);
  useKnocking(KNOCK_EVERY_MS);
  useEffect(() => {
    const leftMs = Math.max(0, endsAt - serverNow());
    filled.set(Math.min(1, leftMs / (DURESS_COUNTDOWN_SEC * 1_000)));
    filled.set(steadilyTo(0, leftMs));
  }, [endsAt, filled]);

  return (
    <>
      <ScrollView
        tabIndex={0}
        className="flex-1"
        contentContainerClassName="gap-3 p-4"
      >
        <View className="flex-row items-center gap-4">
          <Ring filled={filled} size={96} colour="dangerText">
            <Text
              variant="display"
              colour="dangerText"
              maxFontSizeMultiplier={1}
            >
              {seconds}
            </Text>
          </Ring>
          <View className="flex-1">
            <Text
              variant="title"
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={1.2}
            >
              {t("duress.countdown.title")}
            </Text>
            <Text colour="muted" maxFontSizeMultiplier={1.2}>
              {failing
                ? t("duress.countdown.failing")
                : t("duress.countdown.body", { count: seconds })}
            </Text>
          </View>
        </View>
        <SpringPressable
          onPress={withdrawDuress}
          surfaceClassName="min-h-[128px] flex-row items-center justify-center gap-3 rounded-sheet bg-ink"
        >
          <Icon icon={XIcon} size={40} colour="page" weight="bold" />
          <Text variant="display" colour="page" maxFontSizeMultiplier={1.2}>
            {t("common.cancel")}
          </Text>
        </SpringPressable>
        {failing && <Banner tone="alarm" title={t("duress.own.notSent")} />}
        <Rooms />
      </ScrollView>
      <View className="px-4 py-2">
        <Button
          immediate
          variant="danger"
          icon={PaperPlaneTiltIcon}
          label={t("duress.sendNow")}
          onPress={() => callForHelp("now")}
        />
      </View>
    </>
  );
}
