import { Redirect, useLocalSearchParams } from "expo-router";
import { SignedOutFrame } from "@/components/advanced/shell/SignedOutFrame.component";
import { useSession } from "@/services/accounts/session.store";
import { ChangeServerScreen } from "./ChangeServerScreen.component";

/** Where a server link lands. Someone who is signed in keeps their alerts and the Duress button. */
export function ServerScreen() {
  const params = useLocalSearchParams();
  const signedIn = useSession((session) => session.status === "signedIn");
  if (signedIn)
    return <Redirect href={{ pathname: "/change-server", params }} />;
  return (
    <SignedOutFrame>
      <ChangeServerScreen />
    </SignedOutFrame>
  );
}
