import type { RosterEntry } from "@nurse-call/models";

type OtherHours = "expected" | "working" | "worked";

type Departure =
  | { kind: "unplanned" | "notWorked" | "neverConfirmed" }
  | { kind: "instead"; label: string; startsAt: string }
  | { kind: OtherHours; startsAt: string; endsAt: string };

/** Running, or still to come. */
export function isLive({ active, endsAt }: RosterEntry, now: number): boolean {
  return active && Date.parse(endsAt) > now;
}

/** How a line of the roster differs from its plan, if it does. */
export function departureOf(
  entry: RosterEntry,
  now: number
): Departure | undefined {
  const { plan, worked } = entry;
  if (!plan) return { kind: "unplanned" };
  const hours = (kind: OtherHours, startsAt: string, endsAt: string) =>
    startsAt === plan.startsAt && endsAt === plan.endsAt
      ? undefined
      : { kind, startsAt, endsAt };
  if (isLive(entry, now))
    return hours(
      entry.confirmed ? "working" : "expected",
      entry.startsAt,
      entry.endsAt
    );

  const confirmed = worked.filter((stretch) => stretch.confirmed);
  const [first] = confirmed;
  const last = confirmed.at(-1);
  if (!first || !last)
    return { kind: entry.active ? "neverConfirmed" : "notWorked" };
  return last.assignmentId === plan.assignmentId
    ? hours("worked", first.startsAt, last.endsAt)
    : { kind: "instead", label: last.label, startsAt: last.startsAt };
}
