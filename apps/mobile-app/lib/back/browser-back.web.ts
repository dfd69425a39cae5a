import type { Stop } from "@/lib/stop";
import { isOnSpareEntry } from "./catch-back.web";

const handlers: (() => void)[] = [];

// Cancelling the move leaves the router's history untouched. Older browsers cannot, and just go back.
if ("navigation" in globalThis) {
  navigation.addEventListener("navigate", (event) => {
    const handler = handlers.at(-1);
    const isBack =
      event.navigationType === "traverse" &&
      event.destination.index < (navigation.currentEntry?.index ?? 0);
    // On the spare entry, back belongs to a duress screen.
    const isOurs = event.userInitiated && event.cancelable && !isOnSpareEntry();
    if (!handler || !isBack || !isOurs) return;
    event.preventDefault();
    handler();
  });
}

/** Gives the browser's back button to the latest `onBack`, in place of leaving the screen. */
export function onBrowserBack(onBack: () => void): Stop {
  handlers.push(onBack);
  return () => void handlers.splice(handlers.indexOf(onBack), 1);
}

/** Has the browser ask before it reloads or closes the page. */
export function askBeforeUnload(): Stop {
  const ask = (event: Event) => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}
