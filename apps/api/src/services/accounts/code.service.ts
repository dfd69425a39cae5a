import { DAY_MS, phrase } from "@nurse-call/models";
import type { Db } from "../../db/tables";
import { digest, newSecret } from "../../lib/secrets";
import {
  findCode,
  removeCode,
  saveCode,
} from "../../repositories/credential.repository";
import type { CodeRecord } from "../../rules/engine/records";
import { Refusal } from "../../rules/refusal";

export const CODE_LIFE_MS: Record<CodeRecord["purpose"], number> = {
  first_run: DAY_MS,
  // Long enough for a printed sheet to reach someone who works once a week.
  join: 14 * DAY_MS,
  pairing: DAY_MS,
};

function spentLink(): Refusal {
  return new Refusal(401, "link_spent", phrase("account.link_spent"));
}

/** Makes a one-time secret for a link. Only its hash is kept. */
export async function issueCode(
  db: Db,
  now: number,
  subject: Pick<CodeRecord, "purpose" | "subjectId" | "siteId">
): Promise<string> {
  const code = newSecret();
  await saveCode(db, {
    ...subject,
    codeHash: digest(code),
    expiresAt: now + CODE_LIFE_MS[subject.purpose],
  });
  return code;
}

export async function requireCode(
  db: Db,
  now: number,
  purpose: CodeRecord["purpose"],
  code: string
): Promise<CodeRecord> {
  const record = await findCode(db, purpose, digest(code));
  if (!record || record.expiresAt <= now) throw spentLink();
  return record;
}

/** Call it inside the transaction that the code allows, so that it works once. */
export async function spendCode(
  db: Db,
  { codeHash }: CodeRecord
): Promise<void> {
  if (!(await removeCode(db, codeHash))) throw spentLink();
}
