import { useQuery } from "@tanstack/react-query";
import { duressListQuery } from "./duress-cache";

/** The site's unfinished events, oldest first. */
export function useDuressEvents() {
  return useQuery(duressListQuery);
}
