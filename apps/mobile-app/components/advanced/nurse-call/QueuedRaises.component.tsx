import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/basic/Banner.component";
import { Button } from "@/components/basic/Button.component";
import { discardQueued } from "@/services/queue/queue";
import {
  helpKindOf,
  isSummoning,
  useQueuedActions,
  type Summoning,
} from "@/services/queue/queue.store";
import {
  describeQueuedRaise,
  nameOfUnsent,
} from "@/services/nurse-call/wording";
import { useRoomsById } from "@/services/shifts/useRoomSummary";
import { useOnline } from "@/services/socket/useOnline";

function QueuedRaise({ action }: { action: Summoning }) {
  const { t } = useTranslation();
  const online = useOnline();
  const name = nameOfUnsent(action, useRoomsById());
  const priority =
    action.kind === "raise" && !action.body.help ? action.body.priority : null;
  return (
    <Banner
      tone="danger"
      icon={CloudArrowUpIcon}
      title={describeQueuedRaise(priority ?? "urgent")}
      body={priority ? `${name} · ${t(`common.priority.${priority}`)}` : name}
    >
      {/* Help that came by shouting must not fetch the team when the link is back. */}
      {!priority && !online && (
        <Button
          variant="secondary"
          label={t("requests.help.discard")}
          onPress={() => discardQueued([action])}
        />
      )}
    </Banner>
  );
}

/** The requests and calls for help that nobody has been told of. */
export function QueuedRaises({ helpOnly = false }) {
  return useQueuedActions()
    .filter(isSummoning)
    .filter((action) => !helpOnly || helpKindOf(action))
    .map((action) => (
      <QueuedRaise key={action.idempotencyKey} action={action} />
    ));
}
