import { createApiClient, unwrap } from "@nurse-call/api-client";
import { welcomeSchema } from "@nurse-call/models";
import { queryClient } from "@/services/api/query-client";
import { serverUrl, setServerUrl } from "@/services/api/server-address";
import { logOut } from "./session";
import type { UnsentChoice } from "./unsent-help";

/** The origin of a typed or scanned address, or null. A bare name means https. */
export function originOf(address: string): string | null {
  const text = address.trim();
  try {
    const url = new URL(text.includes("://") ? text : `https://${text}`);
    // "https://our-hospital@elsewhere" reads as one server and reaches another.
    const isPlain =
      /^https?:$/.test(url.protocol) &&
      url.username === "" &&
      url.password === "";
    return isPlain ? url.origin : null;
  } catch {
    return null;
  }
}

/** A web address, since many cameras open no other kind. That page hands over to the app. */
export function connectPageUrl(): string {
  return `${serverUrl()}/app/server`;
}

export function appLink(): string {
  return `nursecall://server?url=${encodeURIComponent(serverUrl())}`;
}

/** Signs out of the old server only once the new one has answered. No token is ever sent to it. */
export async function switchServer(
  origin: string,
  help?: UnsentChoice
): Promise<void> {
  if (origin === serverUrl()) return;
  const { api } = createApiClient({
    getBaseUrl: () => origin,
    getToken: () => null,
  });
  welcomeSchema.parse(await unwrap(api.auth.welcome.$get()));
  logOut(help);
  setServerUrl(origin);
  void queryClient.resetQueries();
}
