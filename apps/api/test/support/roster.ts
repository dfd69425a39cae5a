import { shiftOn, toIso } from "@nurse-call/models";

export async function patternNamed(ward, name: string) {
  return (await ward.admin.list("/shifts")).find(
    (shift) => shift.name === name
  );
}

/** The administrator rosters someone on a day's shift, perhaps with hours of their own. */
export async function roster(ward, name, place, shiftName, date, hours = {}) {
  const pattern = await patternNamed(ward, shiftName);
  const run = shiftOn({ ...pattern, ...hours }, date, ward.site.timeZone);
  return ward.admin.post("/shift-assignments", {
    userId: ward.people[name].id,
    assignmentId: (await ward.assignment(place)).id,
    shiftId: pattern.id,
    startsAt: run.startsAt > ward.clock.now() ? toIso(run.startsAt) : null,
    endsAt: toIso(run.endsAt),
  });
}

export function described({ label, startsAt, endsAt }) {
  return `${label} ${startsAt.slice(11, 16)}-${endsAt.slice(11, 16)}`;
}

/** What leads planned for a day, such as "Ana Rooms 1-4 07:00-15:30". */
export async function planOn(ward, date: string) {
  return (await ward.admin.list(`/roster?from=${date}`))
    .filter(({ plan }) => plan)
    .map(({ userName, plan }) => `${userName} ${described(plan)}`)
    .sort();
}

/** The shifts that are running or to come, in the same words. */
export async function aheadOf(person) {
  return (await person.list("/roster/mine")).map(described);
}
