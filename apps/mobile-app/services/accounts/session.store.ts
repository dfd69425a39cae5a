import type { Membership, Site, User } from "@nurse-call/models";
import { useState } from "react";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

interface SessionState {
  status: "restoring" | "signedOut" | "signedIn";
  user: User | null;
  site: Site | null;
  token: string | null;
  /** The server ended the last sign-in, and the person did not ask for that. */
  expired: boolean;
  /** Requests that it left unsent, which wait for the same person's next sign-in. */
  unsentRaises: number;
  /** It left a duress press that the server is not known to have. */
  hasUnsentDuress: boolean;
}

export const useSession = create<SessionState>(() => ({
  status: "restoring",
  user: null,
  site: null,
  token: null,
  expired: false,
  unsentRaises: 0,
  hasUnsentDuress: false,
}));

/** For signed-in screens. One that is on its way out after Log out keeps its last member. */
export function useMember(): Membership {
  const member = useSession(
    useShallow(({ user, site }) => (user && site ? { user, site } : null))
  );
  const [last, setLast] = useState(member);
  if (member && member !== last) setLast(member);
  const shown = member ?? last;
  if (!shown) throw new Error("useMember needs a signed-in screen.");
  return shown;
}
