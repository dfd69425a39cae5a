import type { MiddlewareHandler } from "hono";
import { forbidden, notSignedIn } from "../rules/refusal";
import { isSupervisor, type Caller } from "../services/engine/context";
import { identify } from "../services/accounts/session.service";
import { bearerOf, type AppEnv } from "./http";

/** Who each guard lets in, in words, for the API's description. */
export const guardAudiences = new WeakMap<object, string>();

function guard(
  audience: string,
  isAllowed: (caller: Caller) => boolean
): MiddlewareHandler<AppEnv> {
  const middleware: MiddlewareHandler<AppEnv> = async (http, next) => {
    const secret = bearerOf(http);
    const caller =
      secret === undefined ? null : await identify(http.env.engine, secret);
    if (!caller) throw notSignedIn();
    if (!isAllowed(caller)) throw forbidden(`Only ${audience} can do that.`);
    http.set("caller", caller);
    await next();
  };
  guardAudiences.set(middleware, audience);
  return middleware;
}

export const members = guard(
  "signed-in staff",
  (caller) => caller.kind === "member"
);
export const leads = guard(
  "leads and administrators",
  (caller) => caller.kind === "member" && isSupervisor(caller)
);
export const admins = guard(
  "administrators",
  (caller) => caller.kind === "member" && caller.isAdmin
);
export const callPoints = guard(
  "call points",
  (caller) => caller.kind === "call_point"
);
export const displays = guard(
  "wall boards",
  (caller) => caller.kind === "display"
);
