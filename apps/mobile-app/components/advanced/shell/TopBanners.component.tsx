import { ScrollView, View } from "react-native";
import { topBanners } from "@/features/overlays";
import { useOwnDuressView } from "@/services/duress/own-duress";
import { Slots } from "./Slots.component";

/** However many there are, they leave most of the screen, and all of it to someone calling for help. */
export function TopBanners() {
  const isCallingForHelp = useOwnDuressView() === "shown";
  return (
    <View className={`max-h-[40%] ${isCallingForHelp ? "hidden" : "flex"}`}>
      <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
        <Slots components={topBanners} />
      </ScrollView>
    </View>
  );
}
