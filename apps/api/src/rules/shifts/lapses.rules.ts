import {
  MINUTE_MS,
  UNCOVERED_NOTICE_MINUTES,
  type Shortfall,
} from "@nurse-call/models";
import { groupBy, union, without } from "../sets";
import {
  roomCoverage,
  shortfallsOf,
  type RoomCoverage,
  type Situation,
} from "./coverage.rules";

const NOTICE_AFTER_MS = UNCOVERED_NOTICE_MINUTES * MINUTE_MS;

/** For each room with no reachable holder, and each role that a room lacks: when the leads are to be told, or that they were. */
export type Lapses = Record<string, number | "told">;

export interface LapseRecord {
  siteId: string;
  lapses: Lapses;
}

interface LapseReview {
  lapses: Lapses;
  /** Nobody is in two of them. */
  notices: { audience: string[]; shortfalls: Shortfall[] }[];
  /** All that is short in the wards whose leads are being told something new. */
  news: Shortfall[];
  nextDueAt: number | null;
}

/** A room with nobody lacks its roles too, so that getting one of them back is not news. */
function keysOf({ room, state, missing }: RoomCoverage): string[] {
  const roleKeys = missing.map(({ id }) => `${room.id}:${id}`);
  return state === "covered" ? roleKeys : [room.id, ...roleKeys];
}

/** A lapse is told once. With no lead on shift it waits for the first who comes. */
export function reviewLapses(
  before: Lapses,
  situation: Situation
): LapseReview {
  const { now, staffing, directory } = situation.world;
  const short = roomCoverage(situation).filter((one) => keysOf(one).length > 0);
  const lapses: Lapses = {};
  for (const key of short.flatMap(keysOf))
    lapses[key] = before[key] ?? now + NOTICE_AFTER_MS;
  const dueTimes = (keys: string[]) =>
    keys.map((key) => lapses[key]).filter((at) => typeof at === "number");

  const wards = [...groupBy(short, ({ room }) => room.wardId)]
    .map(([wardId, rooms]) => ({
      rooms,
      leadIds: staffing.leads(wardId, "skipBreaks"),
      dueAts: dueTimes(rooms.flatMap(keysOf)),
    }))
    .filter(({ leadIds }) => leadIds.length > 0);
  const audience = union(
    ...wards
      .filter(({ dueAts }) => dueAts.some((at) => at <= now))
      .map(({ leadIds }) => leadIds)
  );
  // What is not due yet goes along if it disturbs nobody else, and so needs no notice of its own.
  const news = wards
    .filter(({ dueAts }) => dueAts.length > 0)
    .filter(({ leadIds }) => without(leadIds, audience).length === 0)
    .flatMap(({ rooms }) => rooms);
  for (const key of news.flatMap(keysOf)) lapses[key] = "told";

  // A notice replaces the one before it, so it also has what they were told and is still so.
  const knownTo = (leadId: string) =>
    wards
      .filter(({ leadIds }) => leadIds.includes(leadId))
      .flatMap(({ rooms }) => rooms)
      .filter((one) => dueTimes(keysOf(one)).length === 0);
  const alike = groupBy(audience, (leadId) =>
    union(knownTo(leadId).map(({ room }) => room.wardId)).join()
  );
  const ahead = dueTimes(Object.keys(lapses)).filter((at) => at > now);
  return {
    lapses,
    notices: [...alike.values()].map((leadIds) => ({
      audience: leadIds,
      shortfalls: shortfallsOf(leadIds.slice(0, 1).flatMap(knownTo), directory),
    })),
    news: shortfallsOf(news, directory),
    nextDueAt: ahead.length > 0 ? ahead.reduce((a, b) => Math.min(a, b)) : null,
  };
}
