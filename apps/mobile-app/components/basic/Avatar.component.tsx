import type { Colour } from "@nurse-call/config";
import { Image } from "expo-image";
import { View } from "react-native";
import { usePalette } from "@/lib/theme/usePalette";

/** As character references, so that any name is plain ASCII text inside the drawing. */
function initialsOf(name: string): string {
  const words = name.trim().toUpperCase().split(/\s+/);
  return [words[0], words.slice(1).at(-1)]
    .map((word) => (word ? `&#${word.codePointAt(0)};` : ""))
    .join("");
}

interface AvatarProps {
  name: string;
  size?: number;
  fill?: Colour;
  colour?: Colour;
}

export function Avatar({
  name,
  size = 44,
  fill = "tint",
  colour = "ink",
}: AvatarProps) {
  const palette = usePalette();
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><circle cx="50" cy="50" r="50" fill="${palette[fill]}"/><text x="50" y="63" text-anchor="middle" font-family="Helvetica, Arial, sans-serif" font-size="37" font-weight="bold" fill="${palette[colour]}">${initialsOf(name)}</text></svg>`;
  return (
    <View aria-hidden>
      <Image
        accessibilityLabel=""
        source={{ uri: `data:image/svg+xml;base64,${btoa(drawing)}` }}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
