import { palettes } from "@nurse-call/config";
import { useColorScheme } from "react-native";

/** The theme's values, for props that take no class name. */
export function usePalette() {
  return palettes[useColorScheme() === "dark" ? "dark" : "light"];
}
