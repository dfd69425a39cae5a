import { MAX_IMPORT_BYTES } from "@nurse-call/models";
import { getDocumentAsync } from "expo-document-picker";
import type { Files } from "./files.types";

const RELEASE_AFTER_MS = 60_000;

function offer(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_AFTER_MS);
}

/** A browser's downloads are the person's own. */
export function forgetSavedFiles(): void {}

export const pickFile: Files["pickFile"] = async (type) => {
  const picked = await getDocumentAsync({ type, base64: false });
  const file = picked.assets?.[0]?.file;
  if (!file) return null;
  // A copy, so that what is saved is what was previewed, even if the file is edited meanwhile.
  const content =
    file.size > MAX_IMPORT_BYTES ? file : new Blob([await file.arrayBuffer()]);
  return { name: file.name, size: file.size, content };
};

export const saveFile: Files["saveFile"] = ({ name, mimeType, text }) =>
  Promise.resolve(offer(name, new Blob([text], { type: mimeType })));

export const saveDownload: Files["saveDownload"] = async ({
  response,
  name,
}) => {
  offer(name, await response.blob());
};
