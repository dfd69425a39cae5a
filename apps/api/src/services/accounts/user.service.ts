import {
  phrase,
  type newUserSchema,
  type User,
  type userChangeSchema,
} from "@nurse-call/models";
import type { z } from "zod";
import { hashPassword } from "../../lib/secrets";
import {
  removeCodesFor,
  savePasswordHash,
} from "../../repositories/credential.repository";
import { findUserByKey } from "../../repositories/directory.repository";
import { shiftsAhead } from "../../repositories/shift-assignment.repository";
import { usernameKey, type UserRecord } from "../../rules/engine/directory";
import { besideField, conflict, Refusal } from "../../rules/refusal";
import { issueCode } from "./code.service";
import {
  addRecord,
  changeRecord,
  requireRecord,
} from "../directory/directory-records";
import { listRecords } from "../directory/directory.service";
import { write, type Context, type Member } from "../engine/context";
import type { Tx } from "../engine/transaction";
import { closeSessionsOf } from "./session.service";
import { applyToShiftAssignment } from "../shifts/shift-assignment.lifecycle";

type NewUser = z.output<typeof newUserSchema>;

function presentUser(user: UserRecord, viewer: Member): User {
  return {
    ...user,
    username:
      viewer.isAdmin || viewer.userId === user.id ? user.username : null,
  };
}

export async function listUsers(context: Context): Promise<User[]> {
  return (await listRecords(context, "users")).map((user) =>
    presentUser(user, context.caller)
  );
}

async function checkUser(
  tx: Tx,
  id: string | null,
  { username, roleIds = [] }: Partial<NewUser>
): Promise<void> {
  for (const roleId of roleIds) requireRecord(tx, "roles", roleId);
  if (username === undefined) return;
  const twin = await findUserByKey(tx.db, usernameKey(username));
  if (twin && twin.id !== id) {
    const taken = phrase("account.username_taken", { username });
    throw new Refusal(409, "duplicate", taken, besideField("username", taken));
  }
}

export async function addUser(
  tx: Tx,
  input: Omit<NewUser, "password">
): Promise<UserRecord> {
  await checkUser(tx, null, input);
  const {
    username,
    displayName,
    roleIds = [],
    isLead = false,
    isAdmin = false,
  } = input;
  return addRecord(tx, "users", {
    username,
    usernameKey: usernameKey(username),
    displayName,
    roleIds,
    isLead,
    isAdmin,
    pushToken: null,
  });
}

export function issueJoinCode(tx: Tx, userId: string): Promise<string> {
  return issueCode(tx.db, tx.now, {
    purpose: "join",
    subjectId: userId,
    siteId: tx.siteId,
  });
}

/** Replaces a password, or with null removes it, and ends the sign-ins that rested on the old one. */
async function resetPassword(
  tx: Tx,
  userId: string,
  hash: string | null
): Promise<void> {
  await savePasswordHash(tx.db, userId, hash);
  await removeCodesFor(tx.db, userId);
  await closeSessionsOf(tx, userId, "password_changed");
  tx.audit("user", userId, "password_reset");
}

const hashIfGiven = (password?: string) =>
  password === undefined ? null : hashPassword(password);

export async function createUser(
  context: Context,
  { password, ...input }: NewUser
) {
  const hash = await hashIfGiven(password);
  let joinCode: string | null = null;
  return write(
    context,
    async (tx) => {
      const { id } = await addUser(tx, input);
      if (hash === null) joinCode = await issueJoinCode(tx, id);
      else await savePasswordHash(tx.db, id, hash);
      return id;
    },
    (scope, id) => ({ ...requireRecord(scope, "users", id), joinCode })
  );
}

export function inviteUser(context: Context, id: string) {
  let joinCode: string | null = null;
  return write(
    context,
    async (tx) => {
      const user = requireRecord(tx, "users", id);
      if (!user.active)
        throw conflict("inactive", "directory.reactivate_first", {
          name: user.displayName,
        });
      if (id === context.caller.userId)
        throw conflict("own_account", "account.own_password");
      await resetPassword(tx, id, null);
      joinCode = await issueJoinCode(tx, id);
      return id;
    },
    (scope) => ({ ...requireRecord(scope, "users", id), joinCode })
  );
}

export async function updateUser(
  tx: Tx,
  id: string,
  change: Omit<z.output<typeof userChangeSchema>, "password">
): Promise<void> {
  const before = requireRecord(tx, "users", id);
  await checkUser(tx, id, change);
  const user = await changeRecord(tx, "users", id, {
    ...change,
    usernameKey: usernameKey(change.username ?? before.username),
  });
  if (
    !tx.world.directory
      .all("users")
      .some(({ active, isAdmin }) => active && isAdmin)
  ) {
    throw conflict("last_administrator", "account.last_administrator");
  }
  if (before.active && !user.active) {
    await removeCodesFor(tx.db, id);
    await closeSessionsOf(tx, id, "deactivated");
    for (const shift of await shiftsAhead(tx.db, { userId: id }, tx.now))
      await applyToShiftAssignment(tx, shift, {
        type: "end",
        why: "deactivated",
      });
  }
}

export async function changeUser(
  context: Context,
  id: string,
  { password, ...change }: z.output<typeof userChangeSchema>
) {
  const hash = await hashIfGiven(password);
  return write(
    context,
    async (tx) => {
      await updateUser(tx, id, change);
      if (hash !== null) await resetPassword(tx, id, hash);
      return id;
    },
    (scope) => requireRecord(scope, "users", id)
  );
}
