import type { Stop } from "./stop";

/** A window behind another program is visible to the browser, and not to the person. */
export function isInView(): boolean {
  return !document.hidden && document.hasFocus();
}

export function onViewChange(handler: (inView: boolean) => void): Stop {
  const listening = new AbortController();
  for (const event of ["focus", "blur", "visibilitychange"]) {
    addEventListener(event, () => handler(isInView()), {
      signal: listening.signal,
    });
  }
  return () => listening.abort();
}
