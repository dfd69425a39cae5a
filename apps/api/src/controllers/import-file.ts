import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  phrase,
} from "@nurse-call/models";
import { Refusal } from "../rules/refusal";
import type { Http } from "./http";
import { limitBody } from "./request-body";

const FORM_OVERHEAD_BYTES = 512 * 1024;

function parsedJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The schema refuses it, and names the field.
    return text;
  }
}

/** A multipart form's `file`, and the JSON in its `choices`. */
export async function readImportFile(http: Http): Promise<unknown> {
  await limitBody(http, MAX_IMPORT_BYTES + FORM_OVERHEAD_BYTES).catch(() => {
    throw new Refusal(
      413,
      "too_large",
      phrase("file.too_large", { megabytes: MAX_IMPORT_MEGABYTES })
    );
  });
  const form = await http.req.formData().catch(() => undefined);
  const file = form?.get("file");
  const choices = form?.get("choices");
  return {
    choices: typeof choices === "string" ? parsedJson(choices) : undefined,
    file:
      file instanceof Blob ? new Uint8Array(await file.arrayBuffer()) : null,
  };
}
