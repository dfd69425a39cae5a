import type { HelpKind, NurseCall } from "./nurse-call.schema";
import type { Priority } from "./site.schema";

/** docs/escalation.md says who is in each. `named` is those that the call was forwarded to or held by. */
export type Circle =
  | "named"
  | "firstResponders"
  | "freeHolders"
  | "holders"
  | "freeWard"
  | "ward"
  | "wardLeads"
  | "leads"
  | "emergencyTeam"
  | "shift"
  | "signedIn";

type Kind = Pick<NurseCall, "priority" | "escalationLevel" | "help">;

interface Level {
  /** Joins those who are already told. */
  adds: Circle[];
  /** Joins them too, when nobody in `adds` is free. */
  withNone?: Circle[];
  /** Told again each period, when this is the site's top level. */
  repeats: Circle[];
}

/** Who is told about one kind of call, and when. docs/escalation.md has the same table in words. */
interface Policy {
  /** Told in place of `first` when it is raised, if one of them is free to come. */
  preferred: Circle[];
  /** Told when it is raised or handed back. */
  first: Circle[];
  /** Added in turn, while nobody who is told is off a break. */
  withNobody: Circle[];
  /** From level 1. */
  levels: Level[];
  /** Added in turn, when no phone has it or nobody who is told can come. */
  widening: Circle[];
  /** `first` goes on hearing it until each of these has answered. */
  untilEachAnswers: Circle[];
  /** Who is told in each period after it was accepted and then forgotten. The last repeats. */
  overdue: Circle[][];
  /** In place of `widening`, for an overdue call. */
  overdueWidening: Circle[];
  /** Whose timers it follows once accepted, if not its own priority's. */
  heldAs?: Priority;
  throughBreaksFromLevel: number;
}

const ORDINARY: Policy = {
  preferred: ["firstResponders"],
  first: ["holders"],
  withNobody: ["leads", "shift", "signedIn"],
  levels: [
    { adds: ["holders"], repeats: ["holders", "leads"] },
    { adds: ["leads"], withNone: ["shift"], repeats: ["holders", "leads"] },
    { adds: ["shift"], repeats: ["holders", "leads", "ward"] },
  ],
  widening: ["leads", "ward", "shift", "signedIn"],
  untilEachAnswers: [],
  overdue: [["wardLeads"], ["wardLeads", "ward"], ["wardLeads"]],
  overdueWidening: ["ward", "leads", "shift", "signedIn"],
  throughBreaksFromLevel: 3,
};

const EMERGENCY: Policy = {
  ...ORDINARY,
  preferred: [],
  levels: [
    ...ORDINARY.levels.slice(0, 2),
    { adds: ["shift"], repeats: ["holders", "leads", "shift"] },
  ],
  throughBreaksFromLevel: 0,
};

/** What a call for help changes. */
const HELP: Record<HelpKind, (base: Policy) => Policy> = {
  hand: (base) => ({
    ...base,
    preferred: [],
    first: ["freeHolders"],
    withNobody: ["freeWard", "ward", ...base.withNobody],
    levels: [
      { adds: ["holders", "freeWard"], repeats: ["freeWard", "leads"] },
      ...base.levels.slice(1),
    ],
    widening: ["freeWard", "ward", "leads", "shift", "signedIn"],
  }),
  team: (base) => ({
    ...base,
    first: ["holders", "ward", "leads", "emergencyTeam"],
    untilEachAnswers: ["emergencyTeam"],
    // A resuscitation outlasts an emergency's three minutes, and is not forgotten.
    heldAs: "routine",
  }),
};

export function policyOf({ priority, help }: Omit<Kind, "escalationLevel">) {
  const base = priority === "emergency" ? EMERGENCY : ORDINARY;
  return help ? HELP[help](base) : base;
}

/** The levels that the call has climbed, up to and with its present one. */
export function levelsClimbed(call: Kind): Level[] {
  return policyOf(call).levels.slice(0, call.escalationLevel);
}

export function interruptsBreaks(call: Kind): boolean {
  return call.escalationLevel >= policyOf(call).throughBreaksFromLevel;
}
