import {
  interruptsBreaks,
  isWaiting,
  policyOf,
  type Circle,
} from "@nurse-call/models";
import type { World } from "../engine/roster";
import { union, without } from "../sets";
import type { Breaks } from "../engine/staffing";
import type { NurseCallRecord } from "./nurse-call-record";

function breaksFor(call: NurseCallRecord): Breaks {
  return interruptsBreaks(call) ? "throughBreaks" : "skipBreaks";
}

function membersOfOne(
  circle: Circle,
  call: NurseCallRecord,
  world: World,
  breaks: Breaks
): string[] {
  const { staffing } = world;
  switch (circle) {
    case "named":
      return staffing.onShiftAmong(call.routing.named, breaks);
    case "holders":
      return call.roomId === null
        ? []
        : staffing.holders({ roomId: call.roomId }, breaks);
    case "leads":
      return staffing.leads(call.wardId, breaks);
    case "ward":
      return staffing.wardStaff(call.wardId, breaks);
    case "shift":
      return staffing.everyone(breaks);
    case "signedIn":
      return [...world.signedIn];
  }
}

export function membersOf(
  circles: readonly Circle[],
  call: NurseCallRecord,
  world: World,
  breaks = breaksFor(call)
): string[] {
  return union(
    ...circles.map((circle) => membersOfOne(circle, call, world, breaks))
  );
}

/** Who is told can change with somebody who does not hold its room. */
export function reachesBeyondRoom(call: NurseCallRecord): boolean {
  return (
    call.state === "forwarded" ||
    call.routing.circles.some((circle) => circle !== "holders")
  );
}

/** The person or the role's holders that a call is forwarded to, while they are on shift. */
export function forwardTargets(
  call: NurseCallRecord,
  world: World,
  breaks = breaksFor(call)
): string[] {
  if (call.state !== "forwarded") return [];
  if (call.toRoleId !== null)
    return world.staffing.holders({ roleId: call.toRoleId }, breaks);
  return call.assigneeId === null
    ? []
    : world.staffing.onShiftAmong([call.assigneeId], "throughBreaks");
}

/** Everyone for whom the call should be sounding now. */
export function audienceOf(
  call: NurseCallRecord,
  world: World,
  breaks = breaksFor(call)
): string[] {
  const { circles, declined, passedOn, holder } = call.routing;
  const members = membersOf(circles, call, world, breaks);
  const called = without(
    union(forwardTargets(call, world, breaks), members),
    declined,
    passedOn
  );
  if (isWaiting(call)) return called;
  const others = without(called, [call.assigneeId]);
  return holder?.nudged && call.assigneeId !== null
    ? [call.assigneeId, ...others]
    : others;
}

/** Those in the audience who could bring help: not its holder, nor whoever asked for it. */
export function helpersAmong(
  userIds: string[],
  call: NurseCallRecord
): string[] {
  return without(userIds, [
    call.routing.helpSeekerId,
    isWaiting(call) ? null : call.assigneeId,
  ]);
}

/** Everyone whose own list has the call. */
export function listedFor(call: NurseCallRecord, world: World): string[] {
  const { everAlerted, passedOn } = call.routing;
  const first = membersOf(policyOf(call).first, call, world, "throughBreaks");
  const ownIds = [call.assigneeId, call.raisedBy].filter((id) => id !== null);
  return without(union(first, everAlerted, ownIds), passedOn);
}
