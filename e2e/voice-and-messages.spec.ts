import type { Page } from "@playwright/test";
import { addRole } from "../apps/api/test/support/voice";
import { energyHeardBy, watchCalls } from "./support/audio";
import { expect, test } from "./support/fixtures";
import { capture, expectAccessible } from "./support/inspect";

const AUDIBLE = 0.001;

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const field = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });
const callOn = (page: Page) => page.getByRole("dialog", { name: "Voice call" });

async function inspect(page: Page, name: string) {
  await capture(page, name);
  await expectAccessible(page);
}

test("check 1: room code with a letter", async ({ openWard, phoneOf }) => {
  const ward = await openWard({ ana: "off", ben: "off" });
  const ana = await phoneOf(ward, "ana");
  await button(ana, "Messages").click();
  await expect(ana.getByText("No messages yet")).toBeVisible();
  await button(ana, "New message").click();
  await ana.getByRole("checkbox", { name: /Ben/ }).click();
  await field(ana, "Message").fill("Please bring a hoist");
  await field(ana, "Room (optional)").fill("12b");
  await inspect(ana, "message-new");
  await button(ana, "Send").click();

  await expect(ana.getByTestId("message")).toContainText(
    "Room 12BPlease bring a hoist"
  );
  await expect(field(ana, "Message")).toHaveValue("");
  expect(await ward.people.ben.list("/threads")).toMatchObject([
    {
      unreadCount: 1,
      lastMessage: { roomCode: "12B", roomId: ward.rooms["12B"].id },
    },
  ]);
});

test("a thread shows text as text, keeps what failed to send, and edits for 2 minutes", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  const { ben } = ward.people;
  const send = (text) =>
    ben.post("/messages", { toUserIds: [ward.people.ana.id], text });
  for (let count = 1; count <= 51; count++) await send(`Note ${count}.`);
  const ana = await phoneOf(ward, "ana", { size: "narrow" });
  await send("<b>مرحبا</b> 你好");
  await expect(ana.locator("html")).toHaveAttribute("data-chimes", /message/);
  await button(ana, /^Messages.*52/).click();
  await expect(ana.getByText("52 unread")).toBeVisible();
  await inspect(ana, "threads");
  await button(ana, /^Ben/).click();
  const bubble = (hasText) => ana.getByTestId("message").filter({ hasText });
  await expect(bubble("<b>مرحبا</b> 你好")).toBeInViewport();
  await expect
    .poll(async () => (await ward.people.ana.get("/unread")).messages)
    .toBe(0);

  // The server takes the message, and its answer is lost.
  await ana.route(
    "**/messages",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 }
  );
  await field(ana, "Message").fill("Give 50 mg");
  await button(ana, "Send").click();
  await expect(ana.getByText("No connection to the server")).toBeVisible();
  await expect(field(ana, "Message")).toHaveValue("Give 50 mg");
  await capture(ana, "thread-failed");
  await button(ana, "Send").click();
  await expect(field(ana, "Message")).toHaveValue("");
  await expect(bubble("Give 50 mg")).toBeInViewport();
  expect((await ben.get("/unread")).messages).toBe(1);

  await button(ana, "Edit").click();
  await ana.getByRole("dialog").getByRole("textbox").fill("Give 5 mg");
  await button(ana, "Save").click();
  await expect(bubble("Give 5 mg")).toContainText("edited");
  await send("Done");
  await expect(bubble("Done")).toBeInViewport();
  await inspect(ana, "thread");

  await ward.clock.advance({ minutes: 2 });
  await ana.reload();
  await expect(bubble("Done")).toBeInViewport();
  await expect(button(ana, "Edit")).toBeHidden();
  await button(ana, "Show earlier messages").dispatchEvent("click");
  await expect(button(ana, "Show earlier messages")).toHaveCount(0);
});

