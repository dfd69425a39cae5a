import { useEffect, useEffectEvent } from "react";
import { onBrowserBack } from "@/lib/back/browser-back";

/** While mounted, Escape and the browser's back button dismiss. Afterwards the focus returns to where it was. */
export function useDismiss(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => onBrowserBack(() => dismiss()), []);
  useEffect(() => {
    const opener = document.activeElement;
    const listener = (event: KeyboardEvent) => {
      if (event.key === "Escape") dismiss();
    };
    // Text fields stop key events from bubbling.
    document.addEventListener("keydown", listener, true);
    return () => {
      document.removeEventListener("keydown", listener, true);
      // What the sheet covered takes no focus until it is drawn again.
      requestAnimationFrame(() => {
        if (
          opener instanceof HTMLElement &&
          document.activeElement === document.body
        )
          opener.focus({ preventScroll: true });
      });
    };
  }, []);
}
