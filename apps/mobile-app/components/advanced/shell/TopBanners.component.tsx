import { ScrollView, View } from "react-native";
import { PhoneBanners } from "@/components/advanced/alerting/PhoneBanners.component";
import { DuressBanners } from "@/components/advanced/duress/DuressBanners.component";
import { VoiceCallBanner } from "@/components/advanced/voice/VoiceCallOverlay.component";
import { useOwnDuressView } from "@/services/duress/own-duress";
import { Notices } from "./Notices.component";

/** However many there are, they leave most of the screen, and all of it to someone calling for help. */
export function TopBanners() {
  const isCallingForHelp = useOwnDuressView() === "shown";
  return (
    <View className={`max-h-[40%] ${isCallingForHelp ? "hidden" : "flex"}`}>
      <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
        <DuressBanners />
        <PhoneBanners />
        <VoiceCallBanner />
        <Notices />
      </ScrollView>
    </View>
  );
}
