import { createApiClient } from "@nurse-call/api-client";
import { useSession } from "@/services/accounts/session.store";
import { serverUrl } from "./server-address";

export { ApiError, UnreachableError, unwrap } from "@nurse-call/api-client";

let tokenRefused: (() => void) | undefined;

export function onTokenRefused(handler: () => void): void {
  tokenRefused = handler;
}

export const { api, apiKeyedBy, apiFetch } = createApiClient({
  getBaseUrl: serverUrl,
  getToken: () => useSession.getState().token,
  onUnauthorised: () => tokenRefused?.(),
});

export type Api = typeof api;
