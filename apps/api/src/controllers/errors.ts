import type { ErrorHandler, NotFoundHandler } from "hono";
import { isUniqueViolation } from "../db/dialect";
import { conflict, notFound, Refusal } from "../rules/refusal";
import type { AppEnv, Http } from "./http";

function refuse(
  http: Http,
  { status, code, message, extras }: Refusal
): Response {
  return http.json({ error: { code, message, ...extras } }, status);
}

export const answerError: ErrorHandler<AppEnv> = (error, http) => {
  if (error instanceof Refusal) return refuse(http, error);
  // Two sites can race for one username, since each holds only its own lock.
  if (isUniqueViolation(error))
    return refuse(http, conflict("duplicate", "That already exists."));
  http.env.engine.log.error(
    { err: error, method: http.req.method, path: http.req.path },
    "A request failed"
  );
  return http.json(
    {
      error: {
        code: "server_error",
        message: "The server could not do that. Try again.",
      },
    },
    500
  );
};

export const answerUnknownPath: NotFoundHandler<AppEnv> = (http) =>
  refuse(http, notFound("address"));
