export interface ClipSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A recording on the server, to be streamed or downloaded. */
interface RemoteClip extends ClipSource {
  download: () => Promise<Response>;
}

export interface ClipFiles {
  /** A recording, ready to upload. */
  read(uri: string): Promise<Blob>;
  /** What a player can open for it. */
  fetch(clip: RemoteClip): Promise<ClipSource>;
  /** Removes this device's copy, if it has one. */
  discard(uri: string): void;
}
