import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Lato_900Black } from "@expo-google-fonts/lato/900Black";

export const fonts = { DMSans_400Regular, DMSans_700Bold, Lato_900Black };
