import type { Colour } from "@nurse-call/config";

export const tones = {
  neutral: { fill: "line", text: "ink" },
  info: { fill: "card", text: "ink" },
  success: { fill: "tint", text: "accentText" },
  warning: { fill: "warningTint", text: "warningText" },
  danger: { fill: "dangerTint", text: "dangerText" },
  alarm: { fill: "duress", text: "onDuress" },
} satisfies Record<string, { fill: Colour; text: Colour }>;

export type Tone = keyof typeof tones;
