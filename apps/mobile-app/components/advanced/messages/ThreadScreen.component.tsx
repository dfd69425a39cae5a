import type { Message } from "@nurse-call/models";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { List, type ListHandle } from "@/components/basic/List.component";
import { QueryState } from "@/components/basic/QueryState.component";
import { Screen } from "@/components/basic/Screen.component";
import { useMember } from "@/services/accounts/session.store";
import { watchThread } from "@/services/messages/message-inbox";
import { markRead } from "@/services/messages/message-writes";
import { useIsShown } from "@/services/messages/useIsShown";
import { useMessages, useThread } from "@/services/messages/useThreads";
import { Bubble } from "./Bubble.component";
import { Composer } from "./Composer.component";
import { EditSheet } from "./EditSheet.component";
import { titleOf } from "./thread-title";

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

function useReading(id: string, position: number | undefined) {
  const isShown = useIsShown();
  useEffect(() => (isShown ? watchThread(id) : undefined), [id, isShown]);
  useEffect(() => {
    if (isShown && position !== undefined) markRead(id, position);
  }, [id, isShown, position]);
}

export function ThreadScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useMember();
  const { data: thread } = useThread(id);
  const messages = useMessages(id);
  const list = useRef<ListHandle>(null);
  const [editing, setEditing] = useState<Message | null>(null);
  const inGroup = thread !== undefined && thread.participants.length > 2;
  useReading(
    id,
    thread?.unreadCount ? messages.data?.[0]?.position : undefined
  );

  return (
    <Screen
      title={thread ? titleOf(thread, user.id) : t("messages.title")}
      scroll={false}
      footer={
        messages.data && (
          <Composer
            key={id}
            to={{ threadId: id }}
            onSent={() => list.current?.scrollToEnd({ animated: false })}
          />
        )
      }
    >
      <QueryState query={messages}>
        {(newestFirst) => (
          <List
            ref={list}
            tabIndex={0}
            data={[...newestFirst].reverse()}
            keyExtractor={(message) => message.id}
            maintainVisibleContentPosition={FROM_THE_BOTTOM}
            renderItem={({ item }) => (
              <Bubble message={item} inGroup={inGroup} onEdit={setEditing} />
            )}
            ListHeaderComponent={
              messages.hasNextPage ? (
                <Button
                  variant="quiet"
                  label={t("messages.earlier")}
                  busy={messages.isFetchingNextPage}
                  onPress={() => void messages.fetchNextPage()}
                />
              ) : null
            }
          />
        )}
      </QueryState>
      {editing && (
        <EditSheet message={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
