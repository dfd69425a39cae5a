import { File } from "expo-file-system";
import type { ClipFiles } from "./clip-files.types";

export const clipFiles: ClipFiles = {
  read: (uri) => Promise.resolve(new File(uri)),
  // Streamed, so that no copy stays on a shared phone.
  fetch: ({ uri, headers }) => Promise.resolve({ uri, headers }),
  discard(uri) {
    if (!uri.startsWith("file:")) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
