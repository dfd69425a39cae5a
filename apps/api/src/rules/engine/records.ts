import type { Alert, Device } from "@nurse-call/models";
import type { DeadlineKind } from "./deadlines";
import type { AuditDetails } from "./decision";

/** One round of sounding, with its whole audience in one row. */
export interface AlertRecord {
  id: string;
  siteId: string;
  kind: Alert["kind"];
  subjectId: string;
  reason: Alert["reason"];
  names: string[];
  values: Record<string, string>;
  audience: string[];
  /** Those for whom it has not ended. Null once it has ended for all. */
  sounding: string[] | null;
  createdAt: number;
}

export interface ReceiptRecord {
  alertId: string;
  sessionId: string;
  userId: string;
  at: number;
}

export interface AuditRecord {
  siteId: string;
  entityType: string;
  entityId: string;
  action: string;
  actorId: string | null;
  at: number;
  details: AuditDetails;
}

export interface DeadlineRecord {
  kind: DeadlineKind;
  subjectId: string;
  siteId: string;
  dueAt: number;
}

export type SessionEnd =
  "logged_out" | "expired" | "deactivated" | "password_changed";

export interface SessionRecord {
  id: string;
  siteId: string;
  userId: string;
  tokenHash: string;
  /** Null once the sign-out ticket has been used. */
  ticketHash: string | null;
  createdAt: number;
  lastSeenAt: number;
  endedBy: SessionEnd | null;
}

export interface DeviceRecord extends Omit<Device, "hasKey" | "lastHeardAt"> {
  siteId: string;
  keyHash: string;
  lastHeardAt: number | null;
}

/** A one-time secret that travels in a link. */
export interface CodeRecord {
  codeHash: string;
  purpose: "first_run" | "join" | "pairing";
  subjectId: string;
  siteId: string | null;
  expiresAt: number;
}

export interface IdempotencyRecord {
  callerId: string;
  key: string;
  fingerprint: string;
  recordId: string;
  createdAt: number;
}

export interface WhereaboutsRecord {
  userId: string;
  roomId: string | null;
  setAt: number;
}
