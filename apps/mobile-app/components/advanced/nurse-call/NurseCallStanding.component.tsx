import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { ClockCountdownIcon } from "phosphor-react-native/src/icons/ClockCountdown";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import {
  isWaiting,
  type NurseCall,
  type NurseCallDetail,
  type Person,
} from "@nurse-call/models";
import { t } from "i18next";
import { View } from "react-native";
import { Avatar } from "@/components/basic/Avatar.component";
import { Badge } from "@/components/basic/Badge.component";
import { Banner } from "@/components/basic/Banner.component";
import { Card } from "@/components/basic/Card.component";
import { ChipGroup } from "@/components/basic/Chip.component";
import { Countdown } from "@/components/advanced/clock/Elapsed.component";
import { IconBadge } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { outcomeLabel } from "@/lib/i18n/wording";
import { useSiteTime } from "@/services/clock/useSiteTime";
import type { QueuedStep } from "@/services/nurse-call/actions.rules";
import { listNames, standingOf } from "@/services/nurse-call/wording";
import { useMember } from "@/services/accounts/session.store";
import { Arrival } from "./Arrival.component";
import { NurseCallMarks } from "./NurseCallMarks.component";

function describeReach(people: readonly Person[], viewerId: string): string {
  if (people.length === 0) return t("requests.detail.reachesNobody");
  return t("requests.detail.reaches", {
    names: listNames(
      people.map(({ id, displayName }) =>
        id === viewerId ? t("requests.detail.you") : displayName
      )
    ),
  });
}

interface NurseCallStandingProps {
  call: NurseCall;
  next: NurseCallDetail["next"] | undefined;
  queued: QueuedStep | undefined;
}

/** Who has the call, and what happens next if nobody acts. */
export function NurseCallStanding({
  call,
  next,
  queued,
}: NurseCallStandingProps) {
  const { user } = useMember();
  const siteTime = useSiteTime();

  if (call.completedAt) {
    const title = t("requests.detail.completed", {
      time: siteTime.when(call.completedAt),
      outcome: outcomeLabel(call.outcomeCode ?? ""),
    });
    const arrived = call.arrivedAt
      ? t("requests.detail.arrived", { time: siteTime.when(call.arrivedAt) })
      : undefined;
    return (
      <Banner
        tone="success"
        icon={CheckCircleIcon}
        title={title}
        body={arrived}
      />
    );
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {call.assigneeName ? (
          <Avatar name={call.assigneeName} size={40} />
        ) : (
          <IconBadge icon={HourglassMediumIcon} size={40} fill="page" />
        )}
        <ChipGroup testID="request-standing" className="flex-1 gap-y-1">
          <ChipGroup className="w-full gap-y-1">
            <Text variant="label" className="min-w-[6rem] flex-1">
              {standingOf(call, user.id)}
            </Text>
            <Arrival call={call} queued={queued} />
          </ChipGroup>
          <NurseCallMarks call={call} queued={queued} />
          {isWaiting(call) && !call.awaitsHelp && call.deliveredCount > 0 && (
            <Badge
              tone="success"
              icon={DeviceMobileIcon}
              label={t("requests.detail.received", {
                count: call.deliveredCount,
              })}
            />
          )}
        </ChipGroup>
      </View>
      {next && call.nextDueAt && (
        <View className="flex-row items-center gap-3 border-t border-line pt-3">
          <IconBadge icon={ClockCountdownIcon} size={40} fill="page" />
          <View className="flex-1">
            <Text variant="label">
              {t(`requests.detail.next.${next.step}`)}{" "}
              <Countdown until={call.nextDueAt} variant="label" />
            </Text>
            <Text
              variant="caption"
              colour={next.reaches.length > 0 ? "muted" : "dangerText"}
            >
              {describeReach(next.reaches, user.id)}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}
