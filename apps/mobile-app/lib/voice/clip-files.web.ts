import type { ClipFiles } from "./clip-files.types";

export const clipFiles: ClipFiles = {
  read: async (uri) => (await fetch(uri)).blob(),
  // A browser's player sends no Authorization header.
  fetch: async ({ download }) => ({
    uri: URL.createObjectURL(await (await download()).blob()),
  }),
  discard: (uri) => URL.revokeObjectURL(uri),
};
