import "@/global.css";
import "@/lib/i18n/i18n";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Loading } from "@/components/basic/QueryState.component";
import { ScreenChanges } from "@/components/ui/Layer.component";
import { fonts } from "@/lib/theme/fonts";
import { usePalette } from "@/lib/theme/usePalette";
import { queryClient } from "@/services/api/query-client";
import { useSession } from "@/services/accounts/session.store";

export { Crashed as ErrorBoundary } from "@/components/advanced/shell/Crashed.component";

export default function RootLayout() {
  const status = useSession((session) => session.status);
  const [fontsLoaded, fontError] = useFonts(fonts);
  const ground = { flex: 1, backgroundColor: usePalette().page };
  const ready = status !== "restoring" && (fontsLoaded || fontError !== null);

  return (
    <GestureHandlerRootView style={ground}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <ScreenChanges />
        {ready ? (
          <Stack
            screenOptions={{
              headerShown: false,
              animation: "none",
              contentStyle: ground,
            }}
          >
            <Stack.Protected guard={status === "signedIn"}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Screen name="sign-in" />
          </Stack>
        ) : (
          <Loading />
        )}
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
