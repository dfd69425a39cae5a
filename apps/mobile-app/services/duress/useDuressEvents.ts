import type { DuressEvent } from "@nurse-call/models";
import { useQuery } from "@tanstack/react-query";
import { api, unwrap } from "@/services/api/api";

/** The site's unfinished events. */
export function useDuressEvents() {
  return useQuery({
    queryKey: ["duress", "list"],
    queryFn: async (): Promise<DuressEvent[]> =>
      (await unwrap(api.duress.$get())).items,
  });
}
