import { usePathname } from "expo-router";
import { createContext, useLayoutEffect, type ReactNode } from "react";
import { uncover } from "@/lib/taps/settling";

/** What lies over the screen, lowest first. */
const HEIGHTS = { sheet: 100, alert: 200, topSheet: 300, bar: 400, alarm: 500 };

export type LayerName = keyof typeof HEIGHTS;

export const LayerContext = createContext(0);

interface LayerProps {
  name: LayerName;
  /** Among others of the same name, lowest first. */
  index?: number;
  children: ReactNode;
}

/** When a control in here goes or moves, those in lower layers count as uncovered. */
export function Layer({ name, index = 0, children }: LayerProps) {
  return <LayerContext value={HEIGHTS[name] + index}>{children}</LayerContext>;
}

/** Going back uncovers a screen whose controls have neither been mounted nor moved. */
export function ScreenChanges() {
  const pathname = usePathname();
  useLayoutEffect(() => uncover(HEIGHTS.sheet), [pathname]);
  return null;
}
