import { device } from "@/test/device";
import {
  everythingStored,
  launch,
  network,
  pass,
  refusal,
  signedInPhone,
} from "@/test/phone";
import { aNurseCall, anAlert, signedInAs } from "@/test/records";

const LOG_OUT = "POST /auth/logout";

test("a cold start with no link is signed in and shows the last known calls", async () => {
  const before = await signedInPhone();
  before.queryClient.setQueryData(["requests", "mine"], [aNurseCall("a")]);
  await pass(1_000);
  await before.disconnect();

  const phone = await launch();
  expect(phone.useSession.getState()).toMatchObject({
    status: "signedIn",
    user: { id: "ana" },
  });
  expect(phone.findCachedNurseCall("a")).toEqual(aNurseCall("a"));
  expect(JSON.stringify([...device.files])).not.toContain("token-of-ana");
});

test("a keychain that cannot be read yet is not taken for signed out", async () => {
  await signedInPhone();
  device.keychainLocked = true;
  const phone = await launch();
  await pass(5_000);
  expect(phone.useSession.getState().status).toBe("restoring");
  device.keychainLocked = false;
  await pass(1_000);
  expect(phone.useSession.getState().status).toBe("signedIn");
});

test("Log out offline is instant, leaves nothing readable, and gets through after restarts with every action", async () => {
  const before = await signedInPhone();
  before.queryClient.setQueryData(["requests", "mine"], [aNurseCall("a")]);
  await before.receive(anAlert("alert", { request: aNurseCall("b") }));
  await before.disconnect();
  await before.queueAccept("a");
  await before.queueRaise({
    roomCode: "4",
    priority: "urgent",
    reasonIcon: "fall",
    note: "Mr Adeyemi is on the floor",
  });
  before.sendDuress();
  await pass(1_000);

  before.logOut();
  expect(before.useSession.getState().status).toBe("signedOut");
  expect(before.queryClient.getQueryCache().getAll()).toEqual([]);
  expect([...device.looping]).toEqual([]);
  await pass(10_000);
  expect(everythingStored()).not.toMatch(
    /Okafor|Adeyemi|Brigid|token-of|requests|"ana"/
  );

  await launch();
  await launch();
  network.reachable = true;
  await pass(3_000);
  expect(network.posts()).toEqual([LOG_OUT]);
  expect(network.to(LOG_OUT)[0].body).toMatchObject({
    signOutTicket: "ticket-of-ana",
    actions: [
      { path: "/duress" },
      { path: "/requests/a/accept" },
      { path: "/requests", body: { note: "Mr Adeyemi is on the floor" } },
    ],
  });
  expect(everythingStored()).toBe("[]");
});

test("Log out removes exports, picked files, and a recording that an earlier process left", async () => {
  const phone = await signedInPhone();
  device.files.set("cache/outbox/report.csv", "Mr Adeyemi");
  device.files.set("cache/DocumentPicker/staff.csv", "Brigid");
  device.files.set("cache/Audio/recording.m4a", "a voicemail");
  phone.logOut();
  await pass(0);
  expect(everythingStored()).toBe("[]");
});

test("a used join link does not sign out whoever is signed in", async () => {
  const phone = await signedInPhone();
  network.answer("POST /auth/join", () => refusal(401, "link_spent"));
  await expect(
    require("@/services/api/api").api.auth.join.$post({ json: {} })
  ).rejects.toMatchObject({ code: "link_spent" });
  expect(phone.useSession.getState().status).toBe("signedIn");
});

test("a sign-out that is still owed never goes under the next user's token", async () => {
  const phone = await signedInPhone();
  network.answer(LOG_OUT, () => refusal(503, "unavailable"));
  phone.logOut();
  phone.beginSession(signedInAs("ben"));
  await pass(3_000);
  network.answer(LOG_OUT, () => null);
  await pass(30_000);
  expect(network.to(LOG_OUT).map(({ token }) => token)).toEqual([
    null,
    null,
    null,
  ]);
  expect(phone.useSession.getState().user?.id).toBe("ben");
});

test("a late 401 for the last user's request does not sign the next one out", async () => {
  const phone = await signedInPhone();
  network.answer(
    "POST /requests/a/accept",
    () =>
      new Promise((resolve) =>
        setTimeout(resolve, 500, refusal(401, "unauthorised"))
      )
  );
  void phone.queueAccept("a");
  await pass(0);
  phone.logOut();
  phone.beginSession(signedInAs("ben"));
  await pass(1_000);
  expect(phone.useSession.getState().user?.id).toBe("ben");
  expect(phone.toasts()).toEqual([]);
});

test.each([
  ["signedIn", () => signedInAs("ana")],
  ["signedOut", () => refusal(401, "unauthorised")],
])(
  "a refused socket leaves the phone %s, as HTTP confirms",
  async (status, answer) => {
    const phone = await signedInPhone();
    network.answer("GET /auth/me", answer);
    phone.link.setStatus("refused");
    await pass(0);
    expect(phone.useSession.getState().status).toBe(status);
  }
);

describe("another server", () => {
  test.each([
    ["https://ward.test:8443/app/", "https://ward.test:8443"],
    [" nursecall.example.org ", "https://nursecall.example.org"],
    ["http://10.0.0.5:8080", "http://10.0.0.5:8080"],
    ["https://ward.test@elsewhere.test", null],
    ["file:///etc/hosts", null],
    ["", null],
  ])("%j is read as %j", async (address, origin) => {
    await launch();
    expect(require("./server-link").originOf(address)).toBe(origin);
  });

  test("is taken only if it answers, and sees neither the token nor the ticket", async () => {
    const phone = await signedInPhone();
    const { switchServer } = require("./server-link");
    network.answer("GET /auth/welcome", () => ({ hello: "a printer" }));
    await expect(switchServer("https://other.test")).rejects.toThrow();
    expect(phone.useSession.getState().status).toBe("signedIn");

    network.answer("GET /auth/welcome", () => ({
      needsSetup: false,
      demoAccounts: [],
    }));
    await switchServer("https://other.test");
    await pass(0);
    expect(phone.useSession.getState().status).toBe("signedOut");
    expect(network.to(LOG_OUT).map(({ origin }) => origin)).toEqual([
      "https://ward.test",
    ]);
    expect(network.to("GET /auth/welcome").map(({ token }) => token)).toEqual([
      null,
      null,
    ]);
    await launch();
    expect(require("@/services/api/server-address").serverUrl()).toBe(
      "https://other.test"
    );
  });
});
