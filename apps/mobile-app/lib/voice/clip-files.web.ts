import { apiFetch } from "@/services/api/api";
import type { ClipFiles } from "./clip-files.types";

export const clipFiles: ClipFiles = {
  read: async (uri) => (await fetch(uri)).blob(),
  // A browser's player sends no Authorization header.
  fetch: async (audioRef) => ({
    uri: URL.createObjectURL(await (await apiFetch(audioRef)).blob()),
  }),
  discard: (uri) => URL.revokeObjectURL(uri),
};
