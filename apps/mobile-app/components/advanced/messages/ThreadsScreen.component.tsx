import { ChatCircleTextIcon } from "phosphor-react-native/src/icons/ChatCircleText";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { Thread } from "@nurse-call/models";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PaginatedList } from "@/components/basic/PaginatedList.component";
import { Avatar } from "@/components/basic/Avatar.component";
import { Badge } from "@/components/basic/Badge.component";
import { Button } from "@/components/basic/Button.component";
import { ListRow } from "@/components/basic/ListRow.component";
import { Screen } from "@/components/basic/Screen.component";
import { Text } from "@/components/basic/Text.component";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { useMember } from "@/services/accounts/session.store";
import { useThreads } from "@/services/messages/useThreads";
import { titleOf } from "./thread-title";

function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { user } = useMember();
  const { when } = useSiteTime();
  const { lastMessage, unreadCount: count } = thread;
  const { fromUserId, fromName, roomCode } = lastMessage;
  const title = titleOf(thread, user.id);
  const isGroup = thread.participants.length > 2;
  const name = fromUserId === user.id ? t("common.you") : isGroup && fromName;
  const text = [
    roomCode && t("common.room", { code: roomCode }),
    lastMessage.text,
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <ListRow
      title={title}
      icon={isGroup ? UsersThreeIcon : undefined}
      leading={<Avatar name={title} />}
      onPress={() => router.push(`/messages/${thread.id}`)}
    >
      <Text
        variant={count > 0 ? "captionStrong" : "caption"}
        colour={count > 0 ? "ink" : "muted"}
        numberOfLines={2}
      >
        {name ? `${name}: ${text}` : text}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" colour="muted">
          {when(lastMessage.createdAt)}
        </Text>
        {count > 0 && (
          <Badge tone="success" label={t("messages.unread", { count })} />
        )}
      </View>
    </ListRow>
  );
}

export function ThreadsScreen() {
  const { t } = useTranslation();
  const threads = useThreads();
  return (
    <Screen
      title={t("messages.title")}
      scroll={false}
      actions={
        <Button
          icon={PlusIcon}
          label={t("messages.newShort")}
          aria-label={t("messages.new")}
          onPress={() => router.push("/messages/new")}
        />
      }
    >
      <PaginatedList
        pages={threads}
        empty={{
          icon: ChatCircleTextIcon,
          title: t("messages.empty"),
          body: t("messages.emptyBody"),
        }}
      >
        {(thread) => <ThreadRow thread={thread} />}
      </PaginatedList>
    </Screen>
  );
}
