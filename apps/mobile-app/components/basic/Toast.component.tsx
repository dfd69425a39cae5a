import { Overlay, OverlayProvider } from "@gluestack-ui/core/overlay/creator";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useToasts } from "@/lib/toast";
import { Icon } from "./Icon.component";
import { Text } from "./Text.component";

const toastIcons = {
  info: InfoIcon,
  success: CheckCircleIcon,
  danger: WarningCircleIcon,
};

/** Clear of a screen's main button, and taps pass through to the rest. */
function Toasts() {
  const toasts = useToasts((state) => state.toasts);
  return (
    <View
      role="status"
      pointerEvents="none"
      className="absolute inset-x-4 bottom-24 items-center gap-2"
    >
      {toasts.map(({ message, tone }) => {
        const colour = tone === "danger" ? "onEmergency" : "page";
        return (
          <View
            key={message}
            className={`max-w-full flex-row items-center gap-2 rounded-card px-4 py-3 shadow-lg ${tone === "danger" ? "bg-emergency" : "bg-ink"}`}
          >
            <Icon
              icon={toastIcons[tone]}
              colour={colour}
              size={20}
              weight="fill"
            />
            <Text variant="label" colour={colour} className="shrink">
              {message}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** Shows toasts over its children. gluestack's own list is fixed to the window's foot, where Duress is. */
export function ToastHost({ children }: { children: ReactNode }) {
  return (
    <OverlayProvider>
      {children}
      <Overlay isOpen isKeyboardDismissable={false}>
        <Toasts />
      </Overlay>
    </OverlayProvider>
  );
}
