import { isLeadOrAdmin } from "@nurse-call/models";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DuressAlerts } from "@/components/advanced/duress/DuressAlerts.component";
import { OwnDuress } from "@/components/advanced/duress/OwnDuress.component";
import { RequestAlerts } from "@/components/advanced/nurse-call/RequestAlerts.component";
import { VoiceCallOverlay } from "@/components/advanced/voice/VoiceCallOverlay.component";
import { ToastHost } from "@/components/basic/Toast.component";
import { Layer } from "@/components/ui/Layer.component";
import { PortalHost, useHasPortal } from "@/components/ui/Portal.component";
import { useMember } from "@/services/accounts/session.store";
import { useDuressAlerts } from "@/services/duress/useDuressAlerts";
import { BottomBar } from "./BottomBar.component";
import { Frame } from "./Frame.component";
import { OfflineBanner } from "./OfflineBanner.component";
import { useLoadLeadScreens } from "./OnDemand.component";
import { TopBanners } from "./TopBanners.component";

/** While `covered`, neither a screen reader nor, through the browser's `inert`, the Tab key gets in. */
function Coverable({
  covered,
  children,
}: {
  covered: boolean;
  children: ReactNode;
}) {
  const outOfReach = { "aria-hidden": covered, inert: covered };
  return (
    <View className="flex-1" collapsable={false} {...outOfReach}>
      {children}
    </View>
  );
}

export function SignedInFrame({ children }: { children: ReactNode }) {
  const covered = useHasPortal();
  const alarmed = useDuressAlerts().length > 0;
  // Ahead of need, so that the board opens in a dead spot.
  useLoadLeadScreens(isLeadOrAdmin(useMember().user));
  return (
    <View className="flex-1">
      <Coverable covered={alarmed}>
        <Frame>
          <OfflineBanner />
          <TopBanners />
          <View role="main" className="flex-1 overflow-hidden">
            <ToastHost>
              <PortalHost layer="topSheet">
                <PortalHost layer="sheet">
                  <Coverable covered={covered}>{children}</Coverable>
                  <VoiceCallOverlay />
                </PortalHost>
                <Layer name="alert">
                  <RequestAlerts />
                </Layer>
                <OwnDuress />
              </PortalHost>
            </ToastHost>
          </View>
          <View className={covered ? "bg-black/60" : "bg-transparent"}>
            <Layer name="bar">
              <BottomBar />
            </Layer>
          </View>
        </Frame>
      </Coverable>
      <Layer name="alarm">
        <DuressAlerts />
      </Layer>
    </View>
  );
}
