import { Stack } from "expo-router";
import { Crashed } from "@/components/advanced/shell/Crashed.component";
import { SignedInFrame } from "@/components/advanced/shell/SignedInFrame.component";
import { usePalette } from "@/lib/theme/usePalette";
import { useSession } from "@/services/accounts/session.store";

// A screen opened by its link still has Home behind it.
export const unstable_settings = { anchor: "index" };

export default function SignedInLayout() {
  const userId = useSession((session) => session.user?.id);
  const palette = usePalette();
  if (!userId) return null;
  return (
    <SignedInFrame key={userId}>
      <Stack
        // A screen that fails leaves the alerts and the Duress button working.
        unstable_screenErrorBoundary={Crashed}
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: palette.page },
        }}
      />
    </SignedInFrame>
  );
}
