import { createLiveLink } from "../src";

const READY = { type: "ready", serverTime: "2027-01-06T08:00:00.000Z" };

let sockets: FakeSocket[];
let knocks: number[];
let server: "up" | "refusing" | "silent";

class FakeSocket extends EventTarget {
  readyState = 0;
  sent = [];
  constructor(readonly url: string) {
    super();
    sockets.push(this);
  }
  send(text: string) {
    this.sent.push(JSON.parse(text));
  }
  close() {
    this.readyState = 3;
  }
  accept() {
    this.readyState = 1;
    this.dispatchEvent(new Event("open"));
    this.deliver(READY);
  }
  deliver(frame: unknown) {
    this.dispatchEvent(
      new MessageEvent("message", { data: JSON.stringify(frame) })
    );
  }
  end(code: number) {
    this.readyState = 3;
    this.dispatchEvent(Object.assign(new Event("close"), { code }));
  }
}

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

async function connectedLink() {
  const link = createLiveLink({ getBaseUrl: () => "https://ward.test" });
  const statuses: string[] = [];
  link.onStatus((status) => statuses.push(status));
  link.open("secret");
  await pass(1);
  sockets[0].accept();
  return { link, statuses };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(READY.serverTime) - 60_001 });
  [sockets, knocks, server] = [[], [], "up"];
  Object.assign(globalThis, {
    WebSocket: FakeSocket,
    fetch: () => {
      knocks.push(Date.now());
      if (server === "silent") return new Promise(() => undefined);
      return server === "up"
        ? Promise.resolve()
        : Promise.reject(new TypeError("Refused"));
    },
  });
});

afterEach(() => jest.clearAllTimers());

test("it says hello with the token out of the address, answers pings and learns the server's time", async () => {
  const { link, statuses } = await connectedLink();
  expect(link.clockOffset()).toBe(60_000);
  sockets[0].deliver({ ...READY, type: "ping" });
  sockets[0].deliver({ type: "from.a.newer.server" });
  expect(sockets[0].url).toBe("wss://ward.test/ws");
  expect(sockets[0].sent).toEqual([
    { type: "hello", token: "secret" },
    { type: "pong" },
  ]);
  expect(statuses).toEqual(["up"]);
});

test("30 s of silence gives the link up, and a frame sent meanwhile is not kept", async () => {
  const { link, statuses } = await connectedLink();
  await pass(29_999);
  expect(statuses).toEqual(["up"]);
  await pass(1);
  expect(statuses).toEqual(["up", "down"]);
  expect(link.send({ type: "leaving" })).toBe(false);

  await pass(10);
  sockets[1].accept();
  expect(sockets[1].sent).toEqual([{ type: "hello", token: "secret" }]);
  expect(statuses).toEqual(["up", "down", "up"]);
});

test.each(["refusing", "silent"] as const)(
  "after five minutes of a %s server it is back within 1.2 s, on one socket",
  async (fault) => {
    await connectedLink();
    server = fault;
    sockets[0].end(1006);
    await pass(300_000);
    expect(sockets).toHaveLength(1);
    server = "up";
    await pass(1_201);
    expect(sockets).toHaveLength(2);
  }
);

test("retries are jittered", async () => {
  await connectedLink();
  server = "refusing";
  sockets[0].end(1006);
  await pass(60_000);
  const gaps = knocks.slice(10).map((at, index) => at - knocks[index + 9]);
  expect(new Set(gaps).size).toBeGreaterThan(10);
});

test("4401 stops it, and so does close", async () => {
  const { link, statuses } = await connectedLink();
  sockets[0].end(4401);
  await pass(60_000);
  expect([statuses, sockets.length]).toEqual([["up", "refused"], 1]);

  link.open("another");
  link.close();
  await pass(60_000);
  expect([statuses, sockets.length]).toEqual([["up", "refused"], 1]);
});
