import {
  colourSchemeStyles,
  colourVariable,
  palettes,
  radii,
} from "@nurse-call/config";
import type { Config } from "tailwindcss";
import defaultTheme from "tailwindcss/defaultTheme";
import plugin from "tailwindcss/plugin";
import nativewind from "nativewind/preset";

const colourNames = Object.keys(palettes.light);

export default {
  content: ["./{app,components}/**/*.{ts,tsx}"],
  presets: [nativewind],
  // The kit builds these two from a `colour` prop.
  safelist: colourNames.flatMap((name) => [`text-${name}`, `bg-${name}`]),
  theme: {
    // In pixels, so that large text in a browser gets the room, as it does on a phone.
    spacing: Object.fromEntries(
      Object.entries(defaultTheme.spacing).map(([step, size]) => [
        step,
        size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
      ])
    ),
    extend: {
      colors: {
        // Tailwind's reset paints placeholders in this grey, whose own value is too faint to read.
        gray: { 400: "var(--colour-muted)" },
        ...Object.fromEntries(
          colourNames.map((name) => [name, `var(${colourVariable(name)})`])
        ),
      },
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, size]) => [name, `${size}px`])
      ),
      // A browser falls back to the second if its link drops before the fonts load.
      fontFamily: {
        title: ["Lato_900Black", "sans-serif"],
        body: ["DMSans_400Regular", "sans-serif"],
        strong: ["DMSans_700Bold", "sans-serif"],
      },
    },
  },
  plugins: [
    plugin((tailwind) => {
      tailwind.addBase(colourSchemeStyles(palettes));
    }),
  ],
} satisfies Config;
