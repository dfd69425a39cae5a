import { actionsFor } from "./actions.rules";

const ana = { id: "ana", isLead: false };
const ben = { id: "ben", isLead: false };
const lead = { id: "lee", isLead: true };
const open = { state: "open", assigneeId: null, overdue: false };
const anas = { state: "accepted", assigneeId: "ana", overdue: false };

test.each([
  [
    "someone alerted may also say they can't attend",
    open,
    { user: ana, alerted: true },
    "accept",
    ["forward", "escalate", "decline"],
  ],
  [
    "anyone may accept a waiting call",
    open,
    { user: ben, alerted: false },
    "accept",
    ["forward", "escalate"],
  ],
  [
    "its holder completes it",
    anas,
    { user: ana },
    "complete",
    ["forward", "escalate", "keep"],
  ],
  [
    "a colleague can only escalate a held call",
    anas,
    { user: ben },
    null,
    ["escalate"],
  ],
  [
    "a lead may complete or forward a held call",
    anas,
    { user: lead },
    "complete",
    ["forward", "escalate"],
  ],
  [
    "anyone may take an overdue call over",
    { ...anas, overdue: true },
    { user: ben },
    "takeOver",
    ["escalate"],
  ],
  [
    "a lead may say that an overdue call's holder is still with it",
    { ...anas, overdue: true },
    { user: lead },
    "takeOver",
    ["forward", "escalate", "keep"],
  ],
  [
    "a queued Accept can be followed by Complete",
    open,
    { user: ana, queued: "accept" },
    "complete",
    [],
  ],
  [
    "nothing follows a queued Complete",
    anas,
    { user: ana, queued: "complete" },
    null,
    [],
  ],
  [
    "a completed call is final",
    { ...anas, state: "completed" },
    { user: lead },
    null,
    [],
  ],
])("%s", (_rule, call, viewer, main, others) => {
  expect(actionsFor(call, viewer)).toEqual({ main, others });
});
