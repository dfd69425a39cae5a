import { useColorScheme, useWindowDimensions } from "react-native";

export const useIsDark = () => useColorScheme() === "dark";

export const useTextScale = () => Math.max(1, useWindowDimensions().fontScale);

/** A phone applies `maxFontSizeMultiplier` by itself. */
export const textLimit: (multiplier: number) => object | undefined = () =>
  undefined;
