import type { SiteSettings } from "@nurse-call/models";
import type { Directory } from "./directory";
import type { ShiftAssignmentRecord } from "../shifts/shift-assignment-record";
import { Staffing } from "./staffing";

/** Everything that a decision may know beyond its own record. */
export interface World {
  now: number;
  settings: SiteSettings;
  directory: Directory;
  staffing: Staffing;
  signedIn: ReadonlySet<string>;
}

interface RosterParts {
  directory: Directory;
  /** Those running or soon to start. */
  shifts: ReadonlyMap<string, ShiftAssignmentRecord>;
  signedIn: ReadonlySet<string>;
}

/** Who works at a site and when, at one version. It never changes: `with` makes another. */
export class Roster {
  // Staffing is the same from one start, end or break's end to the next.
  #latest?: { from: number; until: number; staffing: Staffing };

  constructor(readonly parts: RosterParts) {}

  with(changes: Partial<RosterParts>): Roster {
    const next = new Roster({ ...this.parts, ...changes });
    if (!changes.directory && !changes.shifts) next.#latest = this.#latest;
    return next;
  }

  at(now: number): World {
    const { directory, signedIn } = this.parts;
    const staffing = () => this.#staffingAt(now);
    return {
      now,
      directory,
      signedIn,
      settings: directory.site.settings,
      get staffing() {
        return staffing();
      },
    };
  }

  #staffingAt(now: number): Staffing {
    const latest = this.#latest;
    if (latest && latest.from <= now && now < latest.until)
      return latest.staffing;

    const { directory, shifts } = this.parts;
    const running: ShiftAssignmentRecord[] = [];
    let until = Infinity;
    for (const shift of shifts.values()) {
      if (!shift.active || !directory.getActive("users", shift.userId))
        continue;
      if (shift.startsAt <= now && now < shift.endsAt) running.push(shift);
      for (const edge of [
        shift.startsAt,
        shift.endsAt,
        shift.breakEndsAt ?? 0,
      ]) {
        if (edge > now && edge < until) until = edge;
      }
    }
    running.sort(
      (a, b) => a.startsAt - b.startsAt || a.createdAt - b.createdAt
    );
    const staffing = new Staffing(directory, running, now);
    this.#latest = { from: now, until, staffing };
    return staffing;
  }
}
