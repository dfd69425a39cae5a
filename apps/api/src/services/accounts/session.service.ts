import { HOUR_MS, MINUTE_MS } from "@nurse-call/models";
import { randomUUID } from "node:crypto";
import { digest, newSecret } from "../../lib/secrets";
import { findActiveDevice } from "../../repositories/device.repository";
import { unfinishedDuress } from "../../repositories/duress.repository";
import {
  findLiveSession,
  liveSessionsOf,
  markExpiredSessions,
  sessionStore,
  touchSession,
} from "../../repositories/session.repository";
import {
  shiftsAhead,
  shiftsDuring,
} from "../../repositories/shift-assignment.repository";
import type { SessionEnd, SessionRecord } from "../../rules/engine/records";
import { applyToDuress } from "../duress/duress.lifecycle";
import type { Caller } from "../engine/context";
import type { Engine } from "../engine/engine";
import { address } from "../engine/ports";
import type { Tx } from "../engine/transaction";
import { applyToShiftAssignment } from "../shifts/shift-assignment.lifecycle";

const IDLE_LIMIT_MS = 12 * HOUR_MS;
const TOUCH_EVERY_MS = 5 * MINUTE_MS;

/** Who a bearer token or key belongs to, if it is still good. */
export async function identify(
  { db, clock, log }: Engine,
  secret: string
): Promise<Caller | null> {
  const hash = digest(secret);
  const session = await findLiveSession(db, hash);
  if (session) {
    const { id: sessionId, siteId, userId, lastSeenAt } = session;
    if (clock.now() - lastSeenAt >= TOUCH_EVERY_MS) {
      // Later, so that a call for help never waits for this commit.
      setImmediate(() => {
        touchSession(db, sessionId, clock.now()).catch((error: unknown) =>
          log.warn({ err: error }, "A sign-in's use was not noted")
        );
      });
    }
    return {
      kind: "member",
      siteId,
      userId,
      sessionId,
      isLead: session.isLead === 1,
      isAdmin: session.isAdmin === 1,
    };
  }
  const device = await findActiveDevice(db, hash);
  if (!device) return null;
  const { id: deviceId, kind, siteId, label, roomId, wardId } = device;
  return { kind, siteId, deviceId, label, roomId, wardId };
}

export async function openSession(
  tx: Tx,
  userId: string
): Promise<{ token: string; signOutTicket: string }> {
  const token = newSecret();
  const signOutTicket = newSecret();
  const id = randomUUID();
  await sessionStore.insert(tx.db, {
    id,
    siteId: tx.siteId,
    userId,
    tokenHash: digest(token),
    ticketHash: digest(signOutTicket),
    createdAt: tx.now,
    lastSeenAt: tx.now,
    endedBy: null,
  });
  tx.noteSignedIn(userId, true);
  tx.setDeadline("session.expiry", id, tx.now + IDLE_LIMIT_MS);
  tx.audit("user", userId, "signed_in", {}, userId);
  return { token, signOutTicket };
}

export async function closeSession(
  tx: Tx,
  session: SessionRecord,
  endedBy: SessionEnd
): Promise<void> {
  const { id: sessionId, userId } = session;
  await sessionStore.update(tx.db, session, { ...session, endedBy });
  tx.setDeadline("session.expiry", sessionId, null);
  tx.revoke(address.session(sessionId));
  tx.audit("user", userId, "signed_out", { why: endedBy });
  tx.noteSignedIn(
    userId,
    (await liveSessionsOf(tx.db, tx.siteId, userId)).length > 0
  );

  if (endedBy === "logged_out") {
    for (const shift of await shiftsAhead(tx.db, { userId }, tx.now)) {
      if (shift.sessionId === sessionId)
        await applyToShiftAssignment(tx, shift, {
          type: "end",
          why: "signed_out",
        });
    }
  }
  for (const event of await unfinishedDuress(tx.db, tx.siteId)) {
    if (event.responderIds.includes(userId))
      await applyToDuress(tx, event, { type: "signedOut", sessionId });
  }
}

export async function closeSessionsOf(
  tx: Tx,
  userId: string,
  endedBy: SessionEnd,
  exceptSessionId?: string
): Promise<void> {
  await markExpiredSessions(tx.db, userId, endedBy);
  for (const session of await liveSessionsOf(tx.db, tx.siteId, userId)) {
    if (session.id !== exceptSessionId)
      await closeSession(tx, session, endedBy);
  }
}

/** A sign-in expires after 12 idle hours. Time on shift is never idle. */
export async function expireIfIdle(tx: Tx, sessionId: string): Promise<void> {
  const session = await sessionStore.find(tx.db, tx.siteId, sessionId);
  if (session?.endedBy !== null) return;
  const worked = await shiftsDuring(
    tx.db,
    { userId: session.userId },
    { startsAt: tx.now - IDLE_LIMIT_MS, endsAt: tx.now + 1 }
  );
  const workedUntil = worked.map((shift) =>
    shift.active || shift.endsAt <= tx.now ? Math.min(shift.endsAt, tx.now) : 0
  );
  const expiresAt =
    Math.max(session.lastSeenAt, ...workedUntil) + IDLE_LIMIT_MS;
  if (expiresAt > tx.now)
    tx.setDeadline("session.expiry", sessionId, expiresAt);
  else await closeSession(tx, session, "expired");
}
