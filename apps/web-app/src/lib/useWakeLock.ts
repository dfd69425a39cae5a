import { useEffect } from "react";

/** Keeps the screen on where the browser allows it. The lock is lost whenever the page is hidden. */
export function useWakeLock(): void {
  useEffect(() => {
    if (!("wakeLock" in navigator)) return;
    const request = () => void navigator.wakeLock.request().catch(() => null);
    request();
    document.addEventListener("visibilitychange", request);
    return () => document.removeEventListener("visibilitychange", request);
  }, []);
}
