import type { Colour } from "@nurse-call/config";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { usePalette } from "@/lib/theme/usePalette";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring tells the time left, so it moves steadily even where motion is reduced. */
export function steadilyTo(fraction: number, duration: number): number {
  return withTiming(fraction, {
    duration,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });
}

interface RingProps {
  /** From 0 to 1. */
  filled: SharedValue<number>;
  size: number;
  colour: Colour;
  children: ReactNode;
}

export function Ring({ filled, size, colour, children }: RingProps) {
  const strokeWidth = size / 11;
  const r = (size - strokeWidth) / 2;
  const length = 2 * Math.PI * r;
  const stroke = usePalette()[colour];
  const circle = { cx: size / 2, cy: size / 2, r, stroke, strokeWidth };
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - filled.value),
  }));
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} opacity={0.25} />
          <AnimatedCircle
            {...circle}
            strokeDasharray={[length, length]}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
