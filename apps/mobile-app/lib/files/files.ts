import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "./files.types";

/** Where the picker copies a chosen file, and where the recorder writes on Android and on iOS. */
const LIBRARY_FOLDERS = ["DocumentPicker", "Audio", "ExpoAudio"];

const outbox = () => new Directory(Paths.cache, "outbox");

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export function forgetSavedFiles(): void {
  remove(outbox());
  for (const name of LIBRARY_FOLDERS) remove(new Directory(Paths.cache, name));
}

/** The app that is handed a file may read it late, so it stays until the next one or log out. */
function newFile(name: string): File {
  remove(outbox());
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
  const { response, name, mimeType } = download;
  const file = newFile(name);
  await response.body?.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType });
};
