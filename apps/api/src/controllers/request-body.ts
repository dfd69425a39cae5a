import { phrase } from "@nurse-call/models";
import { bodyLimit } from "hono/body-limit";
import { Refusal } from "../rules/refusal";
import type { Http } from "./http";

const MAX_JSON_BYTES = 512 * 1024;

/** Refuses a body past the limit before reading it. Call it ahead of any reader. */
export async function limitBody(http: Http, maxSize: number): Promise<void> {
  const onError = (): never => {
    throw new Refusal(
      413,
      "too_large",
      phrase("request.too_large", { kilobytes: Math.floor(maxSize / 1024) })
    );
  };
  const declared = http.req.header("Content-Length");
  // The middleware builds a web stream, which a declared length makes needless.
  if (declared === undefined)
    await bodyLimit({ maxSize, onError })(http, () => Promise.resolve());
  else if (Number(declared) > maxSize) onError();
}

/** An empty body is an empty object, whatever the Content-Type says. */
export async function readJsonBody(http: Http): Promise<unknown> {
  await limitBody(http, MAX_JSON_BYTES);
  try {
    return JSON.parse((await http.req.text()).trim() || "{}");
  } catch {
    throw new Refusal(400, "invalid", phrase("request.not_json"));
  }
}
