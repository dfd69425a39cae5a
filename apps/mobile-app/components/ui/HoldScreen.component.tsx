import {
  router,
  useNavigation,
  useNavigationContainerRef,
  usePathname,
} from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { askBeforeUnload } from "@/lib/back/browser-back";

interface HoldScreenProps {
  /** Something tried to leave. Calling `leave` lets it. */
  onHeld: (leave: () => void) => void;
}

/** While mounted, neither back, a swipe nor a link takes its screen away. */
export function HoldScreen({ onHeld }: HoldScreenProps) {
  const navigation = useNavigation();
  // A nested screen cannot replay an action that was meant for a stack above it.
  const root = useNavigationContainerRef();
  const [path] = useState(usePathname());
  usePreventRemove(true, ({ data }) => {
    // An accepted call may lie over it, and the question must be seen.
    if (!navigation.isFocused()) router.dismissTo(path);
    onHeld(() => root.dispatch(data.action));
  });
  useEffect(() => askBeforeUnload(), []);
  return null;
}
