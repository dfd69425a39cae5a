import { within, without } from "../sets";
import type { Draft } from "./decision";
import type { World } from "./roster";

/** Who is being told of a nurse call or a duress event, and whose phones have it. */
export interface Sounding {
  sounding: string[];
  receivedBy: string[];
  deliveryDueAt: number | null;
}

type SoundingDraft = Draft<{ routing: Sounding }>;

export function draftOf<Subject extends { routing: Sounding }>(
  record: Subject,
  world: World
): Draft<Subject> {
  const copy = { ...record, routing: { ...record.routing } };
  return { record: copy, audit: [], rounds: [], world };
}

interface Resounding {
  /** Who hears it afresh although it is already sounding for them. */
  again: readonly string[];
  /** Until somebody answers, a phone that has gone quiet does not count as having it. */
  isUnanswered: boolean;
}

/** Makes it sound for exactly this audience, and gives those who must now be alerted. */
export function soundFor(
  { record: { routing }, world }: SoundingDraft,
  audience: string[],
  { again, isUnanswered }: Resounding
): string[] {
  const told = without(audience, without(routing.sounding, again));
  routing.sounding = audience;
  if (isUnanswered)
    routing.receivedBy = within(routing.receivedBy, audience).filter((id) =>
      world.signedIn.has(id)
    );
  return told;
}
