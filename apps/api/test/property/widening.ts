import assert from "node:assert/strict";

// The oracle never takes the server's word that a widening was due. It judges from the phones,
// each of which acknowledges whatever it is sent while it is connected.

const helpersOf = (moment, userIds) =>
  userIds.filter((id) => !moment.excusedIds.includes(id));

const nobodyHears = (moment) =>
  !helpersOf(moment, moment.circles.signedIn).some(moment.hears);

const everTold = ({ rounds }) => rounds.flatMap(({ told }) => told);

const IS_DUE = {
  undelivered(moment, site) {
    const { rounds, at, routedAt, priority } = moment;
    const last = rounds.findLast(({ told }) => helpersOf(moment, told).length);
    return (
      at - routedAt >= site.deliverWithinSec[priority] * 1000 &&
      !helpersOf(moment, last?.told ?? []).some(moment.hears)
    );
  },

  declined: (moment) =>
    moment.past.at(-2).action === "declined" && nobodyHears(moment),

  help_needed(moment) {
    const { past, askerIds, membersOf, escalationLevel: level } = moment;
    const { action, details } = past.at(-2);
    const reached = ["holders", "leads", "shift"].slice(0, Math.max(1, level));
    const isAnybodyNew = helpersOf(moment, reached.flatMap(membersOf)).some(
      (id) => !everTold(moment).includes(id)
    );
    const hasJustAsked = action === "raised" || details.manual;
    // Otherwise the roster has changed, and taken away the last of those who could come.
    const isDue = hasJustAsked ? !isAnybodyNew : !moment.isStillHeard();
    return askerIds.length > 0 && isDue;
  },

  overdue: (moment) =>
    helpersOf(moment, moment.membersOf("wardLeads")).length === 0,
};

export function assertDue(why, moment, site) {
  assert.ok(IS_DUE[why](moment, site), `A widening was not due: ${why}`);
}

/** It passed over nobody nearer who had not yet been tried. With no circle, it passed over them all. */
export function assertNearest(circle, moment) {
  const { past, state, membersOf } = moment;
  const isForHelp = past.some(({ action }) => action === "help_asked");
  const order = [
    ...(state === "accepted" ? [] : ["holders"]),
    // Where the ward comes before the leads, either will do.
    ...(isForHelp || past.some(({ action }) => action === "overdue")
      ? []
      : ["leads", "ward"]),
  ];
  const nearer =
    circle === undefined || circle === "signedIn"
      ? ["shift"]
      : circle === "shift"
        ? [...order, "leads", "ward"]
        : order.slice(0, Math.max(0, order.indexOf(circle)));
  assert.deepEqual(
    helpersOf(moment, nearer.flatMap(membersOf)).filter(
      (id) => !everTold(moment).includes(id)
    ),
    [],
    `A widening passed over somebody nearer than ${circle}`
  );
}
