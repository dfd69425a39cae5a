import { useQuery } from "@tanstack/react-query";
import { requestListQuery } from "@/services/requests/request-cache";
import { useMember } from "@/services/session/session.store";

/** The unfinished calls that this person has accepted or been forwarded. */
export function useHeldCalls() {
  const { user } = useMember();
  const query = useQuery(requestListQuery("mine"));
  const calls = query.data?.filter((call) => call.assigneeId === user.id);
  return { query, calls: calls ?? [] };
}
