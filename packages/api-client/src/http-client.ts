import type { AppType } from "@nurse-call/api";
import { errorSchema } from "@nurse-call/models";
import { hc, type ClientResponse } from "hono/client";
import { v4 } from "react-native-uuid/dist/v4.js";
import { ApiError, UnreachableError } from "./errors";

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;

interface ApiClientOptions {
  /** The server's origin, with no trailing slash. */
  getBaseUrl: () => string;
  getToken: () => string | null;
  /** The server refused the token that `getToken` still gives. */
  onUnauthorised?: () => void;
}

/** `crypto.randomUUID` is missing on phones and on pages served without TLS. */
export function newIdempotencyKey(): string {
  return v4();
}

/** A Wi-Fi portal or a proxy can answer anything: only the contract's error body is a refusal. */
async function failureOf(response: Response): Promise<Error> {
  const answer = errorSchema.safeParse(await response.json().catch(() => null));
  return answer.success
    ? new ApiError(response.status, answer.data.error)
    : new UnreachableError(`Status ${response.status}`);
}

export function createApiClient(options: ApiClientOptions) {
  /** Resolves only with a successful response. Throws ApiError or UnreachableError. */
  async function apiFetch(
    path: string,
    { timeoutMs, ...init }: RequestInit & { timeoutMs?: number } = {}
  ): Promise<Response> {
    const token = options.getToken();
    const headers = new Headers(init.headers);
    if (token) headers.set("Authorization", `Bearer ${token}`);
    if ((init.method ?? "GET") !== "GET" && !headers.has("Idempotency-Key")) {
      headers.set("Idempotency-Key", newIdempotencyKey());
    }
    const timeout = AbortSignal.timeout(
      timeoutMs ??
        (init.body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS)
    );
    const signal = init.signal
      ? AbortSignal.any([init.signal, timeout])
      : timeout;

    const response = await fetch(options.getBaseUrl() + path, {
      ...init,
      headers,
      signal,
    }).catch((cause: unknown) => {
      throw new UnreachableError(cause);
    });
    if (response.ok) return response;

    const failure = await failureOf(response);
    // A used link's 401 is about its code, and says nothing of the token.
    const tokenRefused =
      failure instanceof ApiError &&
      failure.status === 401 &&
      failure.code !== "link_spent";
    if (tokenRefused && token && token === options.getToken()) {
      options.onUnauthorised?.();
    }
    throw failure;
  }

  // With no base, `hc` always hands over a path.
  const clientOver = (send: typeof apiFetch) =>
    hc<AppType>("", {
      fetch: (path: unknown, init?: RequestInit) => send(String(path), init),
    });

  /** A client that asks `keyOf` for each write's idempotency key. Equal requests are named alike. */
  const apiKeyedBy = (keyOf: (request: string) => string) =>
    clientOver((path, init = {}) => {
      const { method = "GET", body } = init;
      if (method === "GET" || body instanceof FormData)
        return apiFetch(path, init);
      const headers = new Headers(init.headers);
      const request = JSON.stringify([method, path, body]);
      headers.set("Idempotency-Key", keyOf(request));
      return apiFetch(path, { ...init, headers });
    });

  return { api: clientOver(apiFetch), apiKeyedBy, apiFetch };
}

type SuccessBody<Answer> =
  Answer extends ClientResponse<infer Body, infer Status>
    ? `${Status}` extends `${4 | 5}${string}`
      ? never
      : Body
    : unknown;

/** The JSON of a successful answer, or null for an empty one. */
export async function unwrap<
  Answer extends { status: number; json(): Promise<unknown> },
>(request: Promise<Answer>): Promise<SuccessBody<Answer>> {
  const response = await request;
  const body =
    response.status === 204
      ? null
      : await response.json().catch((cause: unknown) => {
          throw new UnreachableError(cause);
        });
  return body as SuccessBody<Answer>;
}
