import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import {
  closeOpenWards,
  openWard,
  type Ward,
} from "../../apps/api/test/support/ward";
import { waitForSettledControls } from "./taps";

export { expect };

const SIZES = {
  narrow: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  desk: { width: 1366, height: 850 },
  wall: { width: 1920, height: 1080 },
};

interface PageOptions extends BrowserContextOptions {
  size?: keyof typeof SIZES;
  /** Runs before the page loads, to add routes or scripts. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface PersonOptions extends PageOptions {
  path?: string;
  /** Leaves the page untouched, so that the browser keeps it silent. */
  untouched?: boolean;
}

type OpenAs = (
  ward: Ward,
  name: string,
  options?: PersonOptions
) => Promise<Page>;

interface Fixtures {
  /** The real server and the built apps. Its clock keeps real time, and can be moved ahead. */
  openWard: typeof openWard;
  /** A browser of its own that nobody has signed in to. */
  openPage: (ward: Ward, path: string, options?: PageOptions) => Promise<Page>;
  /** Signed in, connected and able to sound. It replaces the person's simulated phone. */
  phoneOf: OpenAs;
  deskOf: OpenAs;
}

/** What the staff app keeps after signing in. It is the sign-in that started the person's shift. */
export async function storedSignIn(ward: Ward, person: Ward["admin"]) {
  const { token, signOutTicket } = person;
  const stored = {
    "nurse-call.secret.session": { token, signOutTicket },
    "nurse-call.app.member": await person.get("/auth/me"),
  };
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: ward.url, localStorage }] };
}

function socketReady(page: Page) {
  return new Promise<void>((resolve) => {
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => {
        if (JSON.parse(String(payload)).type === "ready") resolve();
      })
    );
  });
}

export const test = base.extend<Fixtures, { webRoot: string }>({
  // A copy, so that building during a run does not change the apps under it.
  webRoot: [
    async ({ browserName }, use, { project, workerIndex }) => {
      const copy = join(
        project.outputDir,
        `dist-${browserName}-${workerIndex}`
      );
      cpSync(join(import.meta.dirname, "../../dist"), copy, {
        recursive: true,
      });
      await use(copy);
      rmSync(copy, { recursive: true });
    },
    { scope: "worker" },
  ],

  openWard: async ({ webRoot }, use) => {
    await use((staff, options = {}) =>
      openWard(staff, {
        flowing: true,
        strict: false,
        ...options,
        server: { webRoot, ...options.server },
      })
    );
    await closeOpenWards();
  },

  // Naming openWard makes the browsers close before their servers.
  openPage: async ({ browser, openWard: _openWard }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(
      async (ward, path, { size = "phone", prepare, ...options } = {}) => {
        const context = await browser.newContext({
          baseURL: ward.url,
          viewport: SIZES[size],
          permissions: ["notifications", "microphone"],
          ...options,
        });
        contexts.push(context);
        await waitForSettledControls(context);
        context.on("weberror", (failure) =>
          pageErrors.push(failure.error().stack ?? failure.error().message)
        );
        context.on("console", (message) => {
          if (message.text().includes("Content Security Policy"))
            pageErrors.push(message.text());
        });
        const page = await context.newPage();
        await prepare?.(page);
        await page.goto(path);
        return page;
      }
    );
    const seen = [...pageErrors];
    await Promise.all(contexts.map((context) => context.close()));
    expect(seen, "errors thrown in a page").toEqual([]);
  },

  phoneOf: async ({ openPage }, use) => {
    await use(
      async (
        ward,
        name,
        { path = "/app/", untouched, prepare, ...options } = {}
      ) => {
        const person = name === "admin" ? ward.admin : ward.people[name];
        if (!person.token) await person.signIn();
        let ready: Promise<void> | undefined;
        const page = await openPage(ward, path, {
          storageState: await storedSignIn(ward, person),
          ...options,
          prepare: async (opening) => {
            ready = socketReady(opening);
            await prepare?.(opening);
          },
        });
        await ready;
        await person.phone.disconnect();
        // A key press counts as the first touch, and unlike a tap it cannot land on anything.
        if (!untouched) await page.keyboard.press("a");
        return page;
      }
    );
  },

  deskOf: async ({ phoneOf }, use) => {
    await use((ward, name, options) =>
      phoneOf(ward, name, { size: "desk", ...options })
    );
  },
});
