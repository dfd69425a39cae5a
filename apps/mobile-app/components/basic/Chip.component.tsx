import { View, type ViewProps } from "react-native";
import {
  Pressable,
  type PressableProps,
} from "@/components/ui/Pressable.component";
import { Icon, type Glyph } from "./Icon.component";
import { Text } from "./Text.component";

interface ChipProps extends Omit<PressableProps, "children"> {
  label: string;
  icon?: Glyph;
  /** Makes it a radio button; add `role="checkbox"` for one of many. */
  selected?: boolean;
}

export function Chip({
  label,
  icon,
  selected,
  className = "",
  ...press
}: ChipProps) {
  const colour = selected ? "page" : "ink";
  return (
    <Pressable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      subject={label}
      className={`min-h-12 min-w-14 max-w-full flex-row items-center justify-center gap-2 rounded-control border px-3 py-1 active:opacity-70 ${selected ? "border-ink bg-ink" : "border-line bg-card"} ${press.disabled ? "opacity-50" : ""} ${className}`}
      {...press}
    >
      {icon && <Icon icon={icon} size={20} colour={colour} />}
      <Text variant="label" colour={colour} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

/** Lays chips or badges out in lines. */
export function ChipGroup({ className = "", ...view }: ViewProps) {
  return (
    <View
      className={`flex-row flex-wrap items-center gap-2 ${className}`}
      {...view}
    />
  );
}
