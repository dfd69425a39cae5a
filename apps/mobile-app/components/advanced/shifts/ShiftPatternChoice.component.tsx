import type { Shift } from "@nurse-call/models";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import { SunHorizonIcon } from "phosphor-react-native/src/icons/SunHorizon";
import { useTranslation } from "react-i18next";
import { IconChoice } from "@/components/basic/IconChoice.component";
import type { Glyph } from "@/components/basic/Icon.component";

export function shiftIcon({ startTime }: Pick<Shift, "startTime">): Glyph {
  if (startTime >= "18:00" || startTime < "04:00") return MoonIcon;
  return startTime >= "12:00" ? SunHorizonIcon : SunIcon;
}

interface ShiftPatternChoiceProps {
  patterns: readonly Shift[];
  value: string | undefined;
  onChoose: (shiftId: string) => void;
}

export function ShiftPatternChoice({
  patterns,
  value,
  onChoose,
}: ShiftPatternChoiceProps) {
  const { t } = useTranslation();
  return (
    <IconChoice
      label={t("shifts.start.shift")}
      value={value ?? null}
      onChoose={onChoose}
      choices={patterns.map((pattern) => ({
        value: pattern.id,
        label: `${pattern.name}\n${pattern.startTime}–${pattern.endTime}`,
        icon: shiftIcon(pattern),
      }))}
    />
  );
}
