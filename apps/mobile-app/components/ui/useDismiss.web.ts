import { useEffect, useEffectEvent } from "react";

/** While mounted, Escape dismisses. Afterwards the focus returns to where it was. */
export function useDismiss(onDismiss: () => void): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === "Escape") onDismiss();
  });
  useEffect(() => {
    const opener = document.activeElement;
    const listener = (event: KeyboardEvent) => onKeyDown(event);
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
