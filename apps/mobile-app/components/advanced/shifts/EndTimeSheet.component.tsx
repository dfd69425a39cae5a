import { toIso, type ShiftAssignment } from "@nurse-call/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/basic/Button.component";
import { Sheet } from "@/components/basic/Sheet.component";
import { Text } from "@/components/basic/Text.component";
import { formatLength } from "@/lib/time/format";
import { useWrite } from "@/services/api/useWrite";
import { useNow } from "@/services/clock/useNow";
import { useSiteTime } from "@/services/clock/useSiteTime";
import { endingWith, EXTEND_BY_MS } from "@/services/shifts/shift-choice.rules";
import { setShiftEnd } from "@/services/shifts/shift-end-writes";
import { useSayNewEnd } from "./ExtendShift.component";

interface EndTimeSheetProps {
  shift: ShiftAssignment;
  /** All that the person holds. Those that end with `shift` move with it. */
  own: readonly ShiftAssignment[];
  onClose: () => void;
}

export function EndTimeSheet({ shift, own, onClose }: EndTimeSheetProps) {
  const { t } = useTranslation();
  const { when } = useSiteTime();
  const now = useNow();
  const sayNewEnd = useSayNewEnd();
  const [opened] = useState({
    ids: endingWith(shift, own),
    endsAt: Date.parse(shift.endsAt),
  });
  const [endsAt, setEndsAt] = useState(opened.endsAt);
  const save = useWrite(setShiftEnd, {
    onDone(saved) {
      sayNewEnd(saved);
      onClose();
    },
  });
  const step = (way: "sooner" | "later", to: number) => (
    <Button
      repeatable
      variant="secondary"
      label={t(`shifts.endTime.${way}`)}
      disabled={to <= now}
      className="grow"
      onPress={() => setEndsAt(to)}
    />
  );

  return (
    <Sheet
      open
      title={t("shifts.endTime.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          disabled={endsAt === opened.endsAt && !save.isError}
          busy={save.isPending}
          onPress={() => save.mutate({ ...opened, endsAt: toIso(endsAt) })}
        />
      }
    >
      <View aria-live="polite" className="items-center">
        <Text variant="title">{t("shifts.until", { time: when(endsAt) })}</Text>
        <Text variant="caption" colour="muted">
          {t("shifts.endTime.length", {
            length: formatLength({
              startsAt: Date.parse(shift.startsAt),
              endsAt,
            }),
          })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {step("sooner", endsAt - EXTEND_BY_MS)}
        {step("later", endsAt + EXTEND_BY_MS)}
      </View>
    </Sheet>
  );
}
