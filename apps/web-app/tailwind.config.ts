import { alarmColours, radii, themes } from "@nurse-call/config";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

const kebab = (name: string) => name.replace(/[A-Z]/g, "-$&").toLowerCase();

function mapEntries<Value>(
  tokens: Record<string, Value>,
  toEntry: (name: string, value: Value) => [string, string]
) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => toEntry(kebab(name), value))
  );
}

const variablesOf = (theme: Record<string, string>) =>
  mapEntries(theme, (name, colour) => [`--${name}`, colour]);

export default {
  theme: {
    extend: {
      colors: {
        ...mapEntries(themes.light, (name) => [name, `var(--${name})`]),
        alarm: "var(--alarm)",
        "on-alarm": "var(--on-alarm)",
      },
      borderRadius: mapEntries(radii, (name, radius) => [name, `${radius}px`]),
      fontFamily: { sans: '"DM Sans", sans-serif', title: "Lato, sans-serif" },
    },
  },
  plugins: [
    plugin((api) => {
      api.addBase({
        ":root": variablesOf(themes.light),
        "@media (prefers-color-scheme: dark)": {
          ":root": variablesOf(themes.dark),
        },
      });
      // Inside `data-alarm="urgent"`, the colours `alarm` and `on-alarm` are that priority's.
      for (const [name, { fill, text }] of Object.entries(alarmColours)) {
        api.addBase({
          [`[data-alarm="${name}"]`]: { "--alarm": fill, "--on-alarm": text },
        });
      }
    }),
  ],
} satisfies Config;
