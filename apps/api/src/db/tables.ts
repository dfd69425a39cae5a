import type { Generated, Kysely } from "kysely";
import type { ServerState } from "../rules/operations/clock.rules";
import type {
  DirectoryKind,
  DirectoryRecords,
  SiteRecord,
} from "../rules/engine/directory";
import type { DuressRecord } from "../rules/duress/duress-record";
import type { NurseCallRecord } from "../rules/nurse-call/nurse-call-record";
import type { OccupantRecord } from "../rules/nurse-call/occupant.rules";
import type {
  AlertRecord,
  AuditRecord,
  CodeRecord,
  DeadlineRecord,
  DeviceRecord,
  IdempotencyRecord,
  ReceiptRecord,
  SessionRecord,
  WhereaboutsRecord,
} from "../rules/engine/records";
import type { ShiftAssignmentRecord } from "../rules/shifts/shift-assignment-record";
import type {
  VoiceCallLogRecord,
  VoiceCallRecord,
  VoicemailRecord,
} from "../rules/voice/voice-records";
import type {
  MessageRecord,
  ReadMarkRecord,
  ThreadRecord,
} from "../rules/messages/message-records";
import type { Row } from "./row";
import type { LapseRecord } from "../rules/shifts/lapses.rules";
import type {
  RosterBatch,
  RosterEntryRecord,
} from "../rules/roster/roster-entry-record";

type DirectoryTables = { [Kind in DirectoryKind]: Row<DirectoryRecords[Kind]> };

export interface Tables extends DirectoryTables {
  sites: Row<SiteRecord> & { rosterVersion: Generated<number> };
  shiftAssignments: Row<ShiftAssignmentRecord>;
  rosterEntries: Row<RosterEntryRecord>;
  nurseCalls: Row<NurseCallRecord>;
  duressEvents: Row<DuressRecord>;
  occupants: Row<OccupantRecord>;
  devices: Row<DeviceRecord>;
  alerts: Row<AlertRecord>;
  receipts: ReceiptRecord;
  auditEvents: Row<AuditRecord> & { id: Generated<number> };
  passwords: { userId: string; hash: string };
  sessions: SessionRecord;
  codes: CodeRecord;
  deadlines: DeadlineRecord;
  idempotencyKeys: IdempotencyRecord;
  coverageLapses: Row<LapseRecord>;
  rosterBatches: Row<RosterBatch>;
  rosterMatches: Record<"siteId" | "kind" | "text" | "meaning", string>;
  whereabouts: WhereaboutsRecord;
  probes: { id: string; filler: string };
  serverState: ServerState;
  voiceCalls: Row<VoiceCallRecord>;
  callLog: Row<VoiceCallLogRecord> & { id: Generated<number> };
  voicemails: Row<VoicemailRecord>;
  voicemailAudio: { id: string; bytes: Buffer };
  threads: Row<ThreadRecord>;
  readMarks: ReadMarkRecord;
  messages: MessageRecord;
}

/** The database or an open transaction. Inside one, use only the transaction's own. */
export type Db = Kysely<Tables>;
