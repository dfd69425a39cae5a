import type { Colour } from "@nurse-call/config";
import type { Priority } from "@nurse-call/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { priorityLooks } from "@/lib/theme/nurse-call-looks";
import { Icon, type Glyph } from "./Icon.component";
import { Text } from "./Text.component";
import { tones, type Tone } from "./tones";

interface PillProps {
  label: string;
  icon?: Glyph;
}

function Pill({
  label,
  icon,
  fill,
  text,
}: PillProps & { fill: Colour; text: Colour }) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-lg px-2 py-0.5 bg-${fill}`}
    >
      {icon && <Icon icon={icon} size={15} colour={text} weight="bold" />}
      <Text variant="captionStrong" colour={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function Badge({
  tone = "neutral",
  ...pill
}: PillProps & { tone?: Tone }) {
  return <Pill {...tones[tone]} {...pill} />;
}

export function PriorityBadge({ priority }: { priority: Priority }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`common.priority.${priority}`)}
      {...priorityLooks[priority]}
    />
  );
}

/** Draws nothing at 0. */
export function CountBadge({
  count,
  className = "",
}: {
  count: number;
  className?: string;
}) {
  if (count === 0) return null;
  return (
    <View
      className={`min-h-6 min-w-6 items-center justify-center rounded-full bg-emergency px-1.5 ${className}`}
    >
      <Text
        variant="captionStrong"
        colour="onEmergency"
        maxFontSizeMultiplier={1.3}
      >
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
