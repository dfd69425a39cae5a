import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { Colour } from "@nurse-call/config";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { textLimit } from "@/lib/theme/display";

const variants = {
  display: "font-title text-5xl leading-tight",
  title: "font-title text-3xl",
  heading: "font-title text-xl",
  body: "font-body text-base",
  label: "font-strong text-base",
  caption: "font-body text-sm",
  captionStrong: "font-strong text-sm",
};

const textStyle = tva({ variants: { variant: variants } });

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  colour?: Colour;
}

export function Text({
  variant = "body",
  colour = "ink",
  className = "",
  maxFontSizeMultiplier,
  style,
  ...text
}: TextProps) {
  const limit = maxFontSizeMultiplier && textLimit(maxFontSizeMultiplier);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? 2}
      style={limit ? [limit, style] : style}
      className={textStyle({ variant, class: `text-${colour} ${className}` })}
      {...text}
    />
  );
}
