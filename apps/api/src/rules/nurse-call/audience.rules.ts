import {
  interruptsBreaks,
  isWaiting,
  policyOf,
  type Circle,
} from "@nurse-call/models";
import type { World } from "../engine/roster";
import { union, within, without } from "../sets";
import type { Breaks } from "../engine/staffing";
import { awaitsHelp, type NurseCallRecord } from "./nurse-call-record";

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
  const free = (of: Circle) =>
    without(
      membersOfOne(of, call, world, "skipBreaks"),
      call.routing.unavailable ?? []
    );
  switch (circle) {
    case "named":
      return staffing.onShiftAmong(call.routing.named, breaks);
    case "firstResponders":
      return membersOfOne("holders", call, world, breaks).filter((id) =>
        staffing.hasDuty(id, (role) => role.firstFor.includes(call.reasonIcon))
      );
    case "freeHolders":
      return free("holders");
    case "freeWard":
      return free("ward");
    case "wardLeads":
      return staffing.wardLeads(call.wardId, breaks);
    case "emergencyTeam":
      return staffing.withDuty((role) => role.emergencyTeam, breaks);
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
    call.help !== null ||
    without(call.routing.circles, ["firstResponders", "holders"]).length > 0
  );
}

const NEAREST_FIRST: Circle[] = ["holders", "ward", "shift"];

/** The nearest circle that has someone in the role that the call is forwarded to. */
export function nearestInRole(
  call: NurseCallRecord,
  world: World,
  { from = 0, breaks = breaksFor(call), except = [] as string[] }
): { circle: Circle; userIds: string[] } | undefined {
  const inRole = world.staffing.holders(
    { roleId: call.toRoleId ?? "" },
    breaks
  );
  for (const circle of NEAREST_FIRST.slice(from)) {
    const userIds = within(inRole, membersOfOne(circle, call, world, breaks));
    if (without(userIds, except).length > 0) return { circle, userIds };
  }
}

/** The person or the role's holders that a call is forwarded to, while they are on shift. */
export function forwardTargets(
  call: NurseCallRecord,
  world: World,
  breaks = breaksFor(call)
): string[] {
  if (call.state !== "forwarded") return [];
  if (call.toRoleId !== null) {
    const from = NEAREST_FIRST.indexOf(call.routing.roleCircle ?? "shift");
    return nearestInRole(call, world, { from, breaks })?.userIds ?? [];
  }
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
  if (call.state === "completed") return [];
  const { circles, declined, passedOn, holder, summons } = call.routing;
  // The team is not silenced by whoever happens to answer first.
  const summoned = summons?.isOver === false ? policyOf(call).first : [];
  const members = membersOf([...circles, ...summoned], call, world, breaks);
  const askerId = summons?.askerId ?? null;
  const called = without(
    union(forwardTargets(call, world, breaks), without(members, [askerId])),
    declined,
    passedOn,
    awaitsHelp(call) ? [askerId] : []
  );
  if (isWaiting(call)) return called;

  const { assigneeId } = call;
  const others = without(
    called,
    [assigneeId, askerId],
    summons?.helperIds ?? []
  );
  const isSilent = awaitsHelp(call) && assigneeId === askerId;
  return holder?.nudged && assigneeId !== null && !isSilent
    ? [assigneeId, ...others]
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
  const { everAlerted, passedOn, summons } = call.routing;
  const holders = membersOf(["holders"], call, world, "throughBreaks");
  const ownIds = [call.assigneeId, call.raisedBy].filter((id) => id !== null);
  return union(
    without(union(holders, everAlerted, ownIds), passedOn),
    summons ? [summons.askerId, ...summons.helperIds] : []
  );
}
