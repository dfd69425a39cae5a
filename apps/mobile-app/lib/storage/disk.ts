import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import type { Disk, TextStore } from "./disk.types";

function fileOf(key: string): File {
  return new File(Paths.document, `${key}.json`);
}

export const disk: Disk = {
  read(key) {
    const file = fileOf(key);
    return file.exists ? file.textSync() : null;
  },
  write(key, text) {
    // Written aside and then moved, so that a crash never leaves half a file.
    const draft = fileOf("draft");
    draft.create({ overwrite: true });
    draft.write(text);
    draft.moveSync(fileOf(key), { overwrite: true });
  },
  remove(key) {
    for (const file of [fileOf(key), fileOf("draft")]) {
      if (file.exists) file.delete();
    }
  },
  watch: () => undefined,
};

// Readable in a locked pocket, and never copied to another phone by a backup.
const KEYCHAIN = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secrets: TextStore = {
  read: (key) => SecureStore.getItem(key, KEYCHAIN) || null,
  write: (key, text) => SecureStore.setItem(key, text, KEYCHAIN),
  remove(key) {
    // Deleting is asynchronous, so the value is blanked first.
    SecureStore.setItem(key, "", KEYCHAIN);
    SecureStore.deleteItemAsync(key, KEYCHAIN).catch(console.warn);
  },
};
