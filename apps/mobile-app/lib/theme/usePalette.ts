import { palettes } from "@nurse-call/config";
import { useIsDark } from "./display";

/** The theme's values, for props that take no class name. */
export function usePalette() {
  return palettes[useIsDark() ? "dark" : "light"];
}
