import { useQuery } from "@tanstack/react-query";
import { useDuressEvents } from "@/services/duress/useDuressEvents";
import { requestListQuery } from "./request-cache";

function useCount(scope: "mine" | "site"): number {
  const { data: calls = [] } = useQuery(requestListQuery(scope));
  const { data: duressEvents = [] } = useDuressEvents();
  return calls.length + duressEvents.length;
}

export function useOpenCount(): number {
  return useCount("mine");
}

export function useSiteOpenCount(): number {
  return useCount("site");
}
