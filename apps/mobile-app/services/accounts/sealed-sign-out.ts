import { gcmsiv } from "@noble/ciphers/aes";
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  utf8ToBytes,
} from "@noble/ciphers/utils";
import { sha256 } from "@noble/hashes/sha2";
import {
  createApiClient,
  isTransient,
  newIdempotencyKey,
} from "@nurse-call/api-client";
import { queuedActionSchema, type QueuedAction } from "@nurse-call/models";
import { z } from "zod";
import { secrets } from "@/lib/storage/disk";
import { stored } from "@/lib/storage/stored";
import { serverUrl } from "@/services/api/server-address";

const RETRY_EVERY_MS = 3_000;

/** The ticket itself is in the keychain, under the item's id. */
const itemSchema = z.object({
  id: z.string(),
  server: z.string(),
  sealed: z.string(),
});
type Item = z.output<typeof itemSchema>;

const items = stored("sign-out", z.array(itemSchema));
const sending = new Set<string>();
let retry: ReturnType<typeof setTimeout> | undefined;

/** Keyed by the ticket, which is random and used once. GCM-SIV is safe with a fixed nonce. */
function cipherOf(ticket: string) {
  return gcmsiv(sha256(utf8ToBytes(ticket)), new Uint8Array(12));
}

function unseal({ sealed }: Item, ticket: string): QueuedAction[] {
  const text = bytesToUtf8(cipherOf(ticket).decrypt(hexToBytes(sealed)));
  return z.array(queuedActionSchema).parse(JSON.parse(text));
}

/** True once there is nothing more to try. */
async function signOutAt(
  server: string,
  signOutTicket: string,
  actions: QueuedAction[]
): Promise<boolean> {
  // With no bearer: by now that may be the next user's.
  const { api } = createApiClient({
    getBaseUrl: () => server,
    getToken: () => null,
  });
  try {
    const { status } = await api.auth.logout.$post({
      json: { signOutTicket, actions },
    });
    return status === 204;
  } catch (error) {
    return !isTransient(error);
  }
}

async function deliver(item: Item): Promise<void> {
  if (sending.has(item.id)) return;
  sending.add(item.id);
  try {
    const ticket = secrets.read(item.id);
    if (ticket && !(await signOutAt(item.server, ticket, unseal(item, ticket))))
      return;
    const left = items.read()?.filter(({ id }) => id !== item.id) ?? [];
    items.write(left.length > 0 ? left : null);
    secrets.remove(item.id);
  } catch (error) {
    console.warn("Could not open a sealed sign-out", error);
  } finally {
    sending.delete(item.id);
  }
}

/** Tries each sign-out that the server has not confirmed, now and until it has. */
export function sendSealedSignOuts(): void {
  clearTimeout(retry);
  const unsent = items.read() ?? [];
  if (unsent.length === 0) return;
  retry = setTimeout(sendSealedSignOuts, RETRY_EVERY_MS);
  for (const item of unsent) void deliver(item);
}

/** False if the disk would not take it, in which case it is tried once from memory. */
export function sealSignOut(ticket: string, actions: QueuedAction[]): boolean {
  const item = {
    id: `ticket.${newIdempotencyKey()}`,
    server: serverUrl(),
    sealed: bytesToHex(
      cipherOf(ticket).encrypt(utf8ToBytes(JSON.stringify(actions)))
    ),
  };
  try {
    secrets.write(item.id, ticket);
    if (items.write([...(items.read() ?? []), item])) return true;
  } catch (error) {
    console.warn("Could not save the sign-out", error);
  }
  void signOutAt(item.server, ticket, actions);
  return false;
}
