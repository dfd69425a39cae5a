import { inEnglish, phrase } from "@nurse-call/models";
import { routePath } from "hono/route";
import {
  isOutOfSpace,
  isUnavailable,
  isUniqueViolation,
} from "../lib/store-faults";
import { conflict, notFound, Refusal } from "../rules/refusal";
import type { Http } from "./http";

/** All are 5xx, which tells a phone to keep its action and send it again. */
export const FAULTS = {
  full: { status: 507, code: "storage_full" },
  unavailable: { status: 503, code: "database_unavailable" },
  timers: { status: 503, code: "timers_failing" },
  unknown: { status: 500, code: "server_error" },
} as const;

export function answerWith(
  http: Http,
  fault: (typeof FAULTS)[keyof typeof FAULTS],
  status = fault.status
): Response {
  const { code } = fault;
  const said = phrase(`server.${code}`);
  return http.json(
    { error: { code, message: inEnglish(said), phrase: said } },
    status
  );
}

function refuse(
  http: Http,
  { status, code, message, phrase, extras }: Refusal
): Response {
  return http.json({ error: { code, message, phrase, ...extras } }, status);
}

export function answerError(error: Error, http: Http): Response {
  if (error instanceof Refusal) return refuse(http, error);
  // Two sites can race for one username, since each holds only its own lock.
  if (isUniqueViolation(error))
    return refuse(http, conflict("duplicate", "request.duplicate"));
  // The route's pattern, since the path and the query are the caller's own text.
  http.env.engine.log.error(
    { err: error, method: http.req.method, route: routePath(http) },
    "A request failed"
  );
  if (isOutOfSpace(error)) return answerWith(http, FAULTS.full);
  return answerWith(
    http,
    isUnavailable(error) ? FAULTS.unavailable : FAULTS.unknown
  );
}

export function answerUnknownPath(http: Http): Response {
  return refuse(http, notFound("address"));
}
