import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import {
  duressBeganAt,
  isLeadOrAdmin,
  type DuressEvent,
} from "@nurse-call/models";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/basic/Badge.component";
import { Elapsed } from "@/components/advanced/clock/Elapsed.component";
import { Icon } from "@/components/basic/Icon.component";
import { Text } from "@/components/basic/Text.component";
import { Pressable } from "@/components/ui/Pressable.component";
import { locationOf, whoIsComing } from "@/services/duress/duress-wording";
import { useMember } from "@/services/accounts/session.store";

export function DuressRow({ event }: { event: DuressEvent }) {
  const { t } = useTranslation();
  const { user } = useMember();
  const unreceived = event.state === "active" && event.deliveredCount === 0;
  // The count is kept fresh only for the raiser, responders and supervisors.
  const knowsCount = isLeadOrAdmin(user) || event.raisedBy === user.id;
  return (
    <Pressable
      role="button"
      testID="duress-row"
      subject={event.id}
      onPress={() => router.push(`/duress/${event.id}`)}
      className="grow gap-1 rounded-card bg-duress p-3 active:opacity-80"
    >
      <View className="flex-row items-center gap-2">
        <Icon icon={ShieldWarningIcon} colour="onDuress" weight="fill" />
        <Text variant="label" colour="onDuress" className="flex-1">
          {t("duress.row", { name: event.raisedByName })}
        </Text>
        <Elapsed
          since={duressBeganAt(event)}
          variant="label"
          colour="onDuress"
        />
      </View>
      <Text variant="title" colour="onDuress" className="text-2xl">
        {locationOf(event)}
      </Text>
      <Text variant="captionStrong" colour="onDuress">
        {event.state === "active" && `${t("duress.state.active")} · `}
        {whoIsComing(event, user.id)}
      </Text>
      {unreceived && knowsCount && (
        <Badge tone="danger" label={t("common.nobodyReceived")} />
      )}
    </Pressable>
  );
}
