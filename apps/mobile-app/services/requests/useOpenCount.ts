import { useQuery } from "@tanstack/react-query";
import { useDuressEvents } from "@/services/duress/useDuressEvents";
import { requestListQuery } from "./request-cache";

function useCount(scope: "mine" | "site"): number {
  const { data: calls = 0 } = useQuery({
    ...requestListQuery(scope),
    select: (list) => list.length,
  });
  return calls + (useDuressEvents().data?.length ?? 0);
}

export function useOpenCount(): number {
  return useCount("mine");
}

export function useSiteOpenCount(): number {
  return useCount("site");
}
