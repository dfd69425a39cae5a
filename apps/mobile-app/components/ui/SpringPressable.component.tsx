import { useState, type ReactNode } from "react";
import { Animated, Platform, View } from "react-native";
import { Pressable, type PressableProps } from "./Pressable.component";

export interface SpringPressableProps extends Omit<
  PressableProps,
  "children" | "onPressIn" | "onPressOut"
> {
  /** Styles what is drawn. `className` places it among its siblings. */
  surfaceClassName: string;
  children: ReactNode;
}

export function SpringPressable({
  surfaceClassName,
  children,
  ...pressable
}: SpringPressableProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number) => {
    Animated.spring(scale, {
      toValue,
      speed: 40,
      bounciness: 8,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  };

  return (
    <Pressable
      role="button"
      onPressIn={() => springTo(0.96)}
      onPressOut={() => springTo(1)}
      {...pressable}
    >
      <Animated.View style={{ flexGrow: 1, transform: [{ scale }] }}>
        <View className={`grow ${surfaceClassName}`}>{children}</View>
      </Animated.View>
    </Pressable>
  );
}
