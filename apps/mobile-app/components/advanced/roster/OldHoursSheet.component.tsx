import type { Shift } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/basic/Button.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { showToast } from "@/lib/toast";
import { useWrite } from "@/services/api/useWrite";
import { moveToNewHours } from "@/services/shifts/shift-writes";

export interface OldHours {
  pattern: Shift;
  count: number;
}

/** Offers to move those already rostered on a shift whose hours have changed. */
export function OldHoursSheet({
  pattern: { id, name, startTime, endTime },
  count,
  onClose,
}: OldHours & { onClose: () => void }) {
  const { t } = useTranslation();
  const move = useWrite(moveToNewHours, {
    onDone({ shifts }) {
      showToast(t("roster.oldHours.moved", { count: shifts }), "success");
      onClose();
    },
  });
  return (
    <Sheet
      open
      keepOnOutsideTap
      title={t("roster.oldHours.title", { hours: `${startTime}–${endTime}` })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("roster.oldHours.move", { count })}
            busy={move.isPending}
            onPress={() => move.mutate(id)}
          />
          <Button
            variant="secondary"
            label={t("roster.oldHours.keep")}
            disabled={move.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <Text variant="label">{t("roster.oldHours.count", { count, name })}</Text>
      <Text>{t("roster.oldHours.body")}</Text>
    </Sheet>
  );
}
