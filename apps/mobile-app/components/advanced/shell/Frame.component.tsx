import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Keeps what it holds clear of the status bar, the home bar and the keyboard. */
export function Frame({ children }: { children: ReactNode }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  // Safari lays its keyboard over the page, and only the visible height tells of it.
  const { height } = useWindowDimensions();
  const maxHeight = Platform.OS === "web" ? height : undefined;
  return (
    // The keyboard covers the home bar, so that inset is not added twice.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1, maxHeight }}
    >
      <View
        // Android would otherwise lift raised cards in here over what covers the frame.
        collapsable={false}
        className="flex-1 bg-page"
        style={{
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
