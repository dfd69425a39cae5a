import type { Colour } from "@nurse-call/config";
import type { Icon as Glyph, IconWeight } from "phosphor-react-native";
import { View } from "react-native";
import { usePalette } from "@/lib/theme/usePalette";

export type { Glyph };

interface IconProps {
  icon: Glyph;
  size?: number;
  colour?: Colour;
  weight?: IconWeight;
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({
  icon: Drawing,
  size = 24,
  colour = "ink",
  weight = "regular",
}: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={size} color={palette[colour]} weight={weight} />
    </View>
  );
}

export function IconBadge({
  size = 44,
  fill = "tint",
  ...icon
}: IconProps & { fill?: Colour }) {
  return (
    <View
      className={`items-center justify-center rounded-full bg-${fill}`}
      style={{ width: size, height: size }}
    >
      <Icon size={Math.round(size * 0.55)} {...icon} />
    </View>
  );
}
