import type { Alert } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { Text } from "@/components/basic/Text.component";
import { useMember } from "@/services/accounts/session.store";
import { useCloseWhenStale } from "@/services/alerting/useCloseWhenStale";
import { useNow } from "@/services/clock/useNow";
import { useSiteTime } from "@/services/clock/useSiteTime";
import {
  doubtsAbout,
  isBreakNoticeStale,
} from "@/services/shifts/presence.rules";
import { useCovered, useOnShift } from "@/services/shifts/useOnShift";
import { useDoubtWords } from "./DoubtBadges.component";

/** Where someone's calls go on a break that lasts until `breakEndsAt`. */
export function useCoverWords(coverId: string | null, breakEndsAt: number) {
  const { t } = useTranslation();
  const { when } = useSiteTime();
  const word = useDoubtWords();
  const now = useNow();
  const shifts = (useOnShift().data ?? []).filter(
    ({ userId, endsAt }) => userId === coverId && Date.parse(endsAt) > now
  );
  const doubts = doubtsAbout(shifts);
  const name = shifts[0]?.userName;
  if (!name || doubts.includes("onBreak")) return t("shifts.break.uncovered");
  if (doubts.length > 0)
    return t("shifts.break.doubtful", { name, doubts: word(doubts) });
  const leavesAt = Math.max(...shifts.map(({ endsAt }) => Date.parse(endsAt)));
  return leavesAt < breakEndsAt
    ? t("shifts.break.coveredUntil", { name, time: when(leavesAt) })
    : t("shifts.break.covered", { name });
}

export function Covering() {
  const { t } = useTranslation();
  const { time } = useSiteTime();
  return useCovered().map(({ id, breakEndsAt, label, userName: name }) => (
    <Text key={id} variant="captionStrong" colour="accentText">
      {t("shell.notice.covering", {
        label,
        name,
        endsAt: breakEndsAt && time(breakEndsAt),
      })}
    </Text>
  ));
}

/** For a cover who is about to stop working. */
export function CoveringWarning() {
  const { t } = useTranslation();
  const { time } = useSiteTime();
  return useCovered().map(({ id, breakEndsAt, userName: name }) => (
    <Banner
      key={id}
      tone="warning"
      title={t("shifts.break.covering", {
        name,
        time: breakEndsAt && time(breakEndsAt),
      })}
      body={t("shifts.break.coveringBody", { name })}
    />
  ));
}

/** It draws nothing: it closes a notice about a break or its cover that is no longer true. */
export function BreakNoticeWatch({ alert }: { alert: Alert }) {
  const { user } = useMember();
  const now = useNow();
  useCloseWhenStale(alert, useOnShift(), (onShift) =>
    isBreakNoticeStale(alert, user.id, onShift, now)
  );
  return null;
}
