import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { duressBeganAt, type DuressEvent } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/basic/Banner.component";
import { Card } from "@/components/basic/Card.component";
import { Elapsed } from "@/components/advanced/clock/Elapsed.component";
import { Icon, IconBadge } from "@/components/basic/Icon.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Text } from "@/components/basic/Text.component";
import { whoIsComing } from "@/services/duress/duress-wording";
import { confirmedEvent } from "@/services/duress/own-duress.rules";
import { useDuressLane } from "@/services/duress/duress-lane.store";
import { useOnline } from "@/services/socket/useOnline";

function Unsent({ failing }: { failing: boolean }) {
  const { t } = useTranslation();
  const colour = failing ? "onDuress" : "ink";
  return (
    <Card
      role="alert"
      className={`items-center py-4 ${failing ? "bg-duress" : ""}`}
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

function WhoKnows({ event }: { event: DuressEvent }) {
  const { t } = useTranslation();
  if (!useOnline())
    return (
      <Banner
        tone="alarm"
        icon={WifiSlashIcon}
        title={t("duress.own.outOfTouch")}
        body={t("duress.own.outOfTouchBody")}
      />
    );
  if (event.responders.length > 0)
    return (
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
    );
  if (event.deliveredCount === 0)
    return <Banner tone="alarm" title={t("duress.own.unreceived")} />;
  return (
    <ListRow
      icon={DeviceMobileIcon}
      title={t("duress.own.phones", { count: event.deliveredCount })}
      subtitle={t("duress.own.waiting")}
    />
  );
}

function Sent({ event }: { event: DuressEvent }) {
  const { t } = useTranslation();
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
          since={duressBeganAt(event)}
          stopwatch
          variant="heading"
          maxFontSizeMultiplier={1.2}
        />
      </View>
      <WhoKnows event={event} />
    </>
  );
}

/** How far her latest press has got. */
export function OwnStatus() {
  const { t } = useTranslation();
  const { event, pending, failing } = useDuressLane();
  const sent = confirmedEvent(event, pending);
  if (sent) return <Sent event={sent} />;
  return (
    <>
      <Unsent failing={failing} />
      {event && failing && (
        <Text className="text-center">{t("duress.own.earlierAlert")}</Text>
      )}
    </>
  );
}
