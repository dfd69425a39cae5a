import { Hono, type MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import { answerError, answerUnknownPath } from "../controllers/errors";
import type { AppEnv } from "../controllers/http";
import { apiRoutes } from "../routes";
import { operationRoutes, type Operations } from "./operations";
import { securityHeaders } from "./security-headers";
import { webApps } from "./web-apps";

const logRequest: MiddlewareHandler<AppEnv> = async (http, next) => {
  const began = performance.now();
  await next();
  const { engine, addressOf, incoming } = http.env;
  const { status } = http.res;
  const level = status === 429 ? "warn" : "debug";
  if (!engine.log.isLevelEnabled(level)) return;
  engine.log[level](
    {
      method: http.req.method,
      route: routePath(http),
      status,
      ms: Math.round(performance.now() - began),
      address: addressOf(incoming),
    },
    "A request was answered"
  );
};

interface AppParts extends Operations {
  webRoot?: string;
  insistsOnTls: boolean;
}

/** Everything that the server answers over HTTP. */
export function createApp(parts: AppParts): Hono<AppEnv> {
  const app = new Hono<AppEnv>()
    .use(logRequest, ...securityHeaders(parts.insistsOnTls))
    .route("/", apiRoutes)
    .route("/", operationRoutes(parts))
    .onError(answerError)
    .notFound(answerUnknownPath);
  if (parts.webRoot) app.route("/", webApps(parts.webRoot));
  return app;
}
