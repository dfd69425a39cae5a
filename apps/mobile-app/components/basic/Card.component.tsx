import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Text } from "./Text.component";

const card = tva({ base: "gap-3 rounded-card bg-card p-4" });

export function Card({ className, ...view }: ViewProps) {
  return <View className={card({ class: className })} {...view} />;
}

interface SectionProps {
  title: string;
  /** Shown beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          className="shrink"
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
