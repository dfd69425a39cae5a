import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { DuressEvent } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { Card } from "@/components/basic/Card.component";
import { Elapsed } from "@/components/basic/Elapsed.component";
import { Icon, IconBadge } from "@/components/basic/Icon.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Text } from "@/components/basic/Text.component";
import { useRooms } from "@/services/directory/useDirectory";
import { whoIsComing } from "@/services/duress/duress-wording";
import { useDuressLane } from "@/services/queue/duress-lane.store";

function Unsent({ failing }: { failing: boolean }) {
  const { t } = useTranslation();
  const colour = failing ? "onDuress" : "ink";
  return (
    <Card
      role="alert"
      className={`items-center py-8 ${failing ? "bg-duress" : ""}`}
    >
      <Icon
        icon={failing ? WifiSlashIcon : PaperPlaneTiltIcon}
        size={56}
        colour={colour}
      />
      <Text variant="title" colour={colour} className="text-center">
        {t(failing ? "duress.own.notSent" : "duress.own.sending")}
      </Text>
    </Card>
  );
}

function Sent({ event }: { event: DuressEvent }) {
  const { t } = useTranslation();
  const coming = event.responders.length > 0;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconBadge icon={CheckIcon} size={64} weight="bold" />
        <Text
          variant="display"
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.2}
          className="flex-1"
        >
          {t("duress.own.sent")}
        </Text>
        <Elapsed
          since={event.createdAt}
          stopwatch
          variant="heading"
          maxFontSizeMultiplier={1.2}
        />
      </View>
      {coming && (
        <Card className="flex-row items-center bg-accent py-6">
          <Icon
            icon={PersonSimpleRunIcon}
            size={40}
            colour="onAccent"
            weight="bold"
          />
          <Text variant="title" colour="onAccent" className="flex-1">
            {whoIsComing(event, event.raisedBy)}
          </Text>
        </Card>
      )}
      {event.deliveredCount > 0 && (
        <ListRow
          icon={DeviceMobileIcon}
          title={t("duress.own.phones", { count: event.deliveredCount })}
        />
      )}
      {!coming &&
        (event.deliveredCount > 0 ? (
          <ListRow icon={HourglassIcon} title={t("duress.own.waiting")} />
        ) : (
          <Banner tone="alarm" title={t("duress.own.unreceived")} />
        ))}
    </>
  );
}

/** How far the call for help has got, and where it sends people. */
export function OwnStatus({ onChangeRoom }: { onChangeRoom: () => void }) {
  const { t } = useTranslation();
  const { event, pending, failing } = useDuressLane();
  const unsentRoom = useRooms().data?.find(
    ({ id }) => id === pending?.place.roomId
  );
  const place = unsentRoom
    ? t("common.room", { code: unsentRoom.code })
    : (event?.locationText ?? t("duress.own.guessed"));
  return (
    <>
      {event ? <Sent event={event} /> : <Unsent failing={failing} />}
      {event && failing && (
        <Banner tone="alarm" title={t("duress.own.notSent")} />
      )}
      <Card>
        <View className="flex-row items-center gap-3">
          <IconBadge icon={MapPinIcon} />
          <View className="flex-1">
            <Text variant="caption" colour="muted">
              {t(
                event && !unsentRoom
                  ? "duress.own.where"
                  : "duress.own.whereUnsent"
              )}
            </Text>
            <Text variant="heading">{place}</Text>
          </View>
        </View>
        <Button
          variant="secondary"
          label={t("duress.own.changeRoom")}
          onPress={onChangeRoom}
        />
      </Card>
    </>
  );
}
