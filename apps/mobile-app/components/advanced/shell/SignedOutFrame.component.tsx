import type { ReactNode } from "react";
import { View } from "react-native";
import { ToastHost } from "@/components/basic/Toast.component";
import { PortalHost } from "@/components/ui/Portal.component";
import { Frame } from "./Frame.component";

/** Goes around a screen that needs no sign-in. */
export function SignedOutFrame({ children }: { children: ReactNode }) {
  return (
    <Frame>
      <View role="main" className="flex-1">
        <ToastHost>
          <PortalHost>{children}</PortalHost>
        </ToastHost>
      </View>
    </Frame>
  );
}
