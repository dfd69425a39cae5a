import { GraduationCapIcon } from "phosphor-react-native/src/icons/GraduationCap";
import { HandTapIcon } from "phosphor-react-native/src/icons/HandTap";
import { ThumbsUpIcon } from "phosphor-react-native/src/icons/ThumbsUp";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { IconChoice } from "@/components/basic/IconChoice.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { useCancel } from "@/services/duress/useDuressActions";

const REASONS = [
  { value: "pressed_by_mistake", icon: HandTapIcon },
  { value: "no_longer_needed", icon: ThumbsUpIcon },
  { value: "practice", icon: GraduationCapIcon },
] as const;

export function CancelSheet({
  eventId,
  onClose,
}: {
  eventId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const cancel = useCancel(eventId);
  return (
    <Sheet
      open
      layer="top"
      title={t("duress.cancel.title")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t("duress.cancel.keep")}
          onPress={onClose}
        />
      }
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
