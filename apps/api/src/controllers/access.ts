import { isLeadOrAdmin } from "@nurse-call/models";
import type { MiddlewareHandler } from "hono";
import { forbidden, notSignedIn } from "../rules/refusal";
import type { Caller } from "../services/engine/context";
import { identify } from "../services/accounts/session.service";
import { bearerOf, type AppEnv } from "./http";

const AUDIENCES = {
  members: "signed-in staff",
  leads: "leads and administrators",
  admins: "administrators",
  call_points: "call points",
  displays: "wall boards",
};

/** Who each guard lets in, in words, for the API's description. */
export const guardAudiences = new WeakMap<object, string>();

function guard(
  only: keyof typeof AUDIENCES,
  isAllowed: (caller: Caller) => boolean
): MiddlewareHandler<AppEnv> {
  const middleware: MiddlewareHandler<AppEnv> = async (http, next) => {
    const secret = bearerOf(http);
    const caller =
      secret === undefined ? null : await identify(http.env.engine, secret);
    if (!caller) throw notSignedIn();
    if (!isAllowed(caller)) throw forbidden(`access.${only}`);
    http.set("caller", caller);
    await next();
  };
  guardAudiences.set(middleware, AUDIENCES[only]);
  return middleware;
}

export const members = guard("members", (caller) => caller.kind === "member");
export const leads = guard(
  "leads",
  (caller) => caller.kind === "member" && isLeadOrAdmin(caller)
);
export const admins = guard(
  "admins",
  (caller) => caller.kind === "member" && caller.isAdmin
);
export const callPoints = guard(
  "call_points",
  (caller) => caller.kind === "call_point"
);
export const displays = guard(
  "displays",
  (caller) => caller.kind === "display"
);
