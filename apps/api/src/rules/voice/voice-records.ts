import type { VoiceCallTarget, VoiceCall } from "@nurse-call/models";

/** One end of a call: the sign-in that holds it, and when that device last said so. */
interface VoiceCallEnd {
  userId: string;
  sessionId: string;
  heardAt: number;
}

interface VoiceCallRouting {
  /** In ringing order, fixed when the call is placed. */
  holderIds: string[];
  /** Those whose turn has come, busy or not. The call is in their recent calls. */
  triedIds: string[];
  declinedIds: string[];
  ringEndsAt: number | null;
  /** The caller's, and then the answerer's. */
  ends: VoiceCallEnd[];
}

export interface VoiceCallRecord extends VoiceCallTarget {
  id: string;
  siteId: string;
  /** 0 until it is first stored. */
  version: number;
  wardId: string | null;
  callerId: string;
  targetName: string;
  state: VoiceCall["state"];
  ringingId: string | null;
  answeredBy: string | null;
  startedAt: number;
  answeredAt: number | null;
  endedAt: number | null;
  endReason: VoiceCall["endReason"];
  routing: VoiceCallRouting;
}

/** A line of one person's recent calls. */
export interface VoiceCallLogRecord {
  userId: string;
  callId: string;
  isUnseenMiss: boolean;
}

export interface VoicemailRecord {
  id: string;
  siteId: string;
  wardId: string | null;
  callRecordId: string;
  fromUserId: string;
  toUserId: string;
  /** Counts from 1 in each inbox. */
  position: number;
  format: "m4a" | "webm";
  durationSec: number;
  played: boolean;
  playedAt: number | null;
  createdAt: number;
}
