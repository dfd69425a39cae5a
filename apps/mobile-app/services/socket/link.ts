import { createLiveLink } from "@nurse-call/api-client";
import { serverUrl } from "@/services/api/server-address";

/** Alone in its file, so that a test can put the emitter in its place. */
export const link = createLiveLink({ getBaseUrl: serverUrl });
