import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { GraduationCapIcon } from "phosphor-react-native/src/icons/GraduationCap";
import { HandTapIcon } from "phosphor-react-native/src/icons/HandTap";
import { ThumbsUpIcon } from "phosphor-react-native/src/icons/ThumbsUp";
import type { DuressEvent } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { whoIsComing } from "@/services/duress/duress-wording";
import { useCancel } from "@/services/duress/useDuressActions";

const REASONS = [
  { value: "pressed_by_mistake", icon: HandTapIcon },
  { value: "no_longer_needed", icon: ThumbsUpIcon },
  { value: "practice", icon: GraduationCapIcon },
] as const;

interface CancelSheetProps {
  event: DuressEvent;
  canCancel: boolean;
  onSafe: () => void;
  onClose: () => void;
}

/** It stays when the chance to cancel passes, so that she does not take the alert for cancelled. */
export function CancelSheet({
  event,
  canCancel,
  onSafe,
  onClose,
}: CancelSheetProps) {
  const { t } = useTranslation();
  const cancel = useCancel(event.id);
  const keep = (
    <Button
      variant="secondary"
      label={t("duress.cancel.keep")}
      onPress={onClose}
    />
  );
  if (!canCancel)
    return (
      <Sheet
        open
        title={t("duress.cancel.stillOn")}
        onClose={onClose}
        footer={keep}
      >
        <Text role="alert">
          {event.responders.length > 0
            ? t("duress.cancel.answered", {
                coming: whoIsComing(event, event.raisedBy),
              })
            : t("duress.cancel.tooLate")}
        </Text>
        <Button
          icon={CheckCircleIcon}
          label={t("duress.own.safe")}
          onPress={onSafe}
        />
      </Sheet>
    );
  return (
    <Sheet
      open
      title={t("duress.cancel.title")}
      onClose={onClose}
      footer={keep}
    >
      <Text colour="muted">{t("duress.cancel.wentOut")}</Text>
      <IconChoice
        label={t("duress.cancel.title")}
        choices={REASONS.map((reason) => ({
          ...reason,
          label: t(`duress.reason.${reason.value}`),
        }))}
        onChoose={(reason) => {
          if (!cancel.isPending) cancel.mutate(reason);
        }}
      />
    </Sheet>
  );
}
