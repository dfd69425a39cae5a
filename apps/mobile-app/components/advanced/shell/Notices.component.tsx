import { XIcon } from "phosphor-react-native/src/icons/X";
import type { Alert } from "@nurse-call/models";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BreakNoticeWatch } from "@/components/advanced/shifts/Cover.component";
import { ExtendNoticeAction } from "@/components/advanced/shifts/ExtendShift.component";
import { MyShiftsButton } from "@/components/advanced/shifts/MyShiftsScreen.component";
import { UncoveredNoticeAction } from "@/components/advanced/shifts/coverage/UncoveredRooms.component";
import { FaultyCallPointNotice } from "@/components/advanced/devices/FaultyCallPointNotice.component";
import { Banner } from "@/components/basic/Banner.component";
import { IconButton } from "@/components/basic/Button.component";
import { tones, type Tone } from "@/components/basic/tones";
import { closeAlert, useAlerts } from "@/services/alerting/alerts.store";
import { noticeText } from "@/services/alerting/notice-text";
import { describeShortfalls } from "@/services/roster/shortfall-wording";
import { useCoverageNotice } from "@/services/roster/useCoverageNotice";
import { useMember } from "@/services/accounts/session.store";

const noticeTones: Partial<Record<Alert["reason"], Tone>> = {
  shift_ended: "danger",
  call_point_faulty: "danger",
  cover_ended: "neutral",
  notification_test: "neutral",
  duress_resolved: "success",
};

/** What a notice's banner offers besides closing it. */
const noticeActions: Partial<
  Record<Alert["reason"], ComponentType<{ alert: Alert }>>
> = {
  break_over: BreakNoticeWatch,
  call_point_faulty: FaultyCallPointNotice,
  covering: BreakNoticeWatch,
  cover_ended: BreakNoticeWatch,
  cover_lost: BreakNoticeWatch,
  roster_changed: MyShiftsButton,
  rooms_uncovered: UncoveredNoticeAction,
  shift_ending: ExtendNoticeAction,
  shift_ended: ExtendNoticeAction,
};

interface NoticeProps {
  alert: Alert;
  title?: string;
  tone?: Tone;
}

function Notice({
  alert,
  title,
  tone = noticeTones[alert.reason] ?? "warning",
}: NoticeProps) {
  const { t } = useTranslation();
  const { site } = useMember();
  const Action = noticeActions[alert.reason];
  return (
    <Banner
      tone={tone}
      title={title ?? noticeText(alert, site.timeZone)}
      trailing={
        <IconButton
          icon={XIcon}
          label={t("shell.dismissNotice")}
          colour={tones[tone].text}
          className="-m-2"
          onPress={() => closeAlert(alert.alertId)}
        />
      }
    >
      {Action && <Action alert={alert} />}
    </Banner>
  );
}

function CoverageNotice({ alert }: NoticeProps) {
  const left = useCoverageNotice(alert);
  const tone = left.lines.every(({ role }) => role) ? "warning" : "danger";
  return <Notice alert={alert} title={describeShortfalls(left)} tone={tone} />;
}

export function Notices() {
  const notices = useAlerts((state) => state.notices);
  if (notices.length === 0) return null;
  return (
    <View className="w-full max-w-screen-sm gap-2 self-center px-2 pt-2">
      {notices.map((alert) =>
        alert.reason === "rooms_uncovered" ? (
          <CoverageNotice key={alert.alertId} alert={alert} />
        ) : (
          <Notice key={alert.alertId} alert={alert} />
        )
      )}
    </View>
  );
}
