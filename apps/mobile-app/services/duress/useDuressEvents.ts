import { useQuery } from "@tanstack/react-query";
import { duressDetailQuery, duressListQuery } from "./duress-cache";

/** The site's unfinished events, oldest first. */
export function useDuressEvents() {
  return useQuery(duressListQuery);
}

export function useDuressEvent(id: string) {
  return useQuery(duressDetailQuery(id));
}
