import { File } from "expo-file-system";
import { serverUrl } from "@/services/api/server-address";
import { useSession } from "@/services/accounts/session.store";
import type { ClipFiles } from "./clip-files.types";

export const clipFiles: ClipFiles = {
  read: (uri) => Promise.resolve(new File(uri)),
  // Streamed, so that no copy stays on a shared phone.
  fetch: (audioRef) =>
    Promise.resolve({
      uri: serverUrl() + audioRef,
      headers: { Authorization: `Bearer ${useSession.getState().token}` },
    }),
  discard(uri) {
    if (!uri.startsWith("file:")) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
