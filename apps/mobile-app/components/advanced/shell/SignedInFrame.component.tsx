import type { ReactNode } from "react";
import { View } from "react-native";
import { ToastHost } from "@/components/basic/Toast.component";
import { PortalHost, useHasPortal } from "@/components/ui/Portal.component";
import {
  contentOverlays,
  fullScreenOverlays,
  topBanners,
} from "@/features/overlays";
import { BottomBar } from "./BottomBar.component";
import { Frame } from "./Frame.component";
import { OfflineBanner } from "./OfflineBanner.component";
import { Slots } from "./Slots.component";

export function SignedInFrame({ children }: { children: ReactNode }) {
  const covered = useHasPortal();
  // `inert` is the browser's: it keeps the Tab key out of the screen behind a sheet.
  const outOfReach = { "aria-hidden": covered, inert: covered };
  return (
    <View className="flex-1">
      <Frame>
        <OfflineBanner />
        <Slots components={topBanners} />
        <View role="main" className="flex-1 overflow-hidden">
          <View className="flex-1" collapsable={false} {...outOfReach}>
            {children}
          </View>
          <PortalHost layer="screen" />
          <Slots components={contentOverlays} />
          <PortalHost layer="top" />
          <ToastHost />
        </View>
        <View className={covered ? "bg-black/60" : "bg-transparent"}>
          <BottomBar />
        </View>
      </Frame>
      <Slots components={fullScreenOverlays} />
    </View>
  );
}
