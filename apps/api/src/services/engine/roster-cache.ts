import { HOUR_MS } from "@nurse-call/models";
import type { Db } from "../../db/tables";
import { loadDirectory } from "../../repositories/directory.repository";
import { signedInUserIds } from "../../repositories/session.repository";
import { shiftsDuring } from "../../repositories/shift-assignment.repository";
import { Directory } from "../../rules/engine/directory";
import { Roster } from "../../rules/engine/roster";

const RELOAD_AFTER_MS = 6 * HOUR_MS;
/** A roster knows every shift that starts within this long of its loading. */
const LOOK_AHEAD_MS = 30 * HOUR_MS;

export interface LoadedRoster {
  roster: Roster;
  version: number;
  loadedAt: number;
}

export function isWithinReach(loaded: LoadedRoster, startsAt: number): boolean {
  return startsAt < loaded.loadedAt + LOOK_AHEAD_MS;
}

/**
 * Keeps each site's roster in memory, so that routing a call costs the same on any size of site.
 * The version in the site's row says when a copy is out of date, whichever node changed it.
 */
export class RosterCache {
  readonly #bySite = new Map<string, LoadedRoster>();

  current(
    siteId: string,
    version: number,
    now: number
  ): LoadedRoster | undefined {
    const held = this.#bySite.get(siteId);
    const isFresh =
      held?.version === version &&
      held.loadedAt <= now &&
      now < held.loadedAt + RELOAD_AFTER_MS;
    return isFresh ? held : undefined;
  }

  /** Call it with the site locked, so that the roster is all of one version. */
  async load(
    db: Db,
    siteId: string,
    version: number,
    now: number
  ): Promise<LoadedRoster> {
    const shifts = await shiftsDuring(
      db,
      { siteId },
      { startsAt: now, endsAt: now + LOOK_AHEAD_MS }
    );
    const { site, lists } = await loadDirectory(db, siteId);
    const roster = new Roster({
      directory: new Directory(site, lists),
      shifts: new Map(shifts.map((shift) => [shift.id, shift])),
      signedIn: new Set(await signedInUserIds(db, siteId)),
    });
    return { roster, version, loadedAt: now };
  }

  keep(siteId: string, loaded: LoadedRoster): void {
    this.#bySite.set(siteId, loaded);
  }
}
