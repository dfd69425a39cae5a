import { once } from "node:events";
import {
  cpSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { forgetConnections } from "../apps/api/test/support/client";
import { expect, test } from "./support/fixtures";
import { capture } from "./support/inspect";
import {
  bedsideLink,
  button,
  expectTone,
  openWall,
  tiles,
} from "./support/ward-pages";

/** Stops the server. Gives a way to put a proxy's error in its place, and one to start it again. */
async function stopServer(ward) {
  const { port } = ward.server;
  await ward.server.close();
  forgetConnections();
  const proxy = createServer((_request, response) =>
    response.writeHead(502, { Connection: "close" }).end("Bad Gateway")
  );
  return {
    answerWith502: () => once(proxy.listen(port, "127.0.0.1"), "listening"),
    async end() {
      proxy.close().closeAllConnections();
      await ward.start(port);
    },
  };
}

const runningScript = (page) =>
  page.evaluate(`document.querySelector("script[src*='index-']").src`);

/** The worker holds a page that names the script now running. */
async function expectKept(page, scope = "/ward/") {
  const { pathname } = new URL(await runningScript(page));
  await expect
    .poll(() =>
      page.evaluate(
        `caches.match("${scope}").then((page) => page?.text() ?? "")`
      )
    )
    .toContain(pathname);
}

/** A copy of the build that a test may replace with a new release. */
function installation(webRoot: string) {
  const root = test.info().outputPath("dist");
  cpSync(webRoot, root, { recursive: true });
  function release(app: string) {
    const index = join(root, app, "index.html");
    const html = readFileSync(index, "utf8");
    const [script] = /(?<=src=")[^"]*index-[^"]*\.js/.exec(html)!;
    const renamed = script.replace(/\.js$/, "-new.js");
    renameSync(join(root, script), join(root, renamed));
    writeFileSync(index, html.replace(script, renamed));
    for (const file of [index, join(root, script)])
      for (const packed of [".br", ".gz"])
        rmSync(file + packed, { force: true });
  }
  return { server: { webRoot: root }, release };
}

const expectNewRelease = (page) =>
  expect(page.locator("script[src$='-new.js']")).toBeAttached();

test("reloaded with the server down or behind a proxy's 502, both pages say so and recover alone, and a press survives", async ({
  openWard,
  openPage,
}) => {
  const ward = await openWard({ ana: "1-4" }, { unconnected: true });
  const wall = await openWall(ward, openPage);
  const bedside = await openPage(ward, await bedsideLink(ward, "3"));
  const status = bedside.getByRole("status");
  await expect(status).toContainText("What do you need?");
  await expectKept(bedside);
  await expectKept(wall);
  // Only what the worker holds may be relied on.
  for (const page of [bedside, wall]) {
    const browser = await page.context().newCDPSession(page);
    await browser.send("Network.clearBrowserCache");
  }

  const outage = await stopServer(ward);
  await Promise.all([bedside.reload(), wall.reload()]);
  await expect(status).toContainText("out of order");
  await expect(wall.getByRole("alert")).toContainText("out of order");
  await wall.getByRole("alert").click();
  await expectTone(wall, "lost_link");
  await capture(bedside, "bedside-reloaded");
  await capture(wall, "wall-reloaded");
  await button(bedside, "Fall").click();

  await outage.answerWith502();
  await Promise.all([bedside.reload(), wall.reload()]);
  await expect(status).toContainText("Your call has not been sent");
  await expect(wall.getByRole("alert")).toContainText("out of order");

  await outage.end();
  await expect(status).toContainText("Your call was sent");
  await expect(tiles(wall)).toHaveText([/Emergency.*3.*Fall/]);
  expect(await ward.people.ana.list("/requests")).toMatchObject([
    { reasonIcon: "fall", pressCount: 1 },
  ]);
});

test("a new release reaches open pages when that costs nothing, and is then the copy that opens in an outage", async ({
  openWard,
  openPage,
  webRoot,
}) => {
  const { server, release } = installation(webRoot);
  const ward = await openWard({ ana: "1-4" }, { unconnected: true, server });
  const bedside = await openPage(ward, await bedsideLink(ward, "3"));
  const wall = await openWall(ward, openPage);
  const staff = await openPage(ward, "/app/");
  await expectKept(staff, "/app/");
  await button(bedside, "Pain").click();
  await expect(tiles(wall)).toHaveCount(1);
  await expect(bedside.getByRole("status")).toContainText("Your call was sent");
  const [call] = await ward.people.ana.list("/requests");

  const upgrade = await stopServer(ward);
  await expect(bedside.getByRole("status")).toContainText("Not connected");
  await expect(wall.getByRole("alert")).toContainText("Not live");
  release("ward");
  await upgrade.end();

  await expect(button(wall, "Tap to update")).toBeVisible();
  await capture(wall, "wall-outdated");
  await expect(bedside.getByRole("status")).toContainText("Your call was sent");
  expect(await runningScript(bedside)).not.toContain("-new");
  await button(wall, "Tap to update").click();
  await expectNewRelease(wall);
  await ward.people.ana.onCall(call, "accept");
  await ward.people.ana.onCall(call, "complete", { outcomeCode: "care_given" });
  await expectNewRelease(bedside);
  await expectKept(bedside);

  release("app");
  await staff.reload();
  await expectNewRelease(staff);
  await expectKept(staff, "/app/");

  const outage = await stopServer(ward);
  await bedside.reload();
  await expect(bedside.getByRole("status")).toContainText("out of order");
  await expectNewRelease(bedside);
  await outage.end();
});

test("on a plain-http address, the page opens from the browser's cache in an outage, and a new release still reaches it", async ({
  openWard,
  openPage,
  webRoot,
}) => {
  const { server, release } = installation(webRoot);
  const ward = await openWard({ ana: "1-4" }, { unconnected: true, server });
  const lan = `http://ward.test:${ward.server.port}`;
  let renewed;
  const bedside = await openPage(ward, lan + (await bedsideLink(ward, "3")), {
    prepare: async (page) => {
      renewed = page.waitForEvent("requestfinished", (request) =>
        request.url().endsWith("/ward/bedside")
      );
    },
  });
  const status = bedside.getByRole("status");
  expect(await bedside.evaluate("isSecureContext")).toBe(false);
  await renewed;
  async function reopen(path: string) {
    await bedside.goto("about:blank");
    await bedside.goto(lan + path);
  }

  const outage = await stopServer(ward);
  await reopen("/ward/bedside");
  await expect(status).toContainText("out of order");
  await outage.answerWith502();
  await reopen("/ward/");
  await expect(status).toContainText("out of order");

  release("ward");
  await outage.end();
  await expectNewRelease(bedside);
  await expect(status).toContainText("What do you need?");
});

test("a page whose script or pairing is cut off says that it is out of order, and tries again alone", async ({
  openWard,
  openPage,
}) => {
  const ward = await openWard();
  const once = { times: 1 };
  const bedside = await openPage(ward, await bedsideLink(ward, "3"), {
    serviceWorkers: "block",
    async prepare(page) {
      await page.route("**/index-*.js", (route) => route.abort(), once);
      await page.route("**/pair", (route) => route.abort(), once);
    },
  });
  const heading = bedside.getByRole("heading", { level: 1 });
  await expect(heading).toHaveText("This screen is out of order");
  await expect(heading).toHaveText("Not connected");
  await expect(heading).toHaveText("Room 3");
});
