import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { PhoneIncomingIcon } from "phosphor-react-native/src/icons/PhoneIncoming";
import { PhoneOutgoingIcon } from "phosphor-react-native/src/icons/PhoneOutgoing";
import { PhoneXIcon } from "phosphor-react-native/src/icons/PhoneX";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { VoiceCall } from "@nurse-call/models";
import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { IconBadge } from "@/components/basic/Icon.component";
import { Screen } from "@/components/basic/Screen.component";
import { epochOf, formatStopwatch } from "@/lib/time/format";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { useMember } from "@/services/accounts/session.store";
import { markVoiceCallsSeen } from "@/services/voice/receipts";
import { callerOf } from "@/services/voice/voice-call.store";
import { useIsShown } from "@/services/messages/useIsShown";
import { useMissedVoiceCallCount } from "@/services/alerting/useUnread";
import { useRecentVoiceCalls } from "@/services/voice/useVoiceCalls";
import { DialRow } from "./DialRow.component";
import { ListWarning } from "./MicrophoneWarning.component";
import { PaginatedList } from "@/components/basic/PaginatedList.component";

function standingOf(call: VoiceCall, viewerId: string) {
  const isOwn = call.callerId === viewerId;
  if (call.state === "missed") return isOwn ? "unanswered" : "missed";
  if (call.state === "voicemail") return isOwn ? "voicemailLeft" : "missed";
  const byAnother = call.answeredBy !== null && call.answeredBy !== viewerId;
  if (byAnother && call.targetType !== "person") return "answeredBy";
  return isOwn ? "outgoing" : "incoming";
}

function RecentVoiceCall({ call }: { call: VoiceCall }) {
  const { t } = useTranslation();
  const { user } = useMember();
  const { when } = useSiteTime();
  const { answeredAt, endedAt } = call;
  const isOwn = call.callerId === user.id;
  const standing = standingOf(call, user.id);
  const facts = [
    t(`voice.calls.${standing}`, { name: call.answeredByName }),
    when(call.startedAt),
    answeredAt &&
      endedAt &&
      formatStopwatch(epochOf(endedAt) - epochOf(answeredAt)),
  ];
  return (
    <DialRow
      other={isOwn ? { ...call, name: call.targetName } : callerOf(call)}
      subtitle={facts.filter(Boolean).join(" · ")}
      leading={
        standing === "missed" ? (
          <IconBadge icon={PhoneXIcon} fill="dangerTint" colour="dangerText" />
        ) : (
          <IconBadge icon={isOwn ? PhoneOutgoingIcon : PhoneIncomingIcon} />
        )
      }
    />
  );
}

export function VoiceCallsScreen() {
  const { t } = useTranslation();
  const calls = useRecentVoiceCalls();
  const unseen = useMissedVoiceCallCount();
  const isSeen = useIsShown() && calls.isSuccess && !calls.isFetching;
  useEffect(() => {
    if (isSeen && unseen > 0) markVoiceCallsSeen();
  }, [isSeen, unseen]);

  return (
    <Screen
      title={t("voice.calls.title")}
      scroll={false}
      actions={
        <Button
          icon={PlusIcon}
          label={t("voice.calls.new")}
          onPress={() => router.push("/contacts")}
        />
      }
    >
      <PaginatedList
        pages={calls}
        header={<ListWarning />}
        empty={{
          icon: PhoneIcon,
          title: t("voice.calls.empty"),
          body: t("voice.calls.emptyBody"),
        }}
      >
        {(call) => <RecentVoiceCall call={call} />}
      </PaginatedList>
    </Screen>
  );
}
