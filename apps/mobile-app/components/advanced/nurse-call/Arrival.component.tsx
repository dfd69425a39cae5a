import { DoorOpenIcon } from "phosphor-react-native/src/icons/DoorOpen";
import type { NurseCall } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/basic/Badge.component";
import { Button } from "@/components/basic/Button.component";
import { useMember } from "@/services/accounts/session.store";
import { useSiteTime } from "@/services/clock/useSiteTime";
import type { QueuedStep } from "@/services/nurse-call/actions.rules";
import { isHelper } from "@/services/nurse-call/help.rules";
import { isHeldBy } from "@/services/nurse-call/room-calls.rules";
import { queueArrive } from "@/services/queue/queue";
import { useQueuedActions } from "@/services/queue/queue.store";
import { QueuedMark } from "./NurseCallMarks.component";

/** When somebody reached the room. Until then, an optional "I'm here" for whoever is on the way. */
export function Arrival({
  call,
  queued,
}: {
  call: NurseCall;
  queued: QueuedStep | undefined;
}) {
  const { t } = useTranslation();
  const { user } = useMember();
  const siteTime = useSiteTime();
  const isUnsent = useQueuedActions().some(
    (action) => action.kind === "arrive" && action.callId === call.id
  );

  if (call.arrivedAt)
    return (
      <Badge
        tone="success"
        icon={DoorOpenIcon}
        label={t("requests.detail.arrived", {
          time: siteTime.when(call.arrivedAt),
        })}
      />
    );
  if (isUnsent) return <QueuedMark step="arrive" />;
  const isOnTheWay = queued
    ? queued !== "complete"
    : isHeldBy(call, user, queued) || isHelper(call, user.id);
  if (!isOnTheWay) return null;
  return (
    <Button
      variant="secondary"
      icon={DoorOpenIcon}
      label={t("requests.action.arrive")}
      subject={call.id}
      onPress={() => void queueArrive(call.id)}
    />
  );
}
