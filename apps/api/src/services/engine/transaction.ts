import {
  serverFrameSchema,
  type ServerFrame,
  type ServerFrameInput,
} from "@nurse-call/models";
import type { Db } from "../../db/tables";
import {
  deadlineKey,
  type DeadlineChange,
} from "../../repositories/deadline.repository";
import type { AuditDetails } from "../../rules/engine/decision";
import {
  eachDeadline,
  type DeadlineKind,
  type Deadlines,
} from "../../rules/engine/deadlines";
import type { Directory } from "../../rules/engine/directory";
import type { AuditRecord } from "../../rules/engine/records";
import type { Roster, World } from "../../rules/engine/roster";
import { union } from "../../rules/sets";
import type { ShiftAssignmentRecord } from "../../rules/shifts/shift-assignment-record";
import type { Presence, Publication } from "./ports";
import { isWithinReach, type LoadedRoster } from "./roster-cache";

/** One site at one instant, for reading. */
export interface Scope {
  db: Db;
  siteId: string;
  now: number;
  roster: Roster;
  world: World;
  presence: Presence;
}

interface RosterChanges {
  isSiteWide: boolean;
  userIds: Set<string>;
  /** Rooms that those people held before the change. */
  formerRoomIds: Set<string>;
}

type StaleTopic = Extract<ServerFrame, { type: "stale" }>["topic"];

/** One write to a site. It gathers the audit entries, deadlines and frames that commit with it. */
export class Tx implements Scope {
  readonly siteId: string;
  roster: Roster;
  /** Who the audit log names. Null for the server itself. */
  actorId: string | null = null;
  /** Added to each audit entry that names the actor. */
  actorDetails: AuditDetails = {};
  /** Set when who is working may have changed, so that open work is routed again before commit. */
  rosterChanges?: RosterChanges;
  readonly auditRecords: AuditRecord[] = [];
  readonly deadlines = new Map<string, DeadlineChange>();
  readonly #frames: Publication["frames"] = [];
  readonly #revoked: string[] = [];
  readonly #stale = new Map<StaleTopic, string[]>();
  readonly #loaded: LoadedRoster;

  constructor(
    readonly db: Db,
    readonly now: number,
    readonly presence: Presence,
    loaded: LoadedRoster
  ) {
    this.#loaded = loaded;
    this.roster = loaded.roster;
    this.siteId = loaded.roster.parts.directory.site.id;
  }

  get world(): World {
    return this.roster.at(this.now);
  }

  get publication(): Publication {
    const stale = [...this.#stale].map(([topic, to]) => ({
      to,
      frame: { type: "stale" as const, topic },
    }));
    return { frames: [...this.#frames, ...stale], revoked: this.#revoked };
  }

  audit(
    entityType: string,
    entityId: string,
    action: string,
    details: AuditDetails = {},
    actorId = this.actorId
  ): void {
    const stamped =
      actorId === null ? details : { ...details, ...this.actorDetails };
    this.auditRecords.push({
      siteId: this.siteId,
      entityType,
      entityId,
      action,
      actorId,
      at: this.now,
      details: stamped,
    });
  }

  /** Null clears it. */
  setDeadline(
    kind: DeadlineKind,
    subjectId: string,
    dueAt: number | null
  ): void {
    this.deadlines.set(deadlineKey({ kind, subjectId }), {
      kind,
      subjectId,
      siteId: this.siteId,
      dueAt,
    });
  }

  moveDeadlines(subjectId: string, before: Deadlines, after: Deadlines): void {
    for (const [kind, dueAt] of eachDeadline(after)) {
      if (dueAt !== (before[kind] ?? null))
        this.setDeadline(kind, subjectId, dueAt);
    }
  }

  /** Sent after the commit, in this order, with only the fields that its schema allows. */
  publish(to: readonly string[], frame: ServerFrameInput): void {
    if (to.length > 0)
      this.#frames.push({ to, frame: serverFrameSchema.parse(frame) });
  }

  markStale(topic: StaleTopic, to: readonly string[]): void {
    this.#stale.set(topic, union(this.#stale.get(topic) ?? [], to));
  }

  revoke(socketAddress: string): void {
    this.#revoked.push(socketAddress);
  }

  noteDirectory(directory: Directory): void {
    this.roster = this.roster.with({ directory });
    this.#changes().isSiteWide = true;
  }

  noteShift(shift: ShiftAssignmentRecord): void {
    const { shifts } = this.roster.parts;
    if (shifts.has(shift.id) || isWithinReach(this.#loaded, shift.startsAt)) {
      this.roster = this.roster.with({
        shifts: new Map(shifts).set(shift.id, shift),
      });
      this.noteRosterChange(shift.userId, shifts.get(shift.id)?.roomIds);
    } else {
      // Another node may have loaded its roster later, and so look further ahead.
      this.roster = this.roster.with({});
    }
  }

  noteSignedIn(userId: string, isSignedIn: boolean): void {
    if (this.roster.parts.signedIn.has(userId) === isSignedIn) return;
    const signedIn = new Set(this.roster.parts.signedIn);
    if (isSignedIn) signedIn.add(userId);
    else signedIn.delete(userId);
    this.roster = this.roster.with({ signedIn });
    this.noteRosterChange(userId);
  }

  noteRosterChange(
    userId: string,
    formerRoomIds: readonly string[] = []
  ): void {
    const changes = this.#changes();
    changes.userIds.add(userId);
    for (const roomId of formerRoomIds) changes.formerRoomIds.add(roomId);
  }

  #changes(): RosterChanges {
    return (this.rosterChanges ??= {
      isSiteWide: false,
      userIds: new Set(),
      formerRoomIds: new Set(),
    });
  }
}
