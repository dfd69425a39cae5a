import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { qrShape } from "@/lib/qr";

interface QrCodeProps {
  value: string;
  /** Spoken in its place. */
  label: string;
  size?: number;
}

/** Black on white in dark mode too: not every camera reads it the other way round. */
export function QrCode({ value, label, size = 220 }: QrCodeProps) {
  const { side, path } = qrShape(value);
  return (
    <View
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-control"
    >
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
