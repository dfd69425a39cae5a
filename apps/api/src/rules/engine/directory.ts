import {
  isLeadOrAdmin,
  roomCodeKey,
  roomsMatching,
  type Assignment,
  type Person,
  type Role,
  type Room,
  type Shift,
  type SiteSettings,
  type User,
  type Ward,
} from "@nurse-call/models";
import { groupBy } from "../sets";

export interface SiteRecord {
  id: string;
  name: string;
  timeZone: string;
  settings: SiteSettings;
  active: boolean;
}

export interface UserRecord extends User {
  username: string;
  /** The username in the form that is compared. */
  usernameKey: string;
  pushToken: string | null;
}

export interface AssignmentRecord extends Assignment {
  /** Its rooms follow the ward's, until somebody picks them by hand. */
  wholeWard: boolean;
}

export interface DirectoryRecords {
  wards: Ward;
  rooms: Room;
  roles: Role;
  users: UserRecord;
  assignments: AssignmentRecord;
  shifts: Shift;
}

export type DirectoryKind = keyof DirectoryRecords;

export type DirectoryLists = {
  [Kind in DirectoryKind]: ReadonlyMap<string, DirectoryRecords[Kind]>;
};

export function usernameKey(username: string): string {
  return username.trim().normalize("NFC").toLowerCase();
}

/** A site's set-up records at one version. It never changes: `with` makes another. */
export class Directory {
  #roomsByCode?: Map<string, Room[]>;
  #supervisorIds?: string[];

  constructor(
    readonly site: SiteRecord,
    readonly lists: DirectoryLists
  ) {}

  with<Kind extends DirectoryKind>(
    kind: Kind,
    record: DirectoryRecords[Kind]
  ): Directory {
    const list = new Map(this.lists[kind]).set(record.id, record);
    return new Directory(this.site, { ...this.lists, [kind]: list });
  }

  get<Kind extends DirectoryKind>(
    kind: Kind,
    id: string | null | undefined
  ): DirectoryRecords[Kind] | undefined {
    return id ? this.lists[kind].get(id) : undefined;
  }

  getActive<Kind extends DirectoryKind>(
    kind: Kind,
    id: string | null | undefined
  ): DirectoryRecords[Kind] | undefined {
    const record = this.get(kind, id);
    return record?.active ? record : undefined;
  }

  all<Kind extends DirectoryKind>(kind: Kind): DirectoryRecords[Kind][] {
    return [...this.lists[kind].values()];
  }

  nameOf(userId: string | null): string | null {
    return this.get("users", userId)?.displayName ?? null;
  }

  person(id: string): Person {
    return { id, displayName: this.nameOf(id) ?? "" };
  }

  /** Every room of any ward that has this code, deactivated ones too. */
  roomsCoded(code: string): Room[] {
    this.#roomsByCode ??= groupBy(this.all("rooms"), (room) =>
      roomCodeKey(room.code)
    );
    return this.#roomsByCode.get(roomCodeKey(code)) ?? [];
  }

  /** The active rooms that a typed code may mean. The sender's own wards come first. */
  resolveRoomCode(code: string, ownWardIds: readonly string[]): Room[] {
    const active = this.roomsCoded(code).filter((room) => room.active);
    return roomsMatching(code, active, new Set(ownWardIds));
  }

  /** Leads and administrators, who see the board. */
  get supervisorIds(): string[] {
    return (this.#supervisorIds ??= this.all("users")
      .filter((user) => user.active && isLeadOrAdmin(user))
      .map((user) => user.id));
  }
}
