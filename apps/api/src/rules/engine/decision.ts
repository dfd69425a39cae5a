import type { Alert, AuditEvent } from "@nurse-call/models";
import type { World } from "./roster";

export type AuditDetails = AuditEvent["details"];

export interface AuditEntry {
  action: string;
  details?: AuditDetails;
}

/** One round of sounding that a decision asks for. */
export interface Round {
  reason: Alert["reason"];
  audience: string[];
  /** The people that the reason speaks of. */
  aboutIds?: string[];
  /** What a notice's text is filled in with. */
  values?: Record<string, string>;
}

/** What an event does to a record. Its deadlines are read from the record. */
export interface Decision<Subject> {
  record: Subject;
  audit: AuditEntry[];
  rounds: Round[];
}

/** A decision in the making. Its record is a copy, free to change. */
export interface Draft<Subject> extends Decision<Subject> {
  world: World;
}

export interface Actor {
  userId: string;
  sessionId: string;
  isLead: boolean;
}

export function secondsFrom(now: number, seconds: number): number {
  return now + Math.round(seconds * 1000);
}
