import { useNurseCalls } from "./nurse-call-cache";
import { useMember } from "@/services/accounts/session.store";

/** The unfinished calls that this person has accepted or been forwarded. */
export function useHeldNurseCalls() {
  const { user } = useMember();
  const query = useNurseCalls("mine");
  const calls = query.data?.filter((call) => call.assigneeId === user.id);
  return { query, calls: calls ?? [] };
}
