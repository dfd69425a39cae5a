import { phrase } from "@nurse-call/models";
import { Hono } from "hono";
import { guardAudiences } from "../controllers/access";
import { openEndpoint } from "../controllers/endpoint";
import { answerWith, FAULTS } from "../controllers/errors";
import { bearerOf, type AppEnv, type Http } from "../controllers/http";
import { digest } from "../lib/secrets";
import { apiRoutes } from "../routes";
import { found, Refusal } from "../rules/refusal";
import type { Metrics } from "./metrics";
import { openApiDocument } from "./openapi";

export type HealthState = "ok" | keyof typeof FAULTS;

export interface Operations {
  checkHealth: () => Promise<HealthState>;
  metrics?: { token: string; figures: Metrics };
  /** The certificate that `--lan` asks phones to trust. */
  authority?: string;
}

/** A token and not the caller's address, since behind a proxy everyone comes from loopback. */
function monitorsWith(token: string | undefined) {
  const guard = (http: Http, next: () => Promise<void>) => {
    if (!token || digest(bearerOf(http) ?? "") !== digest(token))
      throw new Refusal(401, "not_signed_in", phrase("access.metrics_token"));
    return next();
  };
  guardAudiences.set(guard, "holders of the metrics token");
  return guard;
}

/** The routes for whoever runs the server. They belong to no site. */
export function operationRoutes({
  checkHealth,
  metrics,
  authority,
}: Operations): Hono<AppEnv> {
  let description: string | undefined;
  const routes = new Hono<AppEnv>();
  const health = openEndpoint(
    { summary: "200 only while the database and the timers work" },
    async ({ http }) => {
      const state = await checkHealth();
      return state === "ok"
        ? http.json({ status: state })
        : answerWith(http, FAULTS[state], 503);
    }
  );
  const figures = openEndpoint(
    { summary: "This node's metrics, for Prometheus" },
    async ({ http }) => {
      const { registry } = found(metrics, "address").figures;
      return http.body(await registry.metrics(), 200, {
        "Content-Type": registry.contentType,
      });
    }
  );
  const openApi = openEndpoint({ summary: "This description" }, ({ http }) => {
    description ??= JSON.stringify(
      openApiDocument([...apiRoutes.routes, ...routes.routes])
    );
    return http.body(description, 200, { "Content-Type": "application/json" });
  });
  const certificate = openEndpoint(
    { summary: "The certificate to trust, on a server run with --lan" },
    ({ http }) =>
      http.body(found(authority, "certificate"), 200, {
        "Content-Type": "application/x-x509-ca-cert",
      })
  );
  routes
    .get("/health", health)
    .get("/metrics", monitorsWith(metrics?.token), figures)
    .get("/openapi.json", openApi)
    .get("/certificate.crt", certificate);
  return routes;
}
