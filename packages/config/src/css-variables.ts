type Palette = Record<string, string>;

export function colourVariable(name: string): string {
  return `--colour-${name}`;
}

function variablesOf(palette: Palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [
      colourVariable(name),
      value,
    ])
  );
}

/** Tailwind base styles that give each colour a variable, which follows the device into dark mode. */
export function colourSchemeStyles({
  light,
  dark,
}: Record<"light" | "dark", Palette>) {
  return {
    ":root": variablesOf(light),
    "@media (prefers-color-scheme: dark)": { ":root": variablesOf(dark) },
  };
}