test("check 8: role call to voicemail", async ({ openWard, phoneOf }) => {
  const ward = await openWard({ ana: "1-4", pia: "float" }, { flowing: false });
  await ward.clock.advance({ seconds: 1 });
  await ward.addPerson("pat", "float");
  await addRole(ward, "Pharmacist", ["pia", "pat"]);
  const pia = await phoneOf(ward, "pia");
  const ana = await phoneOf(ward, "ana", { path: "/app/contacts" });
  await ana.getByRole("tab", { name: "Roles" }).click();
  await expect(button(ana, /^Pharmacist/)).toContainText("Pia, Pat2 reachable");
  await capture(ana, "contacts-roles");
  await button(ana, /^Pharmacist/).click();

  await expect(callOn(ana)).toContainText("Ringing Pia");
  await expect(callOn(pia)).toContainText("For Pharmacist");
  await expect(button(ana, "Voicemail")).toBeHidden();
  const ringAFullTurn = async (name) => {
    await ward.clock.advance({ milliseconds: 19_999 });
    expect((await ward.people.ana.list("/calls"))[0].ringing.displayName).toBe(
      name
    );
    await ward.clock.advance({ milliseconds: 1 });
  };
  await ringAFullTurn("Pia");
  await expect(callOn(ana)).toContainText("Ringing Pat");
  await expect(button(ana, "Try next holder")).toBeVisible();
  await expect(callOn(pia)).toBeHidden();
  await capture(ana, "call-second-holder");
  await ringAFullTurn("Pat");
  await expect(callOn(ana)).toContainText("No answer.Voicemail goes to Pia.");
  await inspect(ana, "call-missed");

  await button(ana, "Voicemail").click();
  await button(ana, "Record").click();
  await expect(ana.getByRole("timer")).toHaveText(/0:(0[2-9]|[1-5]\d)/);
  await capture(ana, "voicemail-recording");
  await button(ana, "Stop").click();
  await ana.route("**/voicemail", (route) => route.abort(), { times: 1 });
  await button(ana, "Send").click();
  await expect(ana.getByText("No connection to the server")).toBeVisible();
  await inspect(ana, "voicemail-unsent");
  await button(ana, "Try again").click();
  await expect(ana.getByText("Voicemail sent to Pia")).toBeVisible();

  await button(pia, /^Voicemail.*1/).click();
  const clip = pia.getByTestId("voicemail");
  await expect(clip).toContainText(/^Ana.*New/);
  await inspect(pia, "voicemail-inbox");
  await button(pia, "Play").click();
  await expect(clip).toContainText("Played");
  expect(await ward.people.pat.list("/voicemail")).toEqual([]);
  await button(pia, "Call back").click();
  await expect(callOn(ana)).toContainText("PiaIncoming call");
});

test("two browsers hear each other, mute stops it, and alerts show over the call", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8", rae: "float" });
  const ben = await phoneOf(ward, "ben", {
    prepare: watchCalls,
    size: "narrow",
  });
  const ana = await phoneOf(ward, "ana", {
    prepare: watchCalls,
    path: "/app/contacts",
  });
  await expect(button(ana, /^Ben/)).toContainText("Rooms 5-8Reachable");
  await inspect(ana, "contacts");
  await ward.configure({ ringSec: 300 });
  await button(ana, /^Ben/).click();
  await expect(ben.locator("html")).toHaveAttribute("data-tone", "ring");
  await capture(ben, "call-incoming");
  await button(ben, "Answer").click();
  for (const page of [ana, ben])
    await expect(callOn(page)).toContainText("Connected");

  const hearing = async () =>
    (await Promise.all([ana, ben].map(energyHeardBy))).map(
      (energy) => energy > AUDIBLE
    );
  await expect.poll(hearing).toEqual([true, true]);
  await ana.getByRole("switch", { name: "Mute" }).click();
  await expect.poll(hearing).toEqual([true, false]);
  await inspect(ana, "call-muted");

  await ward.bedside("5").press("emergency");
  await button(ben, /^Accept/).click({ trial: true });
  await button(ben, "Duress").click({ trial: true });
  await capture(ben, "call-under-alert");
  await button(ana, "Hide").click();
  await expect(ana.getByText("Call with Ben")).toBeVisible();
  await capture(ana, "call-hidden");
  await button(ana, "Show").click();
  await ward.people.rae.post("/duress");
  await button(ana, "Can't respond").click();
  await button(ana, "Hang up").click();
  await expect(callOn(ben)).toBeHidden();

  await ana.goto("/app/calls");
  await expect(button(ana, /^Ben/)).toContainText(/Outgoing.*0:\d\d/);
  await inspect(ana, "calls");
});

test("with the microphone denied, calls are disabled and a link leads to the remedy", async ({
  openWard,
  phoneOf,
}) => {
  const ward = await openWard({ ana: "1-4", ben: "5-8" });
  const ana = await phoneOf(ward, "ana", {
    permissions: ["notifications"],
    path: "/app/contacts",
  });
  await expect(ana.getByText("The microphone is off")).toBeVisible();
  await expect(button(ana, /^Ben/)).toBeDisabled();
  await capture(ana, "microphone-off");
  await button(ana, "Open settings").click();
  await ana.context().grantPermissions(["microphone"]);
  await button(ana, "Check again").click();
  await button(ana, "Back").click();
  await expect(button(ana, /^Ben/)).toBeEnabled();
});
