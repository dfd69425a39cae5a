import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { toQR } from "toqr";

const QUIET_ZONE = 4;

interface QrCodeProps {
  value: string;
  /** Spoken in its place. */
  label: string;
  size?: number;
}

/** Black on white in dark mode too: not every camera reads it the other way round. */
export function QrCode({ value, label, size = 220 }: QrCodeProps) {
  const modules = toQR(value);
  const width = Math.sqrt(modules.length);
  const side = width + 2 * QUIET_ZONE;
  const squares = Array.from(modules, (dark, index) =>
    dark
      ? `M${(index % width) + QUIET_ZONE} ${Math.floor(index / width) + QUIET_ZONE}h1v1h-1z`
      : ""
  );
  return (
    <View
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-control"
    >
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill="#FFFFFF" />
        <Path d={squares.join("")} fill="#000000" />
      </Svg>
    </View>
  );
}
