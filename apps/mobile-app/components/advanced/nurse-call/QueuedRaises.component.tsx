import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { useRooms } from "@/services/directory/useDirectory";
import { useQueuedActions } from "@/services/queue/queue.store";
import {
  describeQueuedRaise,
  nameOfRaise,
} from "@/services/nurse-call/wording";

export function QueuedRaises() {
  const { t } = useTranslation();
  const { data: rooms } = useRooms();
  return useQueuedActions()
    .filter((action) => action.kind === "raise")
    .map(({ idempotencyKey, body }) => {
      const roomCode =
        rooms?.find((room) => room.id === body.roomId)?.code ??
        body.roomCode ??
        null;
      const summary = [
        nameOfRaise(roomCode, body.reasonIcon),
        t(`common.priority.${body.priority}`),
      ];
      return (
        <Banner
          key={idempotencyKey}
          tone="danger"
          icon={CloudArrowUpIcon}
          title={describeQueuedRaise(body.priority)}
          body={summary.join(" · ")}
        />
      );
    });
}

/** Home stays behind every screen, and a screen reader would say each warning twice. */
export function QueuedRaisesOnHome() {
  return useIsFocused() ? <QueuedRaises /> : null;
}
