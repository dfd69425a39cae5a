import type { NurseCallDetail, RoutingPreview } from "@nurse-call/models";
import type { World } from "../engine/roster";
import { union, without } from "../sets";
import { listedFor } from "./audience.rules";
import { isUnanswered, type NurseCallRecord } from "./nurse-call-record";
import { decideNurseCall, type NurseCallEvent } from "./nurse-call.rules";

/** What the call's next deadline would do as the ward stands now. */
export function foresee(
  call: NurseCallRecord,
  world: World
): NurseCallDetail["next"] {
  if (call.nextDueAt === null) return null;
  const { record, rounds } = decideNurseCall(call, { type: "due" }, world);
  const waitingStep =
    record.escalationLevel > call.escalationLevel ? "escalation" : "repeat";
  const heldStep = record.overdue ? "overdue" : "reminder";
  return {
    step: isUnanswered(call) ? waitingStep : heldStep,
    reaches: union(...rounds.map((round) => round.audience)).map((id) =>
      world.directory.person(id)
    ),
  };
}

/** Raises a call that is never stored, and lets it climb with the ward as it stands now. */
export function rehearse(
  unrouted: NurseCallRecord,
  raise: NurseCallEvent,
  world: World
): RoutingPreview {
  const { maxEscalationLevel, escalateAfterSec } = world.settings;
  const people = (ids: string[]) => ids.map((id) => world.directory.person(id));
  let call = unrouted;
  const levels = Array.from({ length: maxEscalationLevel + 1 }, (_, level) => {
    call = decideNurseCall(
      call,
      level === 0 ? raise : { type: "due" },
      world
    ).record;
    const { sounding } = call.routing;
    return {
      level,
      afterSec: level * escalateAfterSec[call.priority],
      told: people(sounding),
      silent: people(without(listedFor(call, world), sounding)),
    };
  });
  return { levels };
}
