import { useQuery } from "@tanstack/react-query";
import { useNow } from "@/services/clock/useNow";
import { myShiftsQuery } from "@/services/alerting/on-shift";
import { sortOwnShifts } from "./shift-choice.rules";

export function useMyShifts() {
  const query = useQuery(myShiftsQuery);
  return { query, ...sortOwnShifts(query.data ?? [], useNow()) };
}
