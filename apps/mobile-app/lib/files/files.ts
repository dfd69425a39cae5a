import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { apiFetch } from "@/services/api/api";
import { DOWNLOAD_WITHIN_MS, type Files } from "./files.types";

const outbox = () => new Directory(Paths.cache, "outbox");

/** The app that is handed a file may read it late, so it stays until the next one or log out. */
export function forgetSavedFiles(): void {
  if (outbox().exists) outbox().delete();
}

function newFile(name: string): File {
  forgetSavedFiles();
  const file = new File(outbox(), name);
  file.create({ intermediates: true });
  return file;
}

export const pickFile: Files["pickFile"] = async (type) => {
  const [asset] = (await getDocumentAsync({ type })).assets ?? [];
  if (!asset) return null;
  const content = new File(asset.uri);
  return { name: asset.name, size: content.size, content };
};

export const saveFile: Files["saveFile"] = ({ name, mimeType, text }) => {
  const file = newFile(name);
  file.write(text);
  return shareAsync(file.uri, { mimeType });
};

export const saveDownload: Files["saveDownload"] = async (download) => {
  const { path, name, mimeType } = download;
  const response = await apiFetch(path, { timeoutMs: DOWNLOAD_WITHIN_MS });
  const file = newFile(name);
  await response.body?.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType });
};
