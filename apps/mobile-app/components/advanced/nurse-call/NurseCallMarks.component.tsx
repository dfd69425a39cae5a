import { ArrowFatLinesUpIcon } from "phosphor-react-native/src/icons/ArrowFatLinesUp";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { ClockCountdownIcon } from "phosphor-react-native/src/icons/ClockCountdown";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { HandTapIcon } from "phosphor-react-native/src/icons/HandTap";
import {
  awaitsAnswer,
  type NurseCall,
  type RiskFlag,
} from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/basic/Badge.component";
import { riskIcons } from "@/lib/theme/nurse-call-looks";
import type { QueuedStep } from "@/services/nurse-call/actions.rules";
import { useOnline } from "@/services/socket/useOnline";

export function isUndelivered(call: NurseCall): boolean {
  return awaitsAnswer(call) && call.deliveredCount === 0;
}

export function QueuedMark({ step }: { step: QueuedStep | "arrive" }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Badge
      tone="warning"
      icon={CloudArrowUpIcon}
      label={t(online ? "requests.queued.sending" : `requests.queued.${step}`)}
    />
  );
}

/** What is out of the ordinary about a call, as badges for a ChipGroup. */
export function NurseCallMarks({
  call,
  queued,
}: {
  call: NurseCall;
  queued?: QueuedStep;
}) {
  const { t } = useTranslation();
  return (
    <>
      {queued && <QueuedMark step={queued} />}
      {isUndelivered(call) && (
        <Badge
          tone="danger"
          icon={BellSlashIcon}
          label={t("common.nobodyReceived")}
        />
      )}
      {call.overdue && (
        <Badge
          tone="danger"
          icon={ClockCountdownIcon}
          label={t("requests.mark.overdue")}
        />
      )}
      {call.escalationLevel > 0 && (
        <Badge
          tone="warning"
          icon={ArrowFatLinesUpIcon}
          label={t("requests.mark.level", { level: call.escalationLevel })}
        />
      )}
      {call.pressCount > 1 && (
        <Badge
          icon={HandTapIcon}
          label={t("requests.mark.pressed", { count: call.pressCount })}
        />
      )}
    </>
  );
}

export function RiskMarks({ flags }: { flags: readonly RiskFlag[] }) {
  const { t } = useTranslation();
  return flags.map((flag) => (
    <Badge
      key={flag}
      tone="warning"
      icon={riskIcons[flag]}
      label={t(`common.risk.${flag}`)}
    />
  ));
}
