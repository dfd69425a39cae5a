import type { Role } from "@nurse-call/models";
import type { Directory } from "./directory";
import { addTo, union } from "../sets";
import type { ShiftAssignmentRecord } from "../shifts/shift-assignment-record";

type Post = { roomId: string } | { roleId: string } | { assignmentId: string };

/** Whether people on a break count. Emergencies, level 3 and duress reach them. */
export type Breaks = "skipBreaks" | "throughBreaks";

/**
 * Who is working at one instant: the one answer to "who holds this now".
 * Every list is in order of shift start.
 */
export class Staffing {
  readonly #byUser = new Map<string, ShiftAssignmentRecord[]>();
  readonly #byPost = new Map<string, string[]>();
  readonly #byWard = new Map<string, string[]>();
  readonly #breaks = new Map<string, ShiftAssignmentRecord>();
  readonly #leadIds: string[];

  constructor(
    readonly directory: Directory,
    readonly running: readonly ShiftAssignmentRecord[],
    now: number
  ) {
    for (const shift of running) {
      const { userId } = shift;
      addTo(this.#byUser, userId, shift);
      if (shift.breakEndsAt !== null && shift.breakEndsAt > now)
        this.#breaks.set(userId, shift);
      const ownRoleIds = directory.get("users", userId)?.roleIds ?? [];
      for (const postId of [
        shift.assignmentId,
        ...shift.roomIds,
        ...shift.roleIds,
        ...ownRoleIds,
      ]) {
        addTo(this.#byPost, postId, userId);
      }
      for (const wardId of this.#wardsOfShift(shift))
        addTo(this.#byWard, wardId, userId);
    }
    this.#leadIds = [...this.#byUser.keys()].filter((id) => this.#isLead(id));
  }

  isOnShift(userId: string): boolean {
    return this.#byUser.has(userId);
  }

  isOnBreak(userId: string): boolean {
    return this.#breaks.has(userId);
  }

  shiftsOf(userId: string): readonly ShiftAssignmentRecord[] {
    return this.#byUser.get(userId) ?? [];
  }

  wardsOf(userId: string): string[] {
    return union(
      ...this.shiftsOf(userId).map((shift) => this.#wardsOfShift(shift))
    );
  }

  /** A cover stands in for rooms and assignments. A role is a skill, so it is not passed on. */
  holders(post: Post, breaks: Breaks): string[] {
    const postId =
      "roomId" in post
        ? post.roomId
        : "roleId" in post
          ? post.roleId
          : post.assignmentId;
    const own = this.#byPost.get(postId) ?? [];
    const covers =
      "roleId" in post ? [] : own.flatMap((id) => this.#coverOf(id));
    return union(this.onShiftAmong(own, breaks), covers);
  }

  wardStaff(wardId: string | null, breaks: Breaks): string[] {
    return union(
      this.onShiftAmong(this.#byWard.get(wardId ?? "") ?? [], breaks)
    );
  }

  /** The ward's own leads or, while none of them is free to act, every lead on shift. */
  leads(wardId: string | null, breaks: Breaks): string[] {
    const own = this.wardStaff(wardId, breaks).filter((id) => this.#isLead(id));
    return own.some((id) => !this.isOnBreak(id))
      ? own
      : this.onShiftAmong(this.#leadIds, breaks);
  }

  /** As `leads`, but never another ward's: it falls back only to those who have no ward. */
  wardLeads(wardId: string | null, breaks: Breaks): string[] {
    return this.leads(wardId, breaks).filter((id) => {
      const wardIds = this.wardsOf(id);
      return wardIds.length === 0 || wardIds.includes(wardId ?? "");
    });
  }

  /** Those on shift in any role that has this duty. */
  withDuty(hasDuty: (role: Role) => boolean, breaks: Breaks): string[] {
    return union(
      ...this.directory
        .all("roles")
        .filter((role) => role.active && hasDuty(role))
        .map(({ id }) => this.holders({ roleId: id }, breaks))
    );
  }

  /** Their own roles, and those that come with their assignments. */
  rolesOf(userId: string): Role[] {
    const roleIds = union(
      this.directory.get("users", userId)?.roleIds ?? [],
      ...this.shiftsOf(userId).map((shift) => shift.roleIds)
    );
    return roleIds.flatMap((id) => this.directory.getActive("roles", id) ?? []);
  }

  hasDuty(userId: string, hasDuty: (role: Role) => boolean): boolean {
    return this.rolesOf(userId).some(hasDuty);
  }

  everyone(breaks: Breaks): string[] {
    return this.onShiftAmong([...this.#byUser.keys()], breaks);
  }

  onShiftAmong(userIds: readonly string[], breaks: Breaks): string[] {
    return userIds.filter(
      (id) =>
        this.isOnShift(id) &&
        (breaks === "throughBreaks" || !this.isOnBreak(id))
    );
  }

  #coverOf(userId: string): string[] {
    const coverId = this.#breaks.get(userId)?.coverUserId;
    return coverId ? this.onShiftAmong([coverId], "skipBreaks") : [];
  }

  #isLead(userId: string): boolean {
    return this.directory.get("users", userId)?.isLead ?? false;
  }

  #wardsOfShift(shift: ShiftAssignmentRecord): string[] {
    const wardIds = shift.roomIds.map(
      (id) => this.directory.get("rooms", id)?.wardId
    );
    return union(wardIds, [shift.wardId]).filter(
      (id) => typeof id === "string"
    );
  }
}
