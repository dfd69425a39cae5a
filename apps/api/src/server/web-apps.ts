import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { join } from "node:path";
import type { AppEnv } from "../controllers/http";

const HASHED_FILE = /\/(_expo|assets)\//;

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
        const isImmutable = http.res.ok && HASHED_FILE.test(http.req.path);
        http.header(
          "Cache-Control",
          isImmutable ? "public, max-age=31536000, immutable" : "no-cache"
        );
      })
      .get(`/${name}/*`, serveStatic({ root: webRoot, precompressed: true }))
      // The apps route their own paths. A missing script must stay a 404.
      .get(`/${name}/*`, (http, next) =>
        HASHED_FILE.test(http.req.path) ? next() : page(http, next)
      );
  }
  return app;
}
