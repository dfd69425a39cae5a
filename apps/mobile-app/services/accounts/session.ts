import {
  membershipSchema,
  type Login,
  type Membership,
  type SignedIn,
} from "@nurse-call/models";
import { z } from "zod";
import { stopAll, type Stop } from "@/lib/stop";
import { secrets } from "@/lib/storage/disk";
import { stored } from "@/lib/storage/stored";
import { api, onTokenRefused, unwrap } from "@/services/api/api";
import { wipeSavedCache } from "@/services/api/saved-cache";
import {
  laneToKeep,
  savedLaneOf,
  unsentDuress,
} from "@/services/duress/duress-lane.store";
import {
  isSummoning,
  savedQueueOf,
  toPost,
} from "@/services/queue/queue.store";
import { onFrame, onStale } from "@/services/socket/socket";
import { clearToasts } from "@/lib/toast";
import { sealSignOut, sendSealedSignOuts } from "./sealed-sign-out";
import { useSession } from "./session.store";
import { unsentActionsOf, unsentHelp, type UnsentChoice } from "./unsent-help";

const CREDENTIALS_KEY = "session";
const KEYCHAIN_RETRY_MS = 1_000;

const credentialsSchema = z.object({
  token: z.string(),
  signOutTicket: z.string(),
});
/** Its presence is what makes the device signed in: a keychain outlives a reinstall. */
const savedMember = stored("member", membershipSchema);

type SessionWork = (member: Membership) => Stop;
const work: SessionWork[] = [];
let running: { signedIn: SignedIn; stops: Stop[] } | null = null;

/** Starts `start` with each sign-in, restored ones too, and stops it when that sign-in ends. */
export function duringSession(start: SessionWork): void {
  work.push(start);
  running?.stops.push(start(running.signedIn));
}

function run(signedIn: SignedIn): void {
  const { user, site, token } = signedIn;
  useSession.setState({
    status: "signedIn",
    user,
    site,
    token,
    expired: false,
    unsentRaises: 0,
    hasUnsentDuress: false,
  });
  running = { signedIn, stops: work.map((start) => start({ user, site })) };
}

function halt(expired = false): void {
  const unsent = expired ? unsentHelp() : null;
  const stops = running?.stops ?? [];
  running = null;
  useSession.setState({
    status: "signedOut",
    user: null,
    site: null,
    token: null,
    expired,
    unsentRaises: unsent?.raises.length ?? 0,
    hasUnsentDuress: unsent?.hasDuress ?? false,
  });
  stopAll(...stops.reverse())();
  clearToasts();
}

function forget(userId: string): void {
  savedMember.write(null);
  savedLaneOf(userId).write(null);
  wipeSavedCache();
  try {
    secrets.remove(CREDENTIALS_KEY);
  } catch (error) {
    console.warn("Could not clear the keychain", error);
  }
}

/** Needs no network. What was not sent goes with the sign-out, whenever that gets through. */
export function logOut(help: UnsentChoice = "sendLater"): void {
  if (!running) return;
  const { user, signOutTicket } = running.signedIn;
  const queue = savedQueueOf(user.id);
  const queued = unsentActionsOf(user.id);
  const sendsHelp = help === "sendLater";
  const kept = queued.filter((action) => sendsHelp || !isSummoning(action));
  const actions = [...(sendsHelp ? unsentDuress() : []), ...kept.map(toPost)];
  halt();
  // Makes room on a full disk.
  wipeSavedCache();
  // What could not be sealed waits for this user's next sign-in, but never what she discarded.
  const left = sealSignOut(signOutTicket, actions) ? [] : kept;
  if (left.length < queued.length) queue.write(left.length > 0 ? left : null);
  forget(user.id);
  sendSealedSignOuts();
}

/** The queue waits for this user's next sign-in. So does duress, which the ticket also carries at once. */
function expire(): void {
  if (!running) return;
  const { user, signOutTicket } = running.signedIn;
  const duress = unsentDuress();
  const kept = laneToKeep();
  halt(true);
  if (duress.length > 0) sealSignOut(signOutTicket, duress);
  forget(user.id);
  if (kept) savedLaneOf(user.id).write(kept);
  sendSealedSignOuts();
}

export function beginSession({
  token,
  signOutTicket,
  user,
  site,
}: SignedIn): void {
  // The server has just answered, so whatever the last person left unsent goes out now.
  logOut();
  wipeSavedCache();
  secrets.write(CREDENTIALS_KEY, JSON.stringify({ token, signOutTicket }));
  savedMember.write({ user, site });
  run({ token, signOutTicket, user, site });
}

export async function signIn(login: Login): Promise<void> {
  sendSealedSignOuts();
  beginSession(await unwrap(api.auth.login.$post({ json: login })));
}

/** Brings this process into line with the disk: at start-up, and when another tab signs in or out. */
function restore(): void {
  const member = savedMember.read();
  let text: string | null;
  try {
    text = member && secrets.read(CREDENTIALS_KEY);
  } catch {
    // A keychain that cannot be read yet does not mean signed out.
    setTimeout(restore, KEYCHAIN_RETRY_MS);
    return;
  }
  const credentials = credentialsSchema.safeParse(
    JSON.parse(text ?? "null")
  ).data;
  if (running && running.signedIn.token === credentials?.token) return;
  halt();
  if (member && credentials) run({ ...member, ...credentials });
  else wipeSavedCache();
}

async function refreshMember(): Promise<void> {
  const asking = running;
  if (!asking) return;
  // The next `ready` asks again.
  const member = await unwrap(api.auth.me.$get()).catch(() => null);
  if (!member || asking !== running) return;
  const { user, site } = useSession.getState();
  if (JSON.stringify({ user, site }) === JSON.stringify(member)) return;
  savedMember.write(member);
  useSession.setState(member);
}

export function restoreSession(): void {
  onTokenRefused(expire);
  onFrame("ready", () => void refreshMember());
  onStale((topic) => topic === "directory", refreshMember);
  savedMember.watch(restore);
  restore();
  sendSealedSignOuts();
}
