import {
  phrase,
  type Login,
  type Membership,
  type NewSite,
  type SignedIn,
} from "@nurse-call/models";
import { hashPassword, isRightPassword } from "../../lib/secrets";
import {
  findPasswordHash,
  savePasswordHash,
} from "../../repositories/credential.repository";
import {
  findUserByKey,
  hasAnySite,
} from "../../repositories/directory.repository";
import { usernameKey } from "../../rules/engine/directory";
import { conflict, found, invalid, Refusal } from "../../rules/refusal";
import { issueCode, requireCode, spendCode } from "./code.service";
import { read, write, type Context } from "../engine/context";
import type { Engine } from "../engine/engine";
import type { Scope, Tx } from "../engine/transaction";
import { closeSessionsOf, openSession } from "./session.service";
import type { SignInThrottle } from "./sign-in-throttle";
import { createSite, presentSite } from "../directory/site.service";

function membershipOf(
  { world: { directory } }: Scope,
  userId: string
): Membership {
  return {
    user: found(directory.get("users", userId), "person"),
    site: presentSite(directory.site),
  };
}

async function admit(tx: Tx, userId: string): Promise<SignedIn> {
  const membership = membershipOf(tx, userId);
  if (!membership.user.active || !tx.world.directory.site.active) {
    throw new Refusal(403, "not_a_member", phrase("account.not_a_member"));
  }
  return { ...membership, ...(await openSession(tx, userId)) };
}

function wrongCredential(): Refusal {
  return new Refusal(
    401,
    "wrong_credential",
    phrase("account.wrong_credential")
  );
}

export async function logIn(
  engine: Engine,
  throttle: SignInThrottle,
  address: string,
  { username, password }: Login
): Promise<SignedIn> {
  const key = usernameKey(username);
  const user = await findUserByKey(engine.db, key);
  const hash = user && (await findPasswordHash(engine.db, user.id));
  const isRight = await throttle.check(key, address, () =>
    isRightPassword(password, hash)
  );
  if (!user || !isRight) throw wrongCredential();
  return engine.transactRoutine(user.siteId, async (tx) => {
    // It may have been reset while it was being checked.
    if ((await findPasswordHash(tx.db, user.id)) !== hash)
      throw wrongCredential();
    return admit(tx, user.id);
  });
}

export async function getMembership(context: Context): Promise<Membership> {
  return membershipOf(await read(context), context.caller.userId);
}

export async function needsSetup(engine: Engine): Promise<boolean> {
  return !(await hasAnySite(engine.db));
}

/** The code for the first-run link, while the server has no site. */
export async function offerFirstRun(engine: Engine): Promise<string | null> {
  if (!(await needsSetup(engine))) return null;
  return issueCode(engine.db, engine.clock.now(), {
    purpose: "first_run",
    subjectId: "server",
    siteId: null,
  });
}

export async function completeFirstRun(
  engine: Engine,
  code: string,
  input: NewSite
): Promise<SignedIn> {
  const link = await requireCode(
    engine.db,
    engine.clock.now(),
    "first_run",
    code
  );
  if (!(await needsSetup(engine)))
    throw conflict("already_set_up", "account.already_set_up");
  return createSite(engine, input, async (tx, adminId) => {
    await spendCode(tx.db, link);
    return admit(tx, adminId);
  });
}

export async function join(
  engine: Engine,
  code: string,
  password: string
): Promise<SignedIn> {
  const link = await requireCode(engine.db, engine.clock.now(), "join", code);
  const hash = await hashPassword(password);
  return engine.transact(found(link.siteId, "site"), async (tx) => {
    await spendCode(tx.db, link);
    await savePasswordHash(tx.db, link.subjectId, hash);
    tx.audit("user", link.subjectId, "password_chosen", {}, link.subjectId);
    return admit(tx, link.subjectId);
  });
}

export async function changePassword(
  context: Context,
  throttle: SignInThrottle,
  currentPassword: string,
  password: string
): Promise<Membership> {
  const { engine, caller } = context;
  const currentHash = await findPasswordHash(engine.db, caller.userId);
  const isRight = await throttle.check(caller.userId, caller.sessionId, () =>
    isRightPassword(currentPassword, currentHash)
  );
  const hash = await hashPassword(password);
  return write(
    context,
    async (tx) => {
      if (!isRight)
        throw invalid("currentPassword", "account.wrong_current_password");
      await savePasswordHash(tx.db, caller.userId, hash);
      await closeSessionsOf(
        tx,
        caller.userId,
        "password_changed",
        caller.sessionId
      );
      tx.audit("user", caller.userId, "password_changed");
      return caller.userId;
    },
    membershipOf
  );
}
