import { isWaiting, type NurseCall, type User } from "@nurse-call/models";
import { isAsker, isHelper, wantsHelpers } from "./help.rules";

export type QueuedStep = "accept" | "join" | "complete";

export interface NurseCallActions {
  main: "accept" | "takeOver" | "join" | "complete" | null;
  others: (
    "forward" | "escalate" | "decline" | "keep" | "turnBack" | "complete"
  )[];
}

interface Viewer {
  user: Pick<User, "id" | "isLead">;
  alerted: boolean;
  /** Their latest action on this call that the server has not had yet. */
  queued: QueuedStep | undefined;
}

function those(
  offers: Partial<Record<NurseCallActions["others"][number], boolean>>
): NurseCallActions["others"] {
  return (Object.keys(offers) as NurseCallActions["others"]).filter(
    (action) => offers[action]
  );
}

/** Null where help changes nothing for this person. */
function helpActionsFor(
  call: NurseCall,
  { user, alerted }: Viewer
): NurseCallActions | null {
  const isHeld = call.state === "accepted";
  const holds = isHeld && call.assigneeId === user.id;
  const answersFor = holds || (isHeld && user.isLead);
  const usual = { forward: answersFor, escalate: true };
  const keep = holds && !call.awaitsHelp;

  if (isAsker(call, user.id))
    return { main: "complete", others: those({ ...usual, keep }) };
  if (isHelper(call, user.id))
    return {
      main: call.raisedAsHelp || answersFor ? "complete" : null,
      others: those({ turnBack: true, forward: answersFor, keep }),
    };
  if (holds ? !call.awaitsHelp : !wantsHelpers(call)) return null;
  return {
    main: "join",
    others: those({
      decline: alerted && !holds,
      ...usual,
      forward: answersFor || !isHeld,
      complete: answersFor,
    }),
  };
}

/** What to offer. The server still judges each action. */
export function actionsFor(call: NurseCall, viewer: Viewer): NurseCallActions {
  const { user, alerted, queued } = viewer;
  if (call.state === "completed" || queued === "complete")
    return { main: null, others: [] };
  if (queued === "accept") return { main: "complete", others: [] };
  if (queued === "join")
    return { main: call.raisedAsHelp ? "complete" : null, others: [] };
  const helping = call.help && helpActionsFor(call, viewer);
  if (helping) return helping;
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
  // A lead who finds its holder with her hands full can say so for her.
  if (call.overdue)
    return {
      main: "takeOver",
      others: user.isLead ? [...others, "keep"] : others,
    };
  return { main: user.isLead ? "complete" : null, others };
}
