import { isWaiting, type NurseCall, type User } from "@nurse-call/models";

export type QueuedStep = "accept" | "complete";

export interface NurseCallActions {
  main: "accept" | "takeOver" | "complete" | null;
  others: ("forward" | "escalate" | "decline" | "keep")[];
}

interface Viewer {
  user: Pick<User, "id" | "isLead">;
  alerted: boolean;
  /** Their latest action on this call that the server has not had yet. */
  queued: QueuedStep | undefined;
}

/** What to offer. The server still judges each action. */
export function actionsFor(
  call: Pick<NurseCall, "state" | "assigneeId" | "overdue">,
  { user, alerted, queued }: Viewer
): NurseCallActions {
  if (call.state === "completed" || queued === "complete")
    return { main: null, others: [] };
  if (queued === "accept") return { main: "complete", others: [] };
  if (isWaiting(call))
    return {
      main: "accept",
      others: alerted
        ? ["forward", "escalate", "decline"]
        : ["forward", "escalate"],
    };
  if (call.assigneeId === user.id)
    return { main: "complete", others: ["forward", "escalate", "keep"] };

  const others: NurseCallActions["others"] = user.isLead
    ? ["forward", "escalate"]
    : ["escalate"];
  if (call.overdue) return { main: "takeOver", others };
  return { main: user.isLead ? "complete" : null, others };
}
