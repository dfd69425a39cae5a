import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import { duressBeganAt, type DuressEvent } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/components/basic/Avatar.component";
import { Elapsed } from "@/components/advanced/clock/Elapsed.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { locationOf, whoIsComing } from "@/services/duress/duress-wording";
import { useMember } from "@/services/accounts/session.store";

/** Longer than this, a place in the largest type would push the buttons off a small phone. */
const SHORT_PLACE_LENGTH = 32;

/** Who needs help, where, since when and who is coming, for a red ground. */
export function Raiser({
  event,
  large = false,
}: {
  event: DuressEvent;
  large?: boolean;
}) {
  const { t } = useTranslation();
  const { user } = useMember();
  const type = { colour: "onDuress", maxFontSizeMultiplier: 1.4 } as const;
  const centred = large ? "text-center" : "";
  const location = locationOf(event);
  const isShort = location.length <= SHORT_PLACE_LENGTH;
  return (
    <View className={large ? "gap-4" : "gap-2"}>
      <View className={`items-center gap-3 ${large ? "" : "flex-row"}`}>
        <Avatar
          name={event.raisedByName}
          size={large ? 88 : 44}
          fill="onDuress"
          colour="duress"
        />
        <Text
          {...type}
          variant={large ? "title" : "heading"}
          className={`max-w-full shrink ${centred}`}
        >
          {event.isTest
            ? t("duress.test.onlyYou")
            : t("duress.needsHelp", { name: event.raisedByName })}
        </Text>
      </View>
      <View className={large ? "gap-1 rounded-sheet bg-black/30 p-4" : ""}>
        <Text
          {...type}
          variant={large && isShort ? "display" : "title"}
          className={`${centred} ${large && isShort ? "text-4xl leading-tight" : ""}`}
        >
          {location}
        </Text>
        <View
          className={`flex-row items-center gap-1 ${large ? "justify-center" : ""}`}
        >
          <Icon icon={MapPinIcon} size={16} colour="onDuress" weight="fill" />
          <Text {...type} variant="caption" className="shrink">
            {t(`duress.locationKind.${event.locationKind}`)}
          </Text>
        </View>
      </View>
      <View
        className={`flex-row flex-wrap gap-x-4 gap-y-1 ${large ? "justify-center" : ""}`}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon icon={TimerIcon} size={20} colour="onDuress" weight="bold" />
          <Elapsed
            {...type}
            testID="duress-elapsed"
            since={duressBeganAt(event)}
            stopwatch
            variant="label"
          />
        </View>
        {!event.isTest && (
          <View className="max-w-full flex-row items-center gap-1.5">
            <Icon
              icon={PersonSimpleRunIcon}
              size={20}
              colour="onDuress"
              weight="bold"
            />
            <Text {...type} variant="label" className="shrink">
              {whoIsComing(event, user.id)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
