import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { useRooms } from "@/services/directory/useDirectory";
import { useQueuedActions } from "@/services/queue/queue.store";
import { describeQueuedRaise, placeOf } from "@/services/requests/call-wording";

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
        placeOf({ roomCode, locationText: null }),
        t(`common.priority.${body.priority}`),
        t(`common.reason.${body.reasonIcon}`),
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
