import { serveStatic } from "@hono/node-server/serve-static";
import { Hono, type Context } from "hono";
import { join } from "node:path";
import type { AppEnv } from "../controllers/http";

const HASHED_FILE = /\/(_expo|assets)\//;

function cachingOf({ req, res }: Context): string {
  if (!res.ok) return "no-cache";
  if (HASHED_FILE.test(req.path)) return "public, max-age=31536000, immutable";
  // Browsers send Sec-Fetch-Mode only to addresses where they also run a service worker.
  // Anywhere else, their own cache is all that can open a ward page in an outage.
  // The page renews that copy, and so finds a new release.
  const hasNoWorker = req.header("Sec-Fetch-Mode") === undefined;
  return hasNoWorker && req.path.startsWith("/ward/")
    ? "private, max-age=604800"
    : "no-cache";
}

/** The staff app and the ward pages, from the build's folder. */
export function webApps(webRoot: string): Hono<AppEnv> {
  const app = new Hono<AppEnv>().get("/", (http) => http.redirect("/app/"));
  for (const name of ["app", "ward"]) {
    const page = serveStatic({
      path: join(webRoot, name, "index.html"),
      precompressed: true,
    });
    app
      .get(`/${name}`, (http) => http.redirect(`/${name}/`))
      .get(`/${name}/*`, async (http, next) => {
        await next();
        http.header("Cache-Control", cachingOf(http));
      })
      .get(`/${name}/*`, serveStatic({ root: webRoot, precompressed: true }))
      // The apps route their own paths. A missing script must stay a 404.
      .get(`/${name}/*`, (http, next) =>
        HASHED_FILE.test(http.req.path) ? next() : page(http, next)
      );
  }
  return app;
}
