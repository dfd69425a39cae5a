import {
  PRIORITIES,
  PRIORITY_OF_REASON,
  type BedsideCallView,
  type ReasonIcon,
} from "@nurse-call/models";

/** Worst news first. `sent` is all that a screen with no link can still say. */
const PROGRESS = [
  "unsent",
  "sending",
  "sent",
  "undelivered",
  "delivered",
  "attending",
  "cancelled",
] as const;
export type NeedProgress = (typeof PROGRESS)[number];

export interface Need {
  reason: ReasonIcon;
  progress: NeedProgress;
  /** Who is on the way for it. */
  name?: string;
}

function progressOf(call: BedsideCallView): Omit<Need, "reason"> {
  if (call.attendingName)
    return { progress: "attending", name: call.attendingName };
  return { progress: call.deliveredCount > 0 ? "delivered" : "undelivered" };
}

export function needsOf(calls: BedsideCallView[], live: boolean): Need[] {
  return calls.flatMap((call) =>
    call.reasonIcons.map((reason): Need => ({
      reason,
      ...(live ? progressOf(call) : { progress: "sent" }),
    }))
  );
}

const newsRank = ({ progress }: Need) => PROGRESS.indexOf(progress);
const urgencyRank = ({ reason }: Need) =>
  PRIORITIES.indexOf(PRIORITY_OF_REASON[reason]);

/** One for each reason, with the worst that is known of it. The most pressing comes first. */
export function worstOfEach(needs: Need[]): Need[] {
  return [...needs]
    .sort(
      (a, b) => urgencyRank(a) - urgencyRank(b) || newsRank(a) - newsRank(b)
    )
    .filter(
      (need, index, all) =>
        all.findIndex(({ reason }) => reason === need.reason) === index
    );
}

export type NeedLine = Omit<Need, "reason"> & { reasons: ReasonIcon[] };

/** Needs of which the same is true share a line. */
export function linesOf(needs: Need[]): NeedLine[] {
  const lines = new Map<string, NeedLine>();
  for (const { reason, ...news } of needs) {
    const key = [news.progress, news.name].join();
    const reasons = [...(lines.get(key)?.reasons ?? []), reason];
    lines.set(key, { ...news, reasons });
  }
  return [...lines.values()];
}
