import { useDuressEvents } from "@/services/duress/useDuressEvents";
import { useNurseCalls } from "./nurse-call-cache";

function useCount(scope: "mine" | "site"): number {
  const { data: calls = [] } = useNurseCalls(scope);
  const { data: duressEvents = [] } = useDuressEvents();
  return calls.length + duressEvents.length;
}

export function useOpenCount(): number {
  return useCount("mine");
}

export function useSiteOpenCount(): number {
  return useCount("site");
}
