import assert from "node:assert/strict";
import { subjectOf } from "../support/phone";
import { CIRCLES, circlesAt } from "./circles";
import { replay } from "./replay";
import { assertDue, assertNearest } from "./widening";

const ASKING = ["escalated", "repeated", "help_asked"];
const CHANGING_HANDS = ["raised", "forwarded", "passed_on", "handed_back"];

/** All that the oracle knows at one entry of a call's timeline. */
function momentOf(ward, call, index, step) {
  const past = call.timeline.slice(0, index + 1);
  const at = Date.parse(past.at(-1).at);
  const circles = circlesAt(ward, step.shifts, call, at);
  const state = replay(past);
  const actorsOf = (...actions) =>
    past
      .filter(({ action, actorId }) => actorId && actions.includes(action))
      .map(({ actorId }) => actorId);
  const askerIds = [
    ...actorsOf(...ASKING),
    ...(past[0].details.priority === "emergency" ? actorsOf("raised") : []),
  ];
  const throughBreaks =
    state.priority === "emergency" || state.escalationLevel === 3;
  const isDisturbable = (id) =>
    circles.isFree(id) || (throughBreaks && circles.shift.includes(id));
  const rounds = past
    .filter(({ action }) => action === "alerted")
    .map(({ at, details }, nth) => ({
      at,
      isNew: nth >= step.roundsBefore,
      told: call.alerts
        .find(({ id }) => id === details.alertId)
        .audience.map(({ id }) => id),
    }));
  const holderId = state.state === "accepted" ? state.assigneeId : null;
  return {
    ...state,
    at,
    past,
    circles,
    rounds,
    askerIds,
    holderId,
    isDisturbable,
    membersOf: (name) =>
      name === "signedIn"
        ? circles.signedIn
        : circles[name].filter(isDisturbable),
    /** They have ruled themselves out, or are the ones who need somebody else. */
    excusedIds: [
      holderId,
      ...askerIds,
      ...actorsOf("declined", "forwarded", "passed_on", "joined"),
      ...past.flatMap(({ action }, nth) =>
        action === "forwarded" ? replay(past.slice(0, nth)).assigneeId : []
      ),
    ],
    /** Their phone is connected, and sounding for this call. */
    hears: (id) =>
      step.connectedIds.includes(id) &&
      isDisturbable(id) &&
      (step.hearing.includes(`${id} ${call.id}`) ||
        rounds.some(({ isNew, told }) => isNew && told.includes(id))),
    /** Once the step is over, somebody who heard it before, and could help, still does. */
    isStillHeard: () =>
      Object.values(ward.people).some(
        ({ id, phone }) =>
          ![holderId, ...askerIds].includes(id) &&
          step.hearing.includes(`${id} ${call.id}`) &&
          !call.alerts
            .slice(step.roundsBefore)
            .some(({ audience }) => audience.some((told) => told.id === id)) &&
          [...phone.sounding.values()].some(
            (alert) => subjectOf(alert) === call.id
          )
      ),
    routedAt: Date.parse(
      past.findLast(({ action }) => CHANGING_HANDS.includes(action)).at
    ),
  };
}

/** Amy is the one carer, and carers are first for a drink. */
function checkFirstRound(ward, call, moment, step) {
  const { circles, rounds, membersOf, priority, escalationLevel } = moment;
  const { told } = rounds.at(-1);
  const carer = ward.people.amy.id;
  const isBusy = step.calls.some(
    (other) =>
      (other.state === "accepted" && other.assigneeId === carer) ||
      [other.helpAskedBy, ...other.helpers].some((one) => one?.id === carer)
  );
  const isHers =
    call.reasonIcon === "drink" &&
    priority !== "emergency" &&
    escalationLevel === 0 &&
    circles.holders.includes(carer) &&
    circles.isFree(carer) &&
    step.connectedIds.includes(carer) &&
    !isBusy;
  if (isHers) assert.deepEqual(told, [carer], "Not only the first responder");
  else
    assert.deepEqual(
      membersOf("holders").filter((id) => !told.includes(id)),
      [],
      "A holder was not alerted"
    );
}

function checkRound(ward, call, moment, memory, step) {
  const { past, rounds, membersOf, isDisturbable, assigneeId } = moment;
  const { reason } = past.at(-1).details;
  const { told } = rounds.at(-1);
  const allowed = [
    ...CIRCLES.slice(0, memory.reach + 1).flatMap(membersOf),
    ...memory.named.filter(isDisturbable),
    assigneeId,
  ];
  assert.deepEqual(
    told.filter((id) => !allowed.includes(id)),
    [],
    `Alerted outside the rules: ${reason} at level ${moment.escalationLevel}`
  );
  if (reason === "raised") checkFirstRound(ward, call, moment, step);

  const onWard = [...membersOf("ward"), ...membersOf("wardLeads")];
  const isPlainlyOverdue = reason === "overdue" && moment.askerIds.length === 0;
  if (isPlainlyOverdue && onWard.some((id) => id !== assigneeId))
    assert.deepEqual(
      told.filter((id) => !onWard.includes(id)),
      [],
      "An overdue call left a ward that had somebody to tell"
    );
}

/** Follows a call's new timeline entries, and remembers how far they let it reach. */
export function checkAudiences(ward, call, memory, before) {
  const reachTo = (circle) =>
    (memory.reach = Math.max(memory.reach, CIRCLES.indexOf(circle)));
  const roundsBefore = call.timeline
    .slice(0, memory.seen)
    .filter(({ action }) => action === "alerted").length;
  const step = { ...before, roundsBefore };

  for (let index = memory.seen; index < call.timeline.length; index++) {
    const { action, actorId, details } = call.timeline[index];
    const moment = momentOf(ward, call, index, step);
    const { circles, escalationLevel: level, excusedIds } = moment;
    const firstStaffed = (except = []) =>
      ["holders", "leads", "shift"].find((name) =>
        circles[name].some((id) => circles.isFree(id) && !except.includes(id))
      ) ?? "signedIn";

    if (action === "raised" && !call.help) reachTo(firstStaffed());
    if (["handed_back", "escalated", "repeated", "rerouted"].includes(action))
      reachTo(firstStaffed(excusedIds));
    if (["help_asked", "help_called_off", "turned_back"].includes(action))
      for (const circle of ["ward", firstStaffed(excusedIds)]) reachTo(circle);
    if (details.help === "team") memory.named.push(ward.people.far.id);
    if (action === "widened" || action === "nobody_left") {
      assertDue(details.why, moment, ward.site);
      assertNearest(details.circle, moment);
      reachTo(details.circle ?? "signedIn");
    }
    if (action === "overdue") reachTo("ward");
    if (level >= 2) reachTo("leads");
    if (level === 3 || (level === 2 && !circles.leads.some(circles.isFree)))
      reachTo("shift");
    memory.named.push(
      details.toUserId,
      details.moves?.at(-1) === "accepted" && actorId
    );
    if (action === "alerted") checkRound(ward, call, moment, memory, step);
  }
  memory.seen = call.timeline.length;
}
