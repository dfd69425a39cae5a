import {
  alarmColours,
  colourSchemeStyles,
  colourVariable,
  radii,
  themes,
} from "@nurse-call/config";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

const kebab = (name: string) => name.replace(/[A-Z]/g, "-$&").toLowerCase();

function mapEntries<Value>(
  tokens: Record<string, Value>,
  valueOf: (name: string, value: Value) => string
) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      kebab(name),
      valueOf(name, value),
    ])
  );
}

export default {
  theme: {
    extend: {
      colors: {
        ...mapEntries(themes.light, (name) => `var(${colourVariable(name)})`),
        alarm: "var(--alarm)",
        "on-alarm": "var(--on-alarm)",
      },
      borderRadius: mapEntries(radii, (_name, radius) => `${radius}px`),
      fontFamily: { sans: '"DM Sans", sans-serif', title: "Lato, sans-serif" },
    },
  },
  plugins: [
    plugin((api) => {
      api.addBase(colourSchemeStyles(themes));
      // Inside `data-alarm="urgent"`, the colours `alarm` and `on-alarm` are that priority's.
      for (const [name, { fill, text }] of Object.entries(alarmColours)) {
        api.addBase({
          [`[data-alarm="${name}"]`]: { "--alarm": fill, "--on-alarm": text },
        });
      }
    }),
  ],
} satisfies Config;
