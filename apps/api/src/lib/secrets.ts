import { hash, verify } from "@node-rs/argon2";
import { Semaphore } from "async-mutex";
import { createHash, randomBytes } from "node:crypto";
import { availableParallelism } from "node:os";

export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens, tickets, codes and keys are random, so a fast hash is enough. */
export function digest(value: string | Uint8Array): string {
  return createHash("sha256").update(value).digest("base64url");
}

// At shift change hundreds sign in at once. Half the cores stay free for alerts.
const hashing = new Semaphore(
  Math.min(2, Math.ceil(availableParallelism() / 2))
);

// Phones differ in how they compose an accented letter.
const composed = (password: string) => password.normalize("NFKC");

export function hashPassword(password: string): Promise<string> {
  return hashing.runExclusive(() => hash(composed(password)));
}

/** Takes as long for an unknown account, so that timing names no usernames. */
export async function isRightPassword(
  password: string,
  passwordHash: string | undefined
): Promise<boolean> {
  if (passwordHash !== undefined)
    return hashing.runExclusive(() => verify(passwordHash, composed(password)));
  await hashPassword(password);
  return false;
}
