import type { ClientFrame } from "@nurse-call/models";
import { releaseNurseCallsOf } from "../services/nurse-call/nurse-call.alarm";
import type { Member } from "../services/engine/context";
import type { Engine } from "../services/engine/engine";
import {
  keepVoiceCallAlive,
  relaySignal,
} from "../services/voice/voice-call.service";
import type { Connection } from "./connection";
import type { ReceiptBatcher } from "./receipt-batcher";
import type { Switchboard } from "./switchboard";

const CLOSE_NORMAL = 1000;

interface FrameContext {
  engine: Engine;
  caller: Member;
  connection: Connection;
  switchboard: Switchboard;
  receipts: ReceiptBatcher;
}

type MemberFrame = Exclude<ClientFrame, { type: "hello" | "pong" }>;

/** Every frame beyond hello and pong. Only a signed-in member may send these. */
export async function handleMemberFrame(
  frame: MemberFrame,
  context: FrameContext
): Promise<void> {
  const { engine, caller, connection, switchboard, receipts } = context;
  switch (frame.type) {
    case "ack":
      connection.stopResending(frame.alertId);
      return receipts.add(caller, frame.alertId);
    case "readiness":
      connection.faults = frame.faults;
      return switchboard.notePresence(caller.userId, caller.siteId, "here");
    case "call.signal":
      return relaySignal(engine, caller, frame);
    case "call.alive":
      return keepVoiceCallAlive(engine, caller, frame.callId);
    case "leaving":
      switchboard.dismiss(connection, CLOSE_NORMAL, "Leaving");
      await receipts.flush();
      return releaseNurseCallsOf(engine, caller);
  }
}
