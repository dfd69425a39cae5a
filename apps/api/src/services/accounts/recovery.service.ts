import { hashPassword } from "../../lib/secrets";
import {
  removeCodesFor,
  savePasswordHash,
} from "../../repositories/credential.repository";
import {
  administratorUsernames,
  findUserByKey,
} from "../../repositories/directory.repository";
import {
  liveSessionsOf,
  markExpiredSessions,
  sessionStore,
} from "../../repositories/session.repository";
import { usernameKey } from "../../rules/engine/directory";
import type { Engine } from "../engine/engine";
import type { Tx } from "../engine/transaction";
import { closeSession } from "./session.service";
import { updateUser } from "./user.service";

/**
 * Gives an administrator a new password, from outside the server. Their sign-ins are left to a
 * deadline that is due at once, since only the serving process can close their sockets.
 */
export async function recoverAdministrator(
  engine: Engine,
  username: string,
  choosePassword: () => Promise<string>
): Promise<void> {
  const user = await findUserByKey(engine.db, usernameKey(username));
  if (!user?.isAdmin) {
    const known = await administratorUsernames(engine.db);
    throw new Error(
      `${username} is not an administrator. The administrators are: ${known.join(", ") || "none yet"}.`
    );
  }
  const hash = await hashPassword(await choosePassword());
  await engine.transact(user.siteId, async (tx) => {
    await updateUser(tx, user.id, { active: true });
    await savePasswordHash(tx.db, user.id, hash);
    await removeCodesFor(tx.db, user.id);
    await markExpiredSessions(tx.db, user.id, "password_changed");
    for (const { id } of await liveSessionsOf(tx.db, tx.siteId, user.id))
      tx.setDeadline("session.recovered", id, tx.now);
    tx.audit("user", user.id, "password_reset", { by: "command_line" });
  });
}

export async function endRecoveredSession(
  tx: Tx,
  sessionId: string
): Promise<void> {
  const session = await sessionStore.find(tx.db, tx.siteId, sessionId);
  if (session?.endedBy === null)
    await closeSession(tx, session, "password_changed");
}
