import type { NurseCall } from "./nurse-call.schema";

/** `named` is the people that the call was forwarded to or held by. */
export type Circle =
  "named" | "holders" | "leads" | "ward" | "shift" | "signedIn";

type Kind = Pick<NurseCall, "priority" | "escalationLevel">;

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
  /** Told when it is raised or handed back. It is in their lists whatever becomes of it. */
  first: Circle[];
  /** Added in turn, while nobody who is told is free. */
  withNobody: Circle[];
  /** From level 1. */
  levels: Level[];
  /** Added in turn, when no phone has it or nobody who is told can come. */
  widening: Circle[];
  /** Added one each period, when it is accepted and then forgotten. */
  overdue: Circle[];
  throughBreaksFromLevel: number;
}

const ORDINARY: Policy = {
  first: ["holders"],
  withNobody: ["leads", "shift", "signedIn"],
  levels: [
    { adds: ["holders"], repeats: ["holders", "leads"] },
    { adds: ["leads"], withNone: ["shift"], repeats: ["holders", "leads"] },
    { adds: ["shift"], repeats: ["holders", "leads", "ward"] },
  ],
  widening: ["leads", "ward", "shift", "signedIn"],
  overdue: ["leads", "ward", "shift", "signedIn"],
  throughBreaksFromLevel: 3,
};

const EMERGENCY: Policy = {
  ...ORDINARY,
  levels: [
    ...ORDINARY.levels.slice(0, 2),
    { adds: ["shift"], repeats: ["holders", "leads", "shift"] },
  ],
  throughBreaksFromLevel: 0,
};

export function policyOf(call: Kind): Policy {
  return call.priority === "emergency" ? EMERGENCY : ORDINARY;
}

/** The levels that the call has climbed, up to and with its present one. */
export function levelsClimbed(call: Kind): Level[] {
  return policyOf(call).levels.slice(0, call.escalationLevel);
}

export function interruptsBreaks(call: Kind): boolean {
  return call.escalationLevel >= policyOf(call).throughBreaksFromLevel;
}
