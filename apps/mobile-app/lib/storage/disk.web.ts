import type { Disk, TextStore } from "./disk.types";

function storeUnder(prefix: string): Disk {
  return {
    read: (key) => localStorage.getItem(prefix + key),
    write: (key, text) => localStorage.setItem(prefix + key, text),
    remove: (key) => localStorage.removeItem(prefix + key),
    watch(key, onChange) {
      addEventListener("storage", (event) => {
        if (event.key === prefix + key || event.key === null) onChange();
      });
    },
  };
}

export const disk: Disk = storeUnder("nurse-call.app.");

/** A browser has no keychain. */
export const secrets: TextStore = storeUnder("nurse-call.secret.");
