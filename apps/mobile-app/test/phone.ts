// Runs the app's real services on a stand-in phone, with a fake clock and a scripted network.
// The script holds none of the server's rules: a test says what each request is answered with.
import type { EmitterLink } from "@nurse-call/api-client";
import type { Alert } from "@nurse-call/models";
import { device, resetDevice } from "./device";
import { signedInAs, START } from "./records";

jest.mock("@/services/socket/link", () => ({
  link: require("@nurse-call/api-client").createEmitterLink(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.0.0", extra: { serverUrl: "https://ward.test" } },
}));

jest.mock("expo-document-picker", () => ({}));
jest.mock("expo-sharing", () => ({}));

// These hold no state, and loading them again for every restart would take most of the time.
for (const name of [
  "zod",
  "@nurse-call/models",
  "@nurse-call/api-client",
  "date-fns/format",
  "react",
  "react-hook-form",
  "react-i18next",
]) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

interface Sent {
  origin: string;
  /** "POST /requests" */
  route: string;
  key: string | null;
  token: string | null;
  body: Record<string, unknown>;
}
type Answer = (request: Sent) => unknown;

export const hang = () => new Promise<never>(() => undefined);

export function refusal(status: number, code: string, more = {}) {
  return {
    status,
    ok: false,
    json: async () => ({
      error: { code, message: `Refused: ${code}.`, ...more },
    }),
  };
}

export const network = {
  reachable: true,
  answers: new Map<string, Answer>(),
  /** What got through to the server. */
  sent: [] as Sent[],
  answer: (route: string, answer: Answer) => network.answers.set(route, answer),
  to: (route: string) =>
    network.sent.filter((request) => request.route === route),
  posts: () =>
    network.sent
      .map(({ route }) => route)
      .filter((route) => route.startsWith("POST")),
};

async function scriptedFetch(url: string, init: RequestInit) {
  if (!network.reachable) throw new TypeError("Network request failed");
  const { origin, pathname } = new URL(url);
  const headers = new Headers(init.headers);
  const request = {
    origin,
    route: `${init.method ?? "GET"} ${pathname}`,
    key: headers.get("Idempotency-Key"),
    token: headers.get("Authorization"),
    body: JSON.parse(String(init.body ?? "{}")),
  };
  network.sent.push(request);
  const timedOut = new Promise((_resolve, reject) =>
    init.signal?.addEventListener("abort", reject)
  );
  const answer = await Promise.race([
    (network.answers.get(request.route) ?? hang)(request),
    timedOut,
  ]);
  if (answer instanceof Object && "ok" in answer) return answer;
  return {
    status: answer === null ? 204 : 200,
    ok: true,
    json: async () => answer,
  };
}

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** Starts the app as a new process would: nothing survives but the device. */
export async function launch() {
  await pass(0);
  jest.clearAllTimers();
  jest.resetModules();
  device.looping.clear();
  const { AppState } = require("react-native");
  AppState.currentState = "active";
  const viewListeners = new Set<(state: string) => void>();
  AppState.addEventListener = (
    _event: string,
    listener: (state: string) => void
  ) => {
    viewListeners.add(listener);
    return { remove: () => viewListeners.delete(listener) };
  };
  require("@/lib/i18n/i18n");
  const { startServices } = require("@/services/start");
  // After the imports, since loading Expo installs its own.
  Object.defineProperty(globalThis, "fetch", {
    value: scriptedFetch,
    configurable: true,
  });
  startServices();
  await pass(0);

  const link: EmitterLink = require("@/services/socket/link").link;
  const { useToasts } = require("@/lib/toast");
  return {
    link,
    ...(require("@/services/accounts/session") as typeof import("@/services/accounts/session")),
    ...(require("@/services/accounts/session.store") as typeof import("@/services/accounts/session.store")),
    ...(require("@/services/api/query-client") as typeof import("@/services/api/query-client")),
    ...(require("@/services/nurse-call/nurse-call-cache") as typeof import("@/services/nurse-call/nurse-call-cache")),
    ...(require("@/services/queue/queue") as typeof import("@/services/queue/queue")),
    ...(require("@/services/duress/duress-lane") as typeof import("@/services/duress/duress-lane")),
    ...(require("@/services/alerting/alerts.store") as typeof import("@/services/alerting/alerts.store")),
    lane: () =>
      require("@/services/duress/duress-lane.store").useDuressLane.getState(),
    queued: () =>
      require("@/services/queue/queue.store")
        .useQueue.getState()
        .actions.map(({ kind }: { kind: string }) => kind),
    toasts: () =>
      useToasts
        .getState()
        .toasts.map(({ message }: { message: string }) => message),
    acks: () =>
      link.sent.flatMap((frame) =>
        frame.type === "ack" ? [frame.alertId] : []
      ),
    async connect(...waiting: Alert[]) {
      network.reachable = true;
      link.emit({
        type: "ready",
        runId: "first",
        takingCalls: true,
        serverTime: new Date().toISOString(),
      });
      for (const alert of waiting) link.emit(alert);
      await pass(0);
    },
    async disconnect() {
      network.reachable = false;
      link.setStatus("down");
      await pass(0);
    },
    async receive(...frames: Parameters<EmitterLink["emit"]>[0][]) {
      for (const frame of frames) link.emit(frame);
      await pass(0);
    },
    async goTo(state: "active" | "background") {
      AppState.currentState = state;
      for (const listener of [...viewListeners]) listener(state);
      await pass(0);
    },
  };
}

export async function signedInPhone({ shiftHours = 0 } = {}) {
  const shift = {
    active: true,
    startsAt: new Date(START).toISOString(),
    endsAt: new Date(START + shiftHours * 3_600_000).toISOString(),
  };
  network.answer("GET /shift-assignments", () => ({
    items: shiftHours > 0 ? [shift] : [],
  }));
  const phone = await launch();
  phone.beginSession(signedInAs("ana"));
  await phone.connect();
  return phone;
}

/** Everything on the phone's disk and in its keychain, as text. */
export function everythingStored(): string {
  return JSON.stringify([...device.files, ...device.keychain]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  resetDevice();
  Object.assign(network, { reachable: true, answers: new Map(), sent: [] });
  network.answer("GET /duress", () => ({ items: [] }));
  network.answer("POST /auth/logout", () => null);
  // Node's own runs on the real clock.
  AbortSignal.timeout = (ms) => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), ms);
    return controller.signal;
  };
});

afterEach(() => jest.clearAllTimers());
