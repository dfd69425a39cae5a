import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Pressable,
  type PressableProps,
} from "@/components/ui/Pressable.component";
import { Icon, IconBadge, type Glyph } from "./Icon.component";
import { Text } from "./Text.component";

interface ListRowProps extends Omit<PressableProps, "children"> {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** In place of `icon`, such as an Avatar. */
  leading?: ReactNode;
  /** In place of the chevron. Keep buttons out of a row that has `onPress`. */
  trailing?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

const ROW =
  "min-h-16 flex-row items-center gap-3 rounded-card bg-card px-3 py-2.5";

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  className = "",
  ...press
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconBadge icon={icon} /> : leading}
      <View className="flex-1 gap-0.5">
        {title ? <Text variant="label">{title}</Text> : null}
        {subtitle ? (
          <Text variant="caption" colour="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ??
        (press.onPress && (
          <Icon icon={CaretRightIcon} size={18} colour="muted" />
        ))}
    </>
  );

  if (!press.onPress)
    return (
      <View testID={press.testID} className={`${ROW} ${className}`}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      subject={title}
      className={`${ROW} active:opacity-70 ${press.disabled ? "opacity-50" : ""} ${className}`}
      {...press}
    >
      {content}
    </Pressable>
  );
}
