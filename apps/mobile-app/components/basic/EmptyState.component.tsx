import type { ReactNode } from "react";
import { View } from "react-native";
import { IconBadge, type Glyph } from "./Icon.component";
import { Text } from "./Text.component";

export interface EmptyStateProps {
  icon: Glyph;
  title: string;
  body?: string;
  /** What to do next. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-8">
      <IconBadge icon={icon} size={72} />
      <Text
        variant="heading"
        role="heading"
        aria-level={2}
        className="text-center"
      >
        {title}
      </Text>
      {body ? (
        <Text colour="muted" className="max-w-sm text-center">
          {body}
        </Text>
      ) : null}
      {action}
    </View>
  );
}
