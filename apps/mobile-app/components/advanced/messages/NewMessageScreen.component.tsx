import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PersonPicker } from "@/components/advanced/directory/PersonPicker.component";
import { toggled } from "@/components/basic/picking";
import { Screen } from "@/components/basic/Screen.component";
import { useUsers } from "@/services/directory/useDirectory";
import { useMember } from "@/services/accounts/session.store";
import { Composer } from "./Composer.component";

export function NewMessageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMember();
  const { data: users = [] } = useUsers();
  const [toUserIds, setToUserIds] = useState<string[]>([]);
  const names = users
    .filter(({ id }) => toUserIds.includes(id))
    .map(({ displayName }) => displayName)
    .join(", ");
  return (
    <Screen
      title={t("messages.new")}
      subtitle={t(names ? "messages.to" : "messages.choose", {
        names,
      })}
      footer={
        toUserIds.length > 0 && (
          <Composer
            to={{ toUserIds }}
            onSent={({ threadId }) => {
              if (navigation.isFocused())
                router.replace(`/messages/${threadId}`);
            }}
          />
        )
      }
    >
      <PersonPicker
        excludeIds={[user.id]}
        selectedIds={toUserIds}
        onPick={({ id }) => setToUserIds(toggled(toUserIds, id))}
      />
    </Screen>
  );
}
