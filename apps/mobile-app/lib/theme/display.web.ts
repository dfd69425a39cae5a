import { create } from "zustand";

const USUAL_FONT_PX = 16;

// Chromium skips the change event of a query that was just read, as React Native's is on every render.
const darkQuery = matchMedia("(prefers-color-scheme: dark)");
export const useIsDark = create(() => darkQuery.matches);
darkQuery.addEventListener("change", ({ matches }) =>
  useIsDark.setState(matches)
);

let scale: number | undefined;

/** The browser's text size, of which React Native's `fontScale` knows nothing. */
function textScale(): number {
  return (scale ??= Math.max(
    1,
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
      USUAL_FONT_PX
  ));
}

export const useTextScale = textScale;

/** Stands in for `maxFontSizeMultiplier`, which browsers ignore. */
export function textLimit(multiplier: number): object | undefined {
  return textScale() > multiplier
    ? { zoom: multiplier / textScale() }
    : undefined;
}
