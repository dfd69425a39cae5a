export { coalesced } from "./coalesced";
export { createEmitterLink, type EmitterLink } from "./emitter-link";
export { ApiError, isNotFound, isTransient, UnreachableError } from "./errors";
export { createApiClient, newIdempotencyKey, unwrap } from "./http-client";
export type { FrameOf, LinkStatus, LiveLink } from "./live-link";
export { createLiveLink } from "./socket-link";
